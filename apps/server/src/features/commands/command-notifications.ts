import { describeCommandReason } from '@dishwasher/domain/commands/command-reasons';
import type { CommandAction } from '@dishwasher/domain/commands/command-schemas';
import type { Transaction } from '../../database/connection';
import { emitMachineChange, emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { listMemberIds, type MachineRow } from '../machines/machine-access';
import { createNotification, type NotificationContent } from '../notifications/create-notification';
import type { CommandRow } from './command-queries';

/** Tells the phones, the sender and, for changed parameters, the owner how a command ended. */
export async function announceCommandOutcome(
  transaction: Transaction,
  dependencies: Dependencies<'clock' | 'jobQueue'>,
  machine: MachineRow,
  command: CommandRow,
): Promise<void> {
  if (command.ownerId !== machine.ownerId) return;
  await emitSignals(transaction, [{ type: 'commandChanged', machineId: machine.id, commandId: command.id }]);

  const content = describeOutcome(command, machine);
  const hasChangedParameters = content.kind === 'parametersChanged';
  if (hasChangedParameters) await emitMachineChange(transaction, machine.id, ['parameters']);
  const memberIds = await listMemberIds(transaction, machine.id);
  const recipientIds = memberIds.filter(
    (id) => id === command.userId || (hasChangedParameters && id === machine.ownerId),
  );
  // The sender's screen shows an on-time acceptance. One unread record per start would hide the alarms.
  const readByUserId = command.state === 'accepted' ? command.userId : null;
  await createNotification(
    transaction,
    dependencies,
    recipientIds,
    { ...content, template: 'commandResult', machineId: machine.id },
    { readByUserId },
  );
}

function describeAction(
  action: CommandAction,
  machine: MachineRow,
): { request: string; success: string; failure: string } {
  switch (action.type) {
    case 'startProgram': {
      const name = machine.programs.find(({ id }) => id === action.payload.programId)?.name ?? 'Program';
      return { request: `Start ${name}`, success: `${name} started`, failure: `${name} didn’t start` };
    }
    case 'stopProgram':
      return { request: 'Stop', success: 'Program stopped', failure: 'Program didn’t stop' };
    case 'setParameters': {
      const changeCount = action.payload.changes.length;
      const success = `${changeCount} ${changeCount === 1 ? 'parameter' : 'parameters'} changed`;
      return { request: 'Save changes', success, failure: 'Parameters weren’t changed' };
    }
  }
}

function describeOutcome(
  { action, state, lateResult, reason }: CommandRow,
  machine: MachineRow,
): Pick<NotificationContent, 'kind' | 'title' | 'body'> {
  const { request, success, failure } = describeAction(action, machine);
  const isParameterCommand = action.type === 'setParameters';
  const lateNote = lateResult === null ? null : 'The machine answered after the request had ended.';

  switch (lateResult ?? state) {
    case 'accepted':
      return {
        kind: isParameterCommand ? 'parametersChanged' : 'commandAccepted',
        title: success,
        body: lateNote,
      };
    case 'rejected':
      return {
        kind: isParameterCommand ? 'parametersNotChanged' : 'commandRejected',
        title: failure,
        body: describeCommandReason(reason),
      };
    default:
      return {
        kind: isParameterCommand ? 'parametersNotChanged' : 'commandExpired',
        title: `No answer to “${request}”`,
        body: `${reason === null ? '' : `${describeCommandReason(reason)} `}Check the machine, because it may have acted.`,
      };
  }
}
