import { liveEventSchema } from '@dishwasher/domain/events/event-schemas';
import { describe, expect, test } from 'vitest';
import {
  anonymousClient,
  createEmailAddress,
  createManager,
  createTechnician,
  PASSWORD,
} from '../support/accounts';
import { publishTestDocument } from '../support/documents';
import { openEvents } from '../support/live-events';
import { createMachineWithTechnician, createModel, grantAccess } from '../support/machines';
import { WARNING_ALARM } from '../support/messages';

const MACHINE = '/machines/{machineId}';
const RINSE_CHANGE = { changes: [{ code: 'P02', value: 86, expectedValue: 85 }] };

// Expected statuses for: owner, invited technician, revoked technician, another manager, no token.
// The owner calls last, since some routes end the others' access.
const ANY_USER = [200, 200, 200, 200, 401];
const ANY_USER_NO_CONTENT = [204, 204, 204, 204, 401];
const MEMBERS = [200, 200, 403, 403, 401];
const OWNER = [200, 403, 403, 403, 401];
const OWNER_NO_CONTENT = [204, 403, 403, 403, 401];
const TECHNICIAN = [403, 200, 403, 403, 401];
const answerEveryone = (status) => Array(5).fill(status);

const ROUTE_TABLE = [
  ['GET /health', answerEveryone(200)],
  ['GET /ready', answerEveryone(200)],
  [
    'POST /auth/register',
    answerEveryone(200),
    () => ({ name: 'A', email: createEmailAddress(), password: PASSWORD, role: 'manager', company: 'B' }),
  ],
  ['POST /auth/sign-in', answerEveryone(200), ({ owner }) => ({ email: owner.email, password: PASSWORD })],
  ['POST /auth/password-reset-code', answerEveryone(204), () => ({ email: createEmailAddress() })],
  [
    'POST /auth/password-reset',
    answerEveryone(400),
    ({ owner }) => ({ email: owner.email, code: '000000', newPassword: PASSWORD }),
  ],
  ['POST /auth/sign-out', ANY_USER_NO_CONTENT],
  ['GET /me', ANY_USER],
  ['PATCH /me', ANY_USER, () => ({ name: 'A' })],
  ['DELETE /me', ANY_USER_NO_CONTENT, () => ({ password: PASSWORD })],
  ['POST /me/password', ANY_USER_NO_CONTENT, () => ({ currentPassword: PASSWORD, newPassword: PASSWORD })],
  ['POST /me/email-verification-code', ANY_USER_NO_CONTENT],
  ['POST /me/email-verification', [400, 400, 400, 400, 401], () => ({ code: '000000' })],
  ['PUT /me/push-token', ANY_USER_NO_CONTENT, () => ({ platform: 'ios', token: 'abc' })],
  ['GET /notifications', ANY_USER],
  ['GET /notifications/unread-count', ANY_USER],
  ['POST /notifications/read', ANY_USER_NO_CONTENT, () => ({})],
  [
    'POST /pair',
    [200, 403, 403, 409, 401],
    ({ machine }) => ({ serial: machine.serial, code: machine.pairingCode }),
  ],
  ['GET /machines', ANY_USER],
  [`GET ${MACHINE}`, MEMBERS],
  [`PATCH ${MACHINE}`, OWNER, () => ({ nickname: 'Bar' })],
  [`DELETE ${MACHINE}`, OWNER_NO_CONTENT],
  ...[
    'programs',
    'parameters',
    'parameter-changes',
    'alarms',
    'maintenance',
    'statistics',
    'team',
    'documents',
    'documents/{documentId}/file',
    'cycles',
    'cycles/{cycleId}',
    'cycles.csv',
    'cycles.pdf',
    'cycle-counts',
    'thresholds',
    'threshold-changes',
  ].map((resource) => [`GET ${MACHINE}/${resource}`, MEMBERS]),
  [`POST ${MACHINE}/alarms/{alarmId}/acknowledge`, TECHNICIAN],
  [
    `POST ${MACHINE}/maintenance`,
    TECHNICIAN,
    () => ({ kind: 'ordinary', notes: 'Descaled', doneOn: '2026-06-30' }),
  ],
  [`POST ${MACHINE}/cycles/{cycleId}/corrective-actions`, MEMBERS, () => ({ action: 'rewashed' })],
  [`PUT ${MACHINE}/thresholds`, TECHNICIAN, () => ({ minWashTempC: 55, minRinseTempC: 83, reason: 'Audit' })],
  [`POST ${MACHINE}/invitations`, OWNER, () => ({ email: createEmailAddress() })],
  [`DELETE ${MACHINE}/invitations/{invitationId}`, OWNER_NO_CONTENT],
  [`POST ${MACHINE}/leave`, [403, 204, 403, 403, 401]],
  ['POST /invitations', OWNER, ({ machine }) => ({ email: createEmailAddress(), machineIds: [machine.id] })],
  ['GET /invitations', [403, 200, 200, 403, 401]],
  ['POST /invitations/{invitationId}/accept', [403, 200, 404, 403, 401]],
  ['POST /invitations/{invitationId}/decline', [403, 404, 404, 403, 401]],
  [
    'POST /commands',
    OWNER,
    ({ machine }) => ({ machineId: machine.id, type: 'startProgram', payload: { programId: 'standard' } }),
  ],
  ['POST /commands', OWNER, ({ machine }) => ({ machineId: machine.id, type: 'stopProgram' })],
  [
    'POST /commands',
    TECHNICIAN,
    ({ machine }) => ({ machineId: machine.id, type: 'setParameters', payload: RINSE_CHANGE }),
  ],
  ['GET /commands/{commandId}', MEMBERS],
  ['GET /commands?idempotencyKey=key-1', [200, 404, 404, 404, 401]],
];

