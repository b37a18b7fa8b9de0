import type { ErrorMessage } from '@dishwasher/domain/protocol/message-schemas';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';

const MAX_ROWS_PER_MACHINE = 20;
const MAX_EXCERPT_BYTES = 1024;
const MAX_TEXT_LENGTH = 500;

interface RejectedMessage extends ErrorMessage {
  machineId: string;
  payload: Buffer;
}

/** The topic and the message can quote the machine's input, which may hold NUL. */
function toStorableText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', '\uFFFD');
}

/** Keeps the newest rejected messages of each machine, so one machine cannot evict another's. */
export async function storeRejectedMessages(
  transaction: Transaction,
  { clock }: Dependencies<'clock'>,
  messages: RejectedMessage[],
): Promise<void> {
  const rows = messages.map(({ machineId, topic, code, message, payload }) => ({
    machineId,
    code,
    topic: toStorableText(topic),
    message: toStorableText(message),
    payloadExcerpt: payload.subarray(0, MAX_EXCERPT_BYTES),
    receivedAt: clock.getTime(),
  }));
  await transaction.insertInto('rejectedMessages').values(rows).execute();
  await transaction
    .deleteFrom('rejectedMessages')
    .where(
      'machineId',
      'in',
      messages.map(({ machineId }) => machineId),
    )
    .where('sequence', '<=', ({ selectFrom }) =>
      selectFrom('rejectedMessages as newer')
        .select('newer.sequence')
        .whereRef('newer.machineId', '=', 'rejectedMessages.machineId')
        .orderBy('newer.sequence', 'desc')
        .offset(MAX_ROWS_PER_MACHINE)
        .limit(1),
    )
    .execute();
}
