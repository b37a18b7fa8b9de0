import { createActor } from 'xstate';
import { ApiError } from '../../api/api-error';
import { commandMachine } from './command-machine';

const REQUEST = { machineId: 'machine-1', type: 'startProgram', payload: { programId: 'standard' } } as const;

function createCommand(state) {
  return { ...REQUEST, id: 'command-1', state };
}

function respondWith(state) {
  return jest.fn(async () => createCommand(state));
}

function failWith(code) {
  return jest.fn(() => Promise.reject(new ApiError(code, code)));
}

async function submitCommand({
  postCommand = respondWith('pending'),
  findCommand = respondWith('pending'),
} = {}) {
  let updateListener;
  const transport = {
    createCommand: postCommand,
    findCommand,
    subscribeToUpdates: (listener) => {
      updateListener = listener;
      return () => undefined;
    },
  };
  const actor = createActor(commandMachine, { input: transport }).start();
  actor.send({ type: 'submit', request: REQUEST, idempotencyKey: 'key-1' });
  await jest.advanceTimersByTimeAsync(0);
  return { actor, postCommand, publishUpdate: (command) => updateListener(command) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['sent', 'open'],
  ['accepted', 'accepted'],
  ['rejected', 'rejected'],
  ['expired', 'expired'],
])('a live update to %s leads from open to %s', async (commandState, expectedState) => {
  const { actor, publishUpdate } = await submitCommand();

  publishUpdate(createCommand(commandState));

  expect(actor.getSnapshot().value).toBe(expectedState);
});

test.each([
  ['phoneOffline', 'failed'],
  ['doorOpen', 'failed'],
  ['commandInProgress', 'failed'],
  ['serverUnreachable', { unconfirmed: 'locating' }],
  ['internalError', { unconfirmed: 'locating' }],
])('the error %s leads from submitting to %j', async (code, expectedState) => {
  const { actor } = await submitCommand({ postCommand: failWith(code) });

  expect(actor.getSnapshot().value).toEqual(expectedState);
});

test('ignores the update of another command', async () => {
  const { actor, publishUpdate } = await submitCommand();

  publishUpdate({ ...createCommand('accepted'), id: 'command-2' });

  expect(actor.getSnapshot().value).toBe('open');
});

test('keeps a sent command when an older response reports it as pending', async () => {
  const { actor } = await submitCommand({ postCommand: respondWith('sent') });

  expect(actor.getSnapshot().context.command.state).toBe('sent');
});

test('finds a result whose live event preceded the response', async () => {
  const { actor } = await submitCommand({ findCommand: respondWith('accepted') });

  expect(actor.getSnapshot().value).toBe('accepted');
});

test('ignores a second submission while the first is in transit', async () => {
  const { actor, postCommand } = await submitCommand({
    postCommand: jest.fn(() => new Promise(() => undefined)),
  });

  actor.send({ type: 'submit', request: REQUEST, idempotencyKey: 'key-2' });

  expect(postCommand).toHaveBeenCalledTimes(1);
});

test('posts a stop while another command is open', async () => {
  const { actor, postCommand } = await submitCommand();
  const stopRequest = { machineId: 'machine-1', type: 'stopProgram', payload: {} } as const;

  actor.send({ type: 'submit', request: stopRequest, idempotencyKey: 'key-2' });

  expect(postCommand).toHaveBeenLastCalledWith(stopRequest, 'key-2');
});

test('resumes a command that the lookup finds after a lost response', async () => {
  const { actor } = await submitCommand({
    postCommand: failWith('serverUnreachable'),
    findCommand: respondWith('accepted'),
  });

  await jest.advanceTimersByTimeAsync(2000);

  expect(actor.getSnapshot().value).toBe('accepted');
});

test('fails when the lookup shows that the request never arrived', async () => {
  const { actor } = await submitCommand({
    postCommand: failWith('serverUnreachable'),
    findCommand: failWith('notFound'),
  });

  await jest.advanceTimersByTimeAsync(2000);

  expect(actor.getSnapshot().value).toBe('failed');
});

test('fails after 60 seconds without a connection and never posts again', async () => {
  const { actor, postCommand } = await submitCommand({
    postCommand: failWith('serverUnreachable'),
    findCommand: failWith('phoneOffline'),
  });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(actor.getSnapshot().value).toBe('failed');
  expect(postCommand).toHaveBeenCalledTimes(1);
});

test('fails when the result of an open command is unreachable for 65 seconds', async () => {
  const { actor } = await submitCommand({ findCommand: failWith('serverUnreachable') });

  await jest.advanceTimersByTimeAsync(65_000);

  expect(actor.getSnapshot().value).toBe('failed');
});
