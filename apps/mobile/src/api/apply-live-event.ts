import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { OPEN_COMMAND_STATES } from '@dishwasher/domain/commands/command-rules';
import type { Command } from '@dishwasher/domain/commands/command-schemas';
import type { LiveEvent } from '@dishwasher/domain/events/event-schemas';
import { callEndpoint } from './api-client';
import { applyTelemetry, evictMachine, getMachineKey, type CachedMachine } from './machine-cache';
import { refreshMachine } from './machine-queries';
import { invalidateResources } from './query-keys';
import type { Runtime } from './runtime';
import { updateSessionUser } from './session';

export async function applyLiveEvent(runtime: Runtime, event: LiveEvent): Promise<void> {
  const { queryClient, clockOffsetMs } = runtime;
  switch (event.type) {
    case 'ready':
      clockOffsetMs.setState(Date.parse(event.serverTime) - Date.now());
      await Promise.all([queryClient.invalidateQueries(), refreshUser(runtime)]);
      return;
    case 'heartbeat':
      return clockOffsetMs.setState(Date.parse(event.serverTime) - Date.now());
    case 'telemetry':
      return applyTelemetry(runtime, event.machineId, event.state);
    case 'command':
      return applyCommand(runtime, event.command);
    case 'machineChanged': {
      const otherResources = event.resources.filter((resource) => resource !== 'machine');
      if (event.resources.includes('machine')) void refreshMachine(runtime, event.machineId);
      return invalidateResources(queryClient, otherResources, event.machineId);
    }
    case 'userChanged':
      if (event.resources.includes('profile')) void refreshUser(runtime);
      return invalidateResources(queryClient, event.resources, null);
    case 'accessRevoked':
      return evictMachine(runtime, event.machineId);
  }
}

function applyCommand({ queryClient, lastCommandUpdate }: Runtime, command: Command): void {
  lastCommandUpdate.setState(command);
  queryClient.setQueryData<CachedMachine>(getMachineKey(command.machineId), (machine) => {
    if (machine === undefined) return undefined;
    if (OPEN_COMMAND_STATES.includes(command.state)) return { ...machine, openCommand: command };
    return machine.openCommand?.id === command.id ? { ...machine, openCommand: null } : undefined;
  });
}

async function refreshUser(runtime: Runtime): Promise<void> {
  try {
    await updateSessionUser(runtime, await callEndpoint(runtime, accountEndpoints.getProfile, {}));
  } catch {
    // The stored user stays in use until the next reconnection.
  }
}
