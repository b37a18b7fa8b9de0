import type { Command } from 'commander';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { type CliContext, printLine, runWithDatabase } from '../cli-context';
import { getMachine } from '../machine-queries';
import { createJsonOption, createOption, createSerialOption } from '../options';

interface ListOptions {
  serial?: string;
  limit: number;
  json?: boolean;
}

interface ListedMessage {
  receivedAt: string;
  serial: string;
  topic: string;
  code: string;
  message: string;
  payloadExcerpt: string;
}

const limitSchema = z.coerce.number().int().min(1).max(10_000);

async function listRejectedMessages(
  database: Database,
  { serial, limit }: ListOptions,
): Promise<ListedMessage[]> {
  let query = database
    .selectFrom('rejectedMessages')
    .innerJoin('machines', 'machines.id', 'rejectedMessages.machineId')
    .select(['receivedAt', 'serial', 'topic', 'code', 'message', 'payloadExcerpt'])
    .orderBy('sequence', 'desc')
    .limit(limit);
  if (serial !== undefined) query = query.where('machineId', '=', (await getMachine(database, serial)).id);
  return (await query.execute()).map((row) => ({
    ...row,
    receivedAt: row.receivedAt.toISOString(),
    payloadExcerpt: row.payloadExcerpt.toString(),
  }));
}

/** A payload is untrusted, and a terminal would execute the escape sequences in it. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    /\p{Cc}/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatMessages(messages: ListedMessage[]): string {
  if (messages.length === 0) return 'No rejected messages.';
  return messages
    .flatMap(({ receivedAt, serial, topic, code, message, payloadExcerpt }) => [
      `${receivedAt} ${serial} ${topic} ${code}: ${message}`,
      `  ${payloadExcerpt}`,
    ])
    .map(escapeControlCharacters)
    .join('\n');
}

export function addListRejectedMessagesCommand(program: Command, context: CliContext): void {
  program
    .command('list-rejected-messages')
    .description('list the invalid messages that machines sent, newest first')
    .addOption(createSerialOption())
    .addOption(createOption('--limit <count>', 'maximum number of messages', limitSchema).default(50))
    .addOption(createJsonOption())
    .action(async (options: ListOptions) => {
      const messages = await runWithDatabase(context, (database) => listRejectedMessages(database, options));
      const text = options.json
        ? escapeControlCharacters(JSON.stringify(messages))
        : formatMessages(messages);
      await printLine(context.stdout, text);
    });
}
