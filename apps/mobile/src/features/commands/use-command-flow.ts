import { commandEndpoints } from '@dishwasher/domain/commands/command-endpoints';
import type { Command, CommandAction } from '@dishwasher/domain/commands/command-schemas';
import { useMachine } from '@xstate/react';
import { useEffect, useEffectEvent } from 'react';
import { callEndpoint } from '../../api/api-client';
import type { Runtime } from '../../api/runtime';
import { useRuntime } from '../../api/runtime-context';
import { commandMachine, type CommandTransport } from './command-machine';

type CommandStage = 'submitting' | 'locating' | 'open' | 'accepted' | 'rejected' | 'expired' | 'failed';

export interface CommandProgress {
  stage: CommandStage;
  isFinished: boolean;
  action: CommandAction;
  /** Null until the server has confirmed the request. */
  command: Command | null;
  /** The refusal behind the stage `failed`. Null there means that the outcome is unknown. */
  error: Error | null;
}

interface CommandFlow {
  progress: CommandProgress | null;
  sendCommand: (action: CommandAction) => void;
  reset: () => void;
}

const UNFINISHED_STAGES = ['idle', 'submitting', 'locating', 'open'];

export function useCommandFlow(
  machineId: string,
  { onAccepted }: { onAccepted?: () => void } = {},
): CommandFlow {
  const runtime = useRuntime();
  const { haptics, system } = runtime.device;
  const [{ value, context }, send] = useMachine(commandMachine, { input: createTransport(runtime) });
  const { submission, command, error } = context;
  const stage = typeof value === 'string' ? value : value.unconfirmed;
  const isFinished = !UNFINISHED_STAGES.includes(stage);

  const reportResult = useEffectEvent(() => {
    haptics.playFeedback(stage === 'accepted' ? 'success' : 'error');
    if (stage === 'accepted') onAccepted?.();
  });
  useEffect(() => {
    if (isFinished) reportResult();
  }, [isFinished, submission]);

  return {
    progress:
      stage === 'idle' || submission === null
        ? null
        : { stage, isFinished, action: submission.request, command, error },
    sendCommand: (action) =>
      send({ type: 'submit', request: { machineId, ...action }, idempotencyKey: system.createUuid() }),
    reset: () => send({ type: 'reset' }),
  };
}

function createTransport(runtime: Runtime): CommandTransport {
  const { lastCommandUpdate } = runtime;
  return {
    createCommand: (body, idempotencyKey) =>
      callEndpoint(runtime, commandEndpoints.createCommand, {
        body,
        headers: { 'idempotency-key': idempotencyKey },
      }),
    findCommand: (idempotencyKey) =>
      callEndpoint(runtime, commandEndpoints.findCommand, { query: { idempotencyKey } }),
    subscribeToUpdates: (listener) =>
      lastCommandUpdate.subscribe(() => {
        const command = lastCommandUpdate.getState();
        if (command !== null) listener(command);
      }),
  };
}
