import { serialSchema } from '@dishwasher/domain/pairing/pairing-schemas';
import { getTopicPath, SERVER_TOPICS, type ServerTopic } from '@dishwasher/domain/protocol/topics';
import type { Aedes, AuthenticateError } from 'aedes';
import type { ConnectionRegistry } from './connection-registry';
import type { MachineConnection } from './machine-connection';

// CONNACK return codes of MQTT 3.1.1.
const SERVER_UNAVAILABLE = 3;
const BAD_USER_NAME_OR_PASSWORD = 4;

function createConnackError(returnCode: number, message: string): AuthenticateError {
  return Object.assign(new Error(message), { returnCode });
}

function findServerTopic({ machine }: MachineConnection, topicPath: string): ServerTopic | undefined {
  return SERVER_TOPICS.find((topic) => getTopicPath(machine.serial, topic) === topicPath);
}

/** Authenticates machines and confines each to its own `commands` and `errors` subscriptions. */
export function addConnectionHooks(broker: Aedes, registry: ConnectionRegistry): void {
  broker.preConnect = (_client, packet, done) => {
    // A stored session could deliver an expired command, and a will would count as a sign of life.
    packet.clean = true;
    delete packet.properties?.sessionExpiryInterval;
    delete packet.will;
    done(null, true);
  };

  broker.authenticate = (client, userName, password, done) => {
    const refusal = 'client id and user name must be the serial, and password the machine secret';
    const serial = serialSchema.safeParse(userName).data;
    if (serial === undefined || client.id !== serial)
      return done(createConnackError(BAD_USER_NAME_OR_PASSWORD, refusal), false);
    registry.authenticateClient(client, serial, password?.toString() ?? '').then(
      (isValid) => done(isValid ? null : createConnackError(BAD_USER_NAME_OR_PASSWORD, refusal), isValid),
      () => done(createConnackError(SERVER_UNAVAILABLE, `credential lookup for ${serial} failed`), false),
    );
  };

  broker.authorizeSubscribe = (client, subscription, done) => {
    const connection = registry.getConnection(client);
    const isAllowed =
      connection !== undefined && findServerTopic(connection, subscription.topic) !== undefined;
    done(null, isAllowed ? subscription : null);
  };

  broker.on('subscribe', (subscriptions, client) => {
    const connection = registry.getConnection(client);
    if (connection === undefined) return;
    for (const subscription of subscriptions) {
      const topic = findServerTopic(connection, subscription.topic);
      if (topic !== undefined) connection.subscribedTopics.add(topic);
      if (topic === 'commands') registry.deliverOpenCommand(connection.machine.id);
    }
  });

  broker.on('unsubscribe', (topicPaths, client) => {
    const connection = registry.getConnection(client);
    if (connection === undefined) return;
    for (const topicPath of topicPaths) {
      const topic = findServerTopic(connection, topicPath);
      if (topic !== undefined) connection.subscribedTopics.delete(topic);
    }
  });
}
