import {
  commandResultMessageSchema,
  configurationMessageSchema,
  cycleMessageSchema,
  type ErrorMessage,
  telemetryMessageSchema,
} from '@dishwasher/domain/protocol/message-schemas';
import { MACHINE_TOPICS } from '@dishwasher/domain/protocol/topics';
import { z } from 'zod';
import { createBatcher } from '../database/batcher';
import type { Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { storeCommandResults } from '../features/commands/store-command-results';
import { storeCycleReports } from '../features/haccp/store-cycles';
import { storeConfigurations } from '../features/machines/store-configurations';
import type { MachineIdentity } from '../features/provisioning/machine-credentials';
import { storeRejectedMessages } from '../features/telemetry/rejected-messages';
import { storeTelemetry } from '../features/telemetry/store-telemetry';
import { createTelemetryReport, type TelemetryReport } from '../features/telemetry/telemetry-state';
import { updateReadings } from '../features/telemetry/update-readings';
import { InvalidMessageError, parseMessage } from './parse-message';

export interface IncomingMessage {
  machine: MachineIdentity;
  /** The full topic, and its part after `machines/{serial}/`. */
  topic: string;
  topicName: string;
  payload: Buffer;
  receivedAt: Date;
}

// PostgreSQL works on one batch while the other is acknowledged.
const READINGS_CONCURRENCY = 2;
// A cycle takes a dozen queries, so one connection would wait for PostgreSQL most of the time.
const CYCLE_CONCURRENCY = 3;

const compiledTelemetrySchema = z.compile(telemetryMessageSchema);
const compiledConfigurationSchema = z.compile(configurationMessageSchema);
const compiledCycleSchema = z.compile(cycleMessageSchema);

type StoreDependencies = Dependencies<'clock' | 'database' | 'jobQueue'>;

/**
 * Returns a function that resolves once a message is committed: with null, or with the answer to an
 * invalid message. Each topic has its own batcher, so slow records do not delay telemetry.
 */
export function createMessageStore(
  dependencies: StoreDependencies,
): (message: IncomingMessage) => Promise<ErrorMessage | null> {
  function createCommitter<Item>(
    maxBatchSize: number,
    storeItems: (transaction: Transaction, dependencies: StoreDependencies, items: Item[]) => Promise<void>,
    maxConcurrency?: number,
  ): (item: Item) => Promise<void> {
    return createBatcher(
      maxBatchSize,
      (items: Item[]) =>
        dependencies.database
          .transaction()
          .execute((transaction) => storeItems(transaction, dependencies, items)),
      maxConcurrency,
    );
  }

  const commitReadings = createBatcher(
    500,
    (reports: TelemetryReport[]) => updateReadings(dependencies.database, reports),
    READINGS_CONCURRENCY,
  );
  const commitStateChange = createCommitter(200, storeTelemetry);
  const commitConfiguration = createCommitter(100, storeConfigurations);
  const commitCycle = createCommitter(10, storeCycleReports, CYCLE_CONCURRENCY);
  const commitCommandResult = createCommitter(10, storeCommandResults);
  const commitRejection = createCommitter(100, storeRejectedMessages);

  /** Most reports change only the readings, and so do not wait for another machine's alarm. */
  async function commitTelemetry(report: TelemetryReport): Promise<void> {
    const skippedMachineIds = await commitReadings(report);
    if (skippedMachineIds.has(report.machineId)) await commitStateChange(report);
  }

  function commitMessage({ machine, topicName, payload, receivedAt }: IncomingMessage): Promise<void> {
    const machineId = machine.id;
    switch (topicName) {
      case 'telemetry': {
        const message = parseMessage(compiledTelemetrySchema, payload);
        if (message.serial.trim().toUpperCase() !== machine.serial) {
          throw new InvalidMessageError('invalidMessage', `serial: expected ${machine.serial}`);
        }
        return commitTelemetry(createTelemetryReport(machineId, message, receivedAt));
      }
      case 'configuration':
        return commitConfiguration({
          machineId,
          message: parseMessage(compiledConfigurationSchema, payload),
        });
      case 'cycles':
        return commitCycle({ machineId, message: parseMessage(compiledCycleSchema, payload) });
      case 'command-results':
        return commitCommandResult({ machineId, message: parseMessage(commandResultMessageSchema, payload) });
      default:
        throw new InvalidMessageError('unknownTopic', `topic: expected one of ${MACHINE_TOPICS.join(', ')}`);
    }
  }

  return async (incomingMessage) => {
    try {
      await commitMessage(incomingMessage);
      return null;
    } catch (error) {
      if (!(error instanceof InvalidMessageError)) throw error;
      const { machine, topic, payload } = incomingMessage;
      const errorMessage = { topic, code: error.code, message: error.message };
      await commitRejection({ machineId: machine.id, payload, ...errorMessage });
      return errorMessage;
    }
  };
}
