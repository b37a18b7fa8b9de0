import type { CommandMessage, ErrorMessage } from '@dishwasher/domain/protocol/message-schemas';
import { getTopicPath, type ServerTopic } from '@dishwasher/domain/protocol/topics';
import type { Client } from 'aedes';
import type { MachineIdentity } from '../features/provisioning/machine-credentials';

/** An authenticated MQTT client. */
export class MachineConnection {
  readonly subscribedTopics = new Set<ServerTopic>();
  /** Set when a publish could not be committed and the server closed the connection. */
  hasFailed = false;

  constructor(
    readonly client: Client,
    readonly machine: MachineIdentity,
  ) {}

  /** Does nothing unless the machine has subscribed to `topic`. */
  publishMessage(topic: ServerTopic, message: CommandMessage | ErrorMessage): void {
    if (!this.subscribedTopics.has(topic)) return;
    const payload = Buffer.from(JSON.stringify(message));
    // A failed write closes the client, and the broker reports it as `clientError`.
    this.client.publish(
      {
        cmd: 'publish',
        topic: getTopicPath(this.machine.serial, topic),
        payload,
        qos: 1,
        dup: false,
        retain: false,
      },
      () => undefined,
    );
  }
}
