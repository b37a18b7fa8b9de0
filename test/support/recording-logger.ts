import { createLogger } from '@dishwasher/server/adapters/logger';

export function createRecordingLogger() {
  const entries: Record<string, unknown>[] = [];
  const logger = createLogger('info', { write: (line) => entries.push(JSON.parse(line)) });
  return { logger, entries };
}
