import { COMMAND_TIMEOUT_MS } from '@dishwasher/domain/commands/command-rules';
import type { Command, CommandRequest, CommandState } from '@dishwasher/domain/commands/command-schemas';
import { assertEvent, assign, fromCallback, setup } from 'xstate';
import { getErrorCode } from '../../api/api-error';
import type { Unsubscribe } from '../../device/device';

const POLL_INTERVAL_MS = 2000;

/** The server expires a command first; the margin lets that result arrive before the phone gives up. */
const RESULT_TIMEOUT_MS = COMMAND_TIMEOUT_MS + 5000;

/** After these errors the server may have stored the command. */
const UNCERTAIN_ERROR_CODES = ['serverUnreachable', 'serviceUnavailable', 'internalError'];

export interface CommandTransport {
  createCommand: (request: CommandRequest, idempotencyKey: string) => Promise<Command>;
  findCommand: (idempotencyKey: string) => Promise<Command>;
  subscribeToUpdates: (listener: (command: Command) => void) => Unsubscribe;
}

interface Submission {
  request: CommandRequest;
  idempotencyKey: string;
}

interface CommandContext {
  transport: CommandTransport;
  submission: Submission | null;
  command: Command | null;
  /** The reason for `failed`. Null there means that the outcome is unknown. */
  error: Error | null;
}

type CommandEvent =
  | ({ type: 'submit' } & Submission)
  | { type: 'commandReceived'; command: Command }
  | { type: 'requestFailed'; error: Error }
  | { type: 'reset' };

const postCommand = fromCallback<CommandEvent, CommandContext>(
  ({ input: { transport, submission }, sendBack }) => {
    if (submission === null) return;
    transport.createCommand(submission.request, submission.idempotencyKey).then(
      (command) => sendBack({ type: 'commandReceived', command }),
      (error: Error) => sendBack({ type: 'requestFailed', error }),
    );
  },
);

/** Follows live events and polls, since an event can precede the response or be lost with the socket. */
const watchCommand = fromCallback<CommandEvent, CommandContext>(({ input, sendBack }) => {
  const { transport, submission, command: knownCommand } = input;
  if (submission === null) return;
  const lookUpCommand = (): void => {
    transport.findCommand(submission.idempotencyKey).then(
      (command) => sendBack({ type: 'commandReceived', command }),
      (error: Error) => sendBack({ type: 'requestFailed', error }),
    );
  };
  if (knownCommand !== null) lookUpCommand();
  const timer = setInterval(lookUpCommand, POLL_INTERVAL_MS);
  const unsubscribe = transport.subscribeToUpdates((command) => {
    if (command.id === knownCommand?.id) sendBack({ type: 'commandReceived', command });
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
});

/** A command is posted once. When its response is lost, `locating` only reads. */
export const commandMachine = setup({
  types: { context: {} as CommandContext, events: {} as CommandEvent, input: {} as CommandTransport },
  actors: { postCommand, watchCommand },
  guards: {
    hasState: ({ context }, state: CommandState) => context.command?.state === state,
    hasErrorCode: ({ event }, codes: string[]) =>
      event.type === 'requestFailed' && codes.includes(getErrorCode(event.error)),
  },
  actions: {
    storeSubmission: assign(({ event }) => {
      assertEvent(event, 'submit');
      return {
        submission: { request: event.request, idempotencyKey: event.idempotencyKey },
        command: null,
        error: null,
      };
    }),
    storeCommand: assign(({ context, event }) => {
      assertEvent(event, 'commandReceived');
      const isOutdated = event.command.state === 'pending' && context.command !== null;
      return isOutdated ? {} : { command: event.command };
    }),
    storeError: assign(({ event }) => {
      assertEvent(event, 'requestFailed');
      return { error: event.error };
    }),
  },
}).createMachine({
  id: 'command',
  context: ({ input }) => ({ transport: input, submission: null, command: null, error: null }),
  initial: 'idle',
  on: { submit: { target: '.unconfirmed', actions: 'storeSubmission' }, reset: '.idle' },
  states: {
    idle: {},
    unconfirmed: {
      initial: 'submitting',
      after: { [COMMAND_TIMEOUT_MS]: 'failed' },
      on: { commandReceived: { target: 'open', actions: 'storeCommand' } },
      states: {
        submitting: {
          invoke: { src: 'postCommand', input: ({ context }) => context },
          on: {
            // A double tap must not post a second command.
            submit: {},
            requestFailed: [
              { guard: { type: 'hasErrorCode', params: UNCERTAIN_ERROR_CODES }, target: 'locating' },
              { target: '#command.failed', actions: 'storeError' },
            ],
          },
        },
        locating: {
          invoke: { src: 'watchCommand', input: ({ context }) => context },
          on: {
            requestFailed: {
              guard: { type: 'hasErrorCode', params: ['notFound'] },
              target: '#command.failed',
              actions: 'storeError',
            },
          },
        },
      },
    },
    open: {
      invoke: { src: 'watchCommand', input: ({ context }) => context },
      after: { [RESULT_TIMEOUT_MS]: 'failed' },
      on: { commandReceived: { actions: 'storeCommand' } },
      always: [
        { guard: { type: 'hasState', params: 'accepted' }, target: 'accepted' },
        { guard: { type: 'hasState', params: 'rejected' }, target: 'rejected' },
        { guard: { type: 'hasState', params: 'expired' }, target: 'expired' },
      ],
    },
    accepted: {},
    rejected: {},
    expired: {},
    failed: {},
  },
});
