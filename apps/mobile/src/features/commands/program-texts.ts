import { getStartBlockReason } from '@dishwasher/domain/commands/command-rules';
import type { CommandAction } from '@dishwasher/domain/commands/command-schemas';
import { isCycleRunning } from '@dishwasher/domain/machines/machine-rules';
import type { Program } from '@dishwasher/domain/machines/machine-schemas';
import { ERROR_TEXTS } from '../../api/error-texts';
import type { CachedMachine } from '../../api/machine-cache';
import type { ConnectionStatus } from '../../api/runtime';
import type { CommandTitles } from './command-steps';

/** Returns why a program cannot start, as the caption of the disabled button, or null. */
export function getStartBlockedText(
  machine: CachedMachine,
  connectionStatus: ConnectionStatus,
): string | null {
  if (connectionStatus === 'phoneOffline') return 'You’re offline';
  if (connectionStatus === 'serverUnreachable') return 'Can’t reach the server';
  const reason = getStartBlockReason(machine) ?? (machine.openCommand ? 'commandInProgress' : null);
  if (reason === 'machineBusy' && isCycleRunning(machine.status)) return 'A cycle is running';
  if (reason === 'machineBusy' && machine.status === 'heating') return 'The machine is heating up';
  if (reason !== null) return ERROR_TEXTS[reason].replace(/\.$/, '');
  return machine.programs.length === 0 ? 'The machine hasn’t sent its programs' : null;
}

export function getProgramTitles(action: CommandAction, programs: Program[]): CommandTitles {
  if (action.type !== 'startProgram') {
    return {
      progress: 'Stopping the program',
      success: 'Program stopped',
      refusal: 'The program didn’t stop',
      unconfirmed: 'Stop not confirmed',
    };
  }
  const name = programs.find(({ id }) => id === action.payload.programId)?.name ?? 'Program';
  return {
    progress: `Starting ${name}`,
    success: `${name} started`,
    refusal: `${name} didn’t start`,
    unconfirmed: 'Start not confirmed',
  };
}
