import { describe, expect, test } from 'vitest';
import {
  anonymousClient,
  buildRegistration,
  createClient,
  createEmailAddress,
  createManager,
  listEmails,
  PASSWORD,
  readEmailCode,
  signInAgain,
} from '../support/accounts';
import { openEvents } from '../support/live-events';
import { clock, queryRows } from '../support/test-server';

const DAY_SECONDS = 86_400;

function sendSignIn(email, password, client = anonymousClient) {
  return client.post('/auth/sign-in', { email, password });
}

async function failSignIns(email, attemptCount, client = anonymousClient) {
  await Promise.all(Array.from({ length: attemptCount }, () => sendSignIn(email, 'wrong password', client)));
}

describe('registration', () => {
  test('trims and lowercases the address', async () => {
    const manager = await createManager({ email: '  Chef@Example.COM ' });
    expect(manager.email).toBe('chef@example.com');
  });

  test('refuses an address that has an account', async () => {
    const { email } = await createManager();
    const response = await anonymousClient.post(
      '/auth/register',
      buildRegistration({ email: email.toUpperCase() }),
    );
    expect(response).toMatchObject({ status: 409, body: { code: 'emailTaken' } });
  });

  test.each([
    ['password', { password: '1234567' }],
    ['password', { password: 'x'.repeat(257) }],
    ['email', { email: 'chef@' }],
    ['name', { name: 'A\u0000B' }],
    ['certificationNo', { role: 'service' }],
  ])('names the invalid field %s', async (field, overrides) => {
    const response = await anonymousClient.post('/auth/register', buildRegistration(overrides));
    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalidRequest', details: { fields: [{ field }] } },
    });
  });

  test('stores the password as an Argon2id hash', async () => {
    const { id } = await createManager();
    const [{ passwordHash }] = await queryRows(`select password_hash from users where id = '${id}'`);
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  test('answers an unknown address like a wrong password', async () => {
    const { email } = await createManager();
    const wrongPassword = await sendSignIn(email, 'wrong password');
    const unknownAddress = await sendSignIn(createEmailAddress(), PASSWORD);
    expect(wrongPassword.status).toBe(401);
    expect([unknownAddress.status, unknownAddress.body]).toEqual([wrongPassword.status, wrongPassword.body]);
  });

  test('locks an account after 10 failures', async () => {
    const { email } = await createManager();
    await failSignIns(email, 10);
    expect(await sendSignIn(email, PASSWORD)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
    });
  });

  test('unlocks an account after 15 minutes', async () => {
    const { email } = await createManager();
    await failSignIns(email, 11);
    clock.advanceSeconds(900);
    expect((await sendSignIn(email, PASSWORD)).status).toBe(200);
  });

  test('does not count successful sign-ins', async () => {
    const { email } = await createManager();
    for (let index = 0; index < 10; index += 1) await sendSignIn(email, PASSWORD);
    expect((await sendSignIn(email, PASSWORD)).status).toBe(200);
  });

  test('lets a user in after 20 colleagues at the same IP address locked their accounts', async () => {
    const kitchenClient = createClient(undefined, '127.0.0.2');
    const { email } = await createManager();
    for (let index = 0; index < 20; index += 1) await failSignIns(createEmailAddress(), 15, kitchenClient);
    expect((await sendSignIn(email, PASSWORD, kitchenClient)).status).toBe(200);
  });

  test('limits one IP address to 250 failures across accounts', async () => {
    const client = createClient(undefined, '127.0.0.3');
    for (let index = 0; index < 25; index += 1) await failSignIns(createEmailAddress(), 10, client);
    expect((await sendSignIn(createEmailAddress(), PASSWORD, client)).status).toBe(429);
  });
});

