import { describeCommandReason } from '@dishwasher/domain/commands/command-reasons';
import dayjs from 'dayjs';
import { getErrorCode } from '../../api/api-error';
import { getErrorText } from '../../api/error-texts';
import type { CommandProgress } from './use-command-flow';

export interface CommandStep {
  state: 'upcoming' | 'active' | 'done' | 'failed';
  title: string;
  detail: string | null;
}

export interface CommandTitles {
  progress: string;
  success: string;
  /** The machine has certainly not acted. */
  refusal: string;
  /** The machine may have acted. */
  unconfirmed: string;
}

const CHECK_MACHINE_TEXT = 'Check the machine before you try again: it may have acted.';

function createDoneStep(title: string, time: string): CommandStep {
  return { state: 'done', title, detail: dayjs(time).format('HH:mm:ss') };
}

export function getCommandTitle(
  { stage, isFinished, error }: CommandProgress,
  titles: CommandTitles,
): string {
  if (!isFinished) return titles.progress;
  if (stage === 'accepted') return titles.success;
  // After notFound the request may still be in transit.
  const isRefusedByServer = error !== null && getErrorCode(error) !== 'notFound';
  return stage === 'rejected' || isRefusedByServer ? titles.refusal : titles.unconfirmed;
}

/** Returns the three steps of a command: the server, the delivery and the machine's answer. */
export function getCommandSteps(
  { stage, command }: CommandProgress,
  timeoutText: string | null,
): CommandStep[] {
  const deliveryStep: CommandStep = { state: 'upcoming', title: 'Send to the machine', detail: null };
  const answerStep: CommandStep = { state: 'upcoming', title: 'The machine confirms', detail: null };
  if (command === null) {
    const title = stage === 'locating' ? 'Checking whether the request arrived' : 'Sending your request';
    return [{ state: 'active', title, detail: null }, deliveryStep, answerStep];
  }

  const receivedStep = createDoneStep('Request received', command.createdAt);
  if (command.sentAt === null && stage === 'open') {
    return [
      receivedStep,
      { state: 'active', title: 'Reaching the machine', detail: timeoutText },
      answerStep,
    ];
  }
  if (command.sentAt === null && stage !== 'accepted' && stage !== 'rejected') {
    return [receivedStep, { state: 'failed', title: 'Delivery not confirmed', detail: null }];
  }

  const steps = [receivedStep, createDoneStep('Sent to the machine', command.sentAt ?? command.updatedAt)];
  if (stage === 'open')
    return [...steps, { state: 'active', title: 'Waiting for the machine', detail: timeoutText }];
  if (stage === 'accepted') return [...steps, createDoneStep('Accepted by the machine', command.updatedAt)];
  const title = stage === 'rejected' ? 'Refused by the machine' : 'No answer';
  return [...steps, { state: 'failed', title, detail: null }];
}

/** Returns the explanation of an unsuccessful end, or null. */
export function describeFailure({ stage, command, error }: CommandProgress): string | null {
  if (stage === 'rejected') return describeCommandReason(command?.reason ?? null);
  if (stage === 'expired' && command?.reason) return describeCommandReason(command.reason);
  if (stage === 'expired') return `The request expired after 60 seconds. ${CHECK_MACHINE_TEXT}`;
  if (stage !== 'failed') return null;
  if (error === null) return `The connection was lost. ${CHECK_MACHINE_TEXT}`;
  // The phone cannot recall a request that is still in transit, so this text promises no outcome.
  if (getErrorCode(error) === 'notFound') {
    return 'The request didn’t reach the server in time, and won’t be sent again. Check the machine before you try again.';
  }
  return getErrorText(error);
}
