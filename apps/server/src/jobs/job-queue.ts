import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { CodePurpose } from '../database/account-tables';
import type { Transaction } from '../database/connection';

/** Payloads hold ids only, so the job tables keep no personal data and no code. */
export interface JobPayloads {
  sendPush: { notificationId: string; sessionId: string };
  sendOneTimeCode: { userId: string; purpose: CodePurpose };
  sendInvitationEmail: { invitationIds: string[] };
  purgeUser: { userId: string };
}

type JobName = keyof JobPayloads;
export type JobHandlers = { [Name in JobName]: (payload: JobPayloads[Name]) => Promise<void> };

export interface JobQueue {
  /** The jobs exist only if `transaction` commits. */
  enqueueJobs: <Name extends JobName>(
    transaction: Transaction,
    name: Name,
    payloads: JobPayloads[Name][],
  ) => Promise<void>;
  startWorkers: (handlers: JobHandlers) => Promise<void>;
  close: () => Promise<void>;
}

const JOB_NAMES: JobName[] = ['sendPush', 'sendOneTimeCode', 'sendInvitationEmail', 'purgeUser'];

// The delay doubles from 1 second to 5 minutes, so 300 retries cover a day.
const QUEUE_OPTIONS = {
  retryLimit: 300,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 300,
  expireInSeconds: 300,
  deleteAfterSeconds: 86_400,
};

const WORKER_OPTIONS = {
  pollingIntervalSeconds: 0.5,
  batchSize: 20,
  burstWhenBatchFull: true,
  perJobResults: true,
} as const;

export async function openJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 4, schedule: false });
  boss.on('error', (error) => logger.warn({ err: error }, 'job queue operation failed'));
  await boss.start();
  for (const name of JOB_NAMES) await boss.createQueue(name, QUEUE_OPTIONS);

  async function startWorker<Name extends JobName>(name: Name, handleJob: JobHandlers[Name]): Promise<void> {
    await boss.work<JobPayloads[Name], void, typeof WORKER_OPTIONS>(name, WORKER_OPTIONS, (jobs) =>
      Promise.all(
        jobs.map(async ({ id, data }) => {
          try {
            await handleJob(data);
            return { id, status: 'completed' as const };
          } catch (error) {
            // The error is not returned as the job's output, because it may quote an e-mail address.
            logger.warn({ err: error, jobName: name, jobId: id }, 'job failed');
            return { id, status: 'failed' as const };
          }
        }),
      ),
    );
  }

  return {
    async enqueueJobs(transaction, name, payloads) {
      if (payloads.length === 0) return;
      const jobs = payloads.map((data) => ({ data }));
      await boss.insert(name, jobs, { db: fromKysely(transaction.withoutPlugins()) });
    },
    async startWorkers(handlers) {
      for (const name of JOB_NAMES) await startWorker(name, handlers[name]);
    },
    close: () => boss.stop({ timeout: 5000 }),
  };
}