describe('sessions', () => {
  test('sign-out ends only that session', async () => {
    const firstPhone = await createManager();
    const secondPhone = await signInAgain(firstPhone);
    await firstPhone.post('/auth/sign-out');
    expect([(await firstPhone.get('/me')).status, (await secondPhone.get('/me')).status]).toEqual([401, 200]);
  });

  test('sign-out closes the live connection', async () => {
    const manager = await createManager();
    const { closeCode } = await openEvents(manager.token);
    await manager.post('/auth/sign-out');
    expect(await closeCode).toBe(4401);
  });

  test('a session ends after 90 unused days', async () => {
    const manager = await createManager();
    clock.advanceSeconds(90 * DAY_SECONDS);
    expect(await manager.get('/me')).toMatchObject({ status: 401, body: { code: 'sessionInvalid' } });
  });

  test('use extends a session', async () => {
    const manager = await createManager();
    clock.advanceSeconds(89 * DAY_SECONDS);
    await manager.get('/me');
    clock.advanceSeconds(89 * DAY_SECONDS);
    expect((await manager.get('/me')).status).toBe(200);
  });

  test('refuses a token with another signature', async () => {
    const [first, second] = [await createManager(), await createManager()];
    const token = [...first.token.split('.').slice(0, 2), second.token.split('.')[2]].join('.');
    expect((await createClient(token).get('/me')).status).toBe(401);
  });
});

describe('profile', () => {
  test('changes only the given fields and never the role', async () => {
    const manager = await createManager();
    const { body } = await manager.patch('/me', { temperatureUnit: 'fahrenheit', role: 'service' });
    expect(body).toMatchObject({ name: 'Kitchen Manager', temperatureUnit: 'fahrenheit', role: 'manager' });
  });

  test('a password change ends the other sessions', async () => {
    const firstPhone = await createManager();
    const secondPhone = await signInAgain(firstPhone);
    await firstPhone.post('/me/password', { currentPassword: PASSWORD, newPassword: 'another password' });
    expect([(await firstPhone.get('/me')).status, (await secondPhone.get('/me')).status]).toEqual([200, 401]);
  });

  test('a password change needs the current password', async () => {
    const manager = await createManager();
    const response = await manager.post('/me/password', {
      currentPassword: 'wrong',
      newPassword: 'another password',
    });
    expect(response).toMatchObject({ status: 403, body: { code: 'wrongPassword' } });
  });
});

describe('password reset', () => {
  async function requestCode() {
    const manager = await createManager();
    const { email } = manager;
    await anonymousClient.post('/auth/password-reset-code', { email });
    const code = await readEmailCode(email);
    const sendReset = (typedCode = code) =>
      anonymousClient.post('/auth/password-reset', {
        email,
        code: typedCode,
        newPassword: 'another password',
      });
    return { manager, code, sendReset };
  }

  test('sets the new password', async () => {
    const { manager, code, sendReset } = await requestCode();
    await sendReset(` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await sendSignIn(manager.email, 'another password')).status).toBe(200);
  });

  test('ends all sessions', async () => {
    const { manager, sendReset } = await requestCode();
    await sendReset();
    expect((await manager.get('/me')).status).toBe(401);
  });

  test('unlocks an account that was locked by failed sign-ins', async () => {
    const { manager, sendReset } = await requestCode();
    await failSignIns(manager.email, 10);
    await sendReset();
    expect((await sendSignIn(manager.email, 'another password')).status).toBe(200);
  });

  test('accepts a code once', async () => {
    const { sendReset } = await requestCode();
    const responses = await Promise.all([sendReset(), sendReset()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('refuses a code after 15 minutes', async () => {
    const { sendReset } = await requestCode();
    clock.advanceSeconds(900);
    expect((await sendReset()).body.code).toBe('invalidCode');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts, answers the right code with %i', async (attemptCount, expectedStatus) => {
    const { code, sendReset } = await requestCode();
    for (let index = 0; index < attemptCount; index += 1)
      await sendReset(code === '000000' ? '111111' : '000000');
    expect((await sendReset()).status).toBe(expectedStatus);
  });

  test('refuses an e-mail verification code', async () => {
    const manager = await createManager();
    const { email } = manager;
    await manager.post('/me/email-verification-code');
    const reset = { email, code: await readEmailCode(email), newPassword: 'another password' };
    expect((await anonymousClient.post('/auth/password-reset', reset)).body.code).toBe('invalidCode');
  });

  test('answers 204 for an unknown address and sends nothing', async () => {
    const email = createEmailAddress();
    const { status } = await anonymousClient.post('/auth/password-reset-code', { email });
    expect([status, await listEmails(email)]).toEqual([204, []]);
  });

  test('limits code requests for one address', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 3; index += 1)
      await anonymousClient.post('/auth/password-reset-code', { email });
    expect((await anonymousClient.post('/auth/password-reset-code', { email })).status).toBe(429);
  });
});
