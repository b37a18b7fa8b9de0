import { getTopicPath, SERVER_TOPICS } from '@dishwasher/domain/protocol/topics';
import type { Aedes, PublishPacket } from 'aedes';
import type { Dependencies } from '../dependencies';
import type { ConnectionRegistry } from './connection-registry';
import type { MachineConnection } from './machine-connection';
import { MachineQueue } from './machine-queue';
import { createMessageStore } from './message-store';

/** Commits each message before its PUBACK. Returns a function that waits for the messages in progress. */
export function addPublishHook(
  broker: Aedes,
  registry: ConnectionRegistry,
  dependencies: Dependencies<'clock' | 'database' | 'jobQueue' | 'logger'>,
): () => Promise<void> {
  const storeMessage = createMessageStore(dependencies);
  // Keyed by machine and kept across connections, so order also holds across a reconnection.
  const queues = new Map<string, MachineQueue>();

  function getQueue(machineId: string): MachineQueue {
    let queue = queues.get(machineId);
    if (queue === undefined) {
      queue = new MachineQueue();
      queues.set(machineId, queue);
    }
    return queue;
  }

  async function receivePacket(
    connection: MachineConnection,
    { topic, payload }: PublishPacket,
  ): Promise<void> {
    const { machine, client } = connection;
    const topicPrefix = getTopicPath(machine.serial, '');
    const topicName = topic.slice(topicPrefix.length);
    if (!topic.startsWith(topicPrefix) || SERVER_TOPICS.some((name) => name === topicName)) {
      throw new Error(`machine ${machine.serial} may not publish on this topic`);
    }
    const message = {
      machine,
      topic,
      topicName,
      payload: payload as Buffer,
      receivedAt: dependencies.clock.getTime(),
    };

    await getQueue(machine.id).enqueueTask(payload.length, async () => {
      // After a failure or at shutdown, later messages stay unacknowledged, so the machine resends them in order.
      if (connection.hasFailed || broker.closed)
        throw new Error(`connection ${client.id} was closed by the server`);
      const errorMessage = await storeMessage(message);
      if (errorMessage !== null) connection.publishMessage('errors', errorMessage);
    });
  }

  // PUBACK is sent when `done` is called without an error, so the batch must be committed first.
  broker.authorizePublish = (client, packet, done) => {
    const connection = registry.getConnection(client);
    if (connection === undefined) return done(new Error('the publisher is not an authenticated machine'));
    packet.retain = false;
    receivePacket(connection, packet).then(
      () => done(),
      (error: unknown) => {
        if (connection.hasFailed) return;
        connection.hasFailed = true;
        dependencies.logger.warn(
          { err: error, serial: connection.machine.serial },
          'publish failed; closing the connection',
        );
        // `done(error)` would make an MQTT 5 client discard the message. After a close it resends.
        connection.client.close();
      },
    );
  };

  return async () => {
    await Promise.all([...queues.values()].map((queue) => queue.waitUntilIdle()));
  };
}
