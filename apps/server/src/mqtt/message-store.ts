import {
  commandResultMessageSchema,
  configurationMessageSchema,
  cycleMessageSchema,
  type ErrorMessage,
  telemetryMessageSchema,
} from '@dishwasher/domain/protocol/message-schemas';
import { MACHINE_TOPICS } from '@dishwasher/domain/protocol/topics';
import { createBatcher } from '../database/batcher';
import type { Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { storeCommandResults } from '../features/commands/store-command-results';
import { storeCycleReports } from '../features/haccp/store-cycles';
import { storeConfigurations } from '../features/machines/store-configurations';
import type { MachineIdentity } from '../features/provisioning/machine-credentials';
import { storeRejectedMessages } from '../features/telemetry/rejected-messages';
import { storeTelemetry } from '../features/telemetry/store-telemetry';
import { InvalidMessageError, parseMessage } from './parse-message';

export interface IncomingMessage {
  machine: MachineIdentity;
  /** The full topic, and its part after `machines/{serial}/`. */
  topic: string;
  topicName: string;
  payload: Buffer;
  receivedAt: Date;
}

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
  ): (item: Item) => Promise<void> {
    return createBatcher(maxBatchSize, (items: Item[]) =>
      dependencies.database
        .transaction()
        .execute((transaction) => storeItems(transaction, dependencies, items)),
    );
  }

  const commitTelemetry = createCommitter(500, storeTelemetry);
  const commitConfiguration = createCommitter(100, storeConfigurations);
  const commitCycle = createCommitter(10, storeCycleReports);
  const commitCommandResult = createCommitter(10, storeCommandResults);
  const commitRejection = createCommitter(100, storeRejectedMessages);

  function commitMessage({ machine, topicName, payload, receivedAt }: IncomingMessage): Promise<void> {
    const machineId = machine.id;
    switch (topicName) {
      case 'telemetry': {
        const message = parseMessage(telemetryMessageSchema, payload);
        if (message.serial.trim().toUpperCase() !== machine.serial) {
          throw new InvalidMessageError('invalidMessage', `serial: expected ${machine.serial}`);
        }
        return commitTelemetry({ machineId, message, receivedAt });
      }
      case 'configuration':
        return commitConfiguration({ machineId, message: parseMessage(configurationMessageSchema, payload) });
      case 'cycles':
        return commitCycle({ machineId, message: parseMessage(cycleMessageSchema, payload) });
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
