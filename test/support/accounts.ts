import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { mailer, notifier, server, waitForJobs } from './test-server';

export const PASSWORD = 'correct horse';

/** Each method resolves with `{ status, body, headers }`. */
export function createClient(token?: string, remoteAddress = '127.0.0.1') {
  async function sendRequest(method, url, payload?, headers = {}) {
    const authorization = token === undefined ? {} : { authorization: `Bearer ${token}` };
    const response = await server.http.inject({
      method,
      url,
      payload,
      remoteAddress,
      headers: { ...authorization, ...headers },
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }
  return {
    sendRequest,
    get: (url) => sendRequest('GET', url),
    post: (url, payload?, headers?) => sendRequest('POST', url, payload, headers),
    put: (url, payload) => sendRequest('PUT', url, payload),
    patch: (url, payload) => sendRequest('PATCH', url, payload),
    delete: (url, payload?) => sendRequest('DELETE', url, payload),
  };
}

export const anonymousClient = createClient();

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function buildRegistration(overrides = {}) {
  return {
    name: 'Kitchen Manager',
    email: createEmailAddress(),
    password: PASSWORD,
    role: 'manager',
    company: 'Harbour Bistro',
    ...overrides,
  };
}

function toAccount({ status, body }) {
  expect(status, JSON.stringify(body)).toBe(200);
  return { ...createClient(body.token), ...body.user, token: body.token };
}

export async function createManager(overrides = {}) {
  return toAccount(await anonymousClient.post('/auth/register', buildRegistration(overrides)));
}

export function createUnverifiedTechnician(overrides = {}) {
  return createManager({
    name: 'Service Technician',
    role: 'service',
    company: 'Service Ltd',
    certificationNo: 'C-1',
    ...overrides,
  });
}

export async function createTechnician(overrides = {}) {
  const technician = await createUnverifiedTechnician(overrides);
  await server.dependencies.database
    .updateTable('users')
    .set({ isEmailVerified: true })
    .where('id', '=', technician.id)
    .execute();
  return technician;
}

export async function signInAgain({ email }) {
  return toAccount(await anonymousClient.post('/auth/sign-in', { email, password: PASSWORD }));
}

export async function listEmails(address: string) {
  await waitForJobs();
  return mailer.emails.filter(({ to }) => to === address);
}

export async function readEmailCode(address: string) {
  return (await listEmails(address)).at(-1).text.match(/^\d{6}$/m)[0];
}

export async function registerPushToken(account, token: string = randomUUID()) {
  await account.put('/me/push-token', { platform: 'ios', token });
  return token;
}

export async function listPushes(pushToken: string) {
  await waitForJobs();
  return notifier.pushes.filter(({ token }) => token === pushToken);
}

export async function listInboxTitles(account) {
  const { body } = await account.get('/notifications');
  return body.items.map(({ title }) => title);
}
