import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer';
import type { Notifier } from './adapters/notifier';
import type { Database } from './database/connection';
import type { JobQueue } from './jobs/job-queue';

export interface ServerConfig {
  databaseUrl: string;
  sessionSecret: string;
  documentsDirectory: string;
  /** PEM contents, for both listeners. */
  tls?: { cert: Buffer; key: Buffer };
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxy?: string;
}

export interface ServerDependencies {
  config: ServerConfig;
  clock: Clock;
  database: Database;
  jobQueue: JobQueue;
  logger: Logger;
  mailer: Mailer;
  notifier: Notifier;
}

/** The subset of the dependencies that a function uses, such as `Dependencies<'clock' | 'database'>`. */
export type Dependencies<Name extends keyof ServerDependencies> = Pick<ServerDependencies, Name>;
