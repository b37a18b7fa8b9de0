import { getStartBlockReason } from '@dishwasher/domain/commands/command-rules';
import { isCycleRunning } from '@dishwasher/domain/machines/machine-rules';
import type { Program } from '@dishwasher/domain/machines/machine-schemas';
import { ERROR_TEXTS } from '../../api/error-texts';
import type { CachedMachine } from '../../api/machine-cache';
import type { ConnectionStatus } from '../../api/runtime';
import type { CommandTitles } from './command-progress-content';
import type { CommandProgress } from './use-command-flow';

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

export function getProgramTitles(
  { action, stage, error }: CommandProgress,
  programs: Program[],
): CommandTitles {
  // Without a refusal the machine may have acted, so the title must not claim that it did not.
  const isRefused = stage === 'rejected' || error !== null;
  if (action.type !== 'startProgram') {
    const failure = isRefused ? 'The program didn’t stop' : 'Stop not confirmed';
    return { progress: 'Stopping the program', success: 'Program stopped', failure };
  }
  const name = programs.find(({ id }) => id === action.payload.programId)?.name ?? 'Program';
  const failure = isRefused ? `${name} didn’t start` : 'Start not confirmed';
  return { progress: `Starting ${name}`, success: `${name} started`, failure };
}