async function createCallers() {
  const model = await createModel();
  const { owner, machine, technician, invitationId } = await createMachineWithTechnician({ model });
  const [revokedTechnician, otherManager] = await Promise.all([createTechnician(), createManager()]);
  await owner.delete(`${machine.path}/invitations/${await grantAccess(owner, machine, revokedTechnician)}`);
  return {
    model,
    owner,
    machine,
    invitationId,
    callers: [owner, technician, revokedTechnician, otherManager, anonymousClient],
  };
}

async function createPathParameters({ model, owner, machine, invitationId }) {
  await machine.publishTelemetry({ alarms: [WARNING_ALARM] });
  await machine.publishCycle(1, { minRinseTempC: 80 });
  const { body: command } = await owner.post(
    '/commands',
    { machineId: machine.id, type: 'stopProgram' },
    { 'idempotency-key': 'key-1' },
  );
  await machine.publish('command-results', { commandId: command.id, state: 'accepted' });
  return {
    machineId: machine.id,
    invitationId,
    commandId: command.id,
    documentId: await publishTestDocument(model),
    alarmId: (await owner.get(`${machine.path}/alarms`)).body.items[0].id,
    cycleId: (await owner.get(`${machine.path}/cycles`)).body.items[0].id,
  };
}

describe('routes', () => {
  test('the table has every route of the OpenAPI document', async () => {
    const { body } = await anonymousClient.get('/openapi.json');
    const routes = Object.entries(body.paths).flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(new Set(ROUTE_TABLE.map(([route]) => route.split('?')[0]))).toEqual(new Set(routes));
  });

  test.for(ROUTE_TABLE)('%s answers %j', async ([route, expectedStatuses, buildBody]) => {
    const context = await createCallers();
    const parameters = await createPathParameters(context);
    const [method, path] = route.replace(/\{(\w+)\}/g, (_, name) => parameters[name]).split(' ');

    const statuses = [];
    for (const caller of context.callers.toReversed())
      statuses.unshift((await caller.sendRequest(method, path, buildBody?.(context))).status);

    expect(statuses).toEqual(expectedStatuses);
  });

  test('the machine list holds the machine only for its members', async () => {
    const { callers } = await createCallers();
    const responses = await Promise.all(callers.slice(0, 4).map((caller) => caller.get('/machines')));
    expect(responses.map(({ body }) => body.items.length)).toEqual([1, 1, 0, 0]);
  });
});

// Whether each caller, in the same order, receives the event.
const EVENT_TABLE = [
  ['ready', [true, true, true, true, false], () => undefined],
  ['telemetry', [true, true, false, false, false], ({ machine }) => machine.publishTelemetry()],
  [
    'command',
    [true, true, false, false, false],
    ({ owner, machine }) => owner.post('/commands', { machineId: machine.id, type: 'stopProgram' }),
  ],
  ['machineChanged', [true, true, false, false, false], ({ machine }) => machine.publishCycle(1)],
  ['userChanged', [true, false, false, false, false], ({ owner }) => owner.patch('/me', { name: 'A' })],
  ['accessRevoked', [true, true, false, false, false], ({ owner, machine }) => owner.delete(machine.path)],
];

describe('live events', () => {
  test('the table has every event except the heartbeat, which carries only the time', () => {
    const eventTypes = liveEventSchema.options.map(({ shape }) => shape.type.value);
    expect(new Set([...EVENT_TABLE.map(([type]) => type), 'heartbeat'])).toEqual(new Set(eventTypes));
  });

  test.for(EVENT_TABLE)('%s reaches %j', async ([type, expectedReceipts, causeEvent]) => {
    const context = await createCallers();
    const phones = await Promise.all(context.callers.map(({ token }) => openEvents(token)));

    await causeEvent(context);
    await phones[0].waitForEvent({ type });
    await Promise.all(phones.map((phone) => phone.flushEvents()));

    expect(phones.map(({ events }) => events.some((event) => event.type === type))).toEqual(expectedReceipts);
  });
});
