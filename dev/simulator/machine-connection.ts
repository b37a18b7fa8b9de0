import { connectAsync } from 'mqtt';
import type { CommandMessage } from './model/messages';

type MachineTopic = 'telemetry' | 'configuration' | 'cycles' | 'command-results';

export interface MachineConnectionOptions {
  mqttUrl: string;
  serial: string;
  machineSecret: string;
  onCommand: (command: CommandMessage) => void;
  onError: (error: Error) => void;
}

/** One MQTT session. It does not reconnect, so a message from an earlier session is never resent by accident. */
export interface MachineConnection {
  isOpen(): boolean;
  /** Resolves on PUBACK, and rejects if the connection closes first. */
  publish(topic: MachineTopic, message: object): Promise<void>;
  close(): Promise<void>;
}

export async function openMachineConnection(options: MachineConnectionOptions): Promise<MachineConnection> {
  const { mqttUrl, serial, machineSecret, onCommand, onError } = options;
  const commandsTopic = `machines/${serial}/commands`;
  const errorsTopic = `machines/${serial}/errors`;
  const client = await connectAsync(
    mqttUrl,
    { clientId: serial, username: serial, password: machineSecret, protocolVersion: 4, reconnectPeriod: 0 },
    false,
  );
  client.on('error', onError);
  // A forced end rejects every publish that still waits for its PUBACK.
  client.once('close', () => client.end(true));
  client.on('message', (topic, payload) => {
    if (topic === commandsTopic) onCommand(JSON.parse(payload.toString()) as CommandMessage);
    else onError(new Error(`server refused a message from ${serial}: ${payload.toString()}`));
  });
  await client.subscribeAsync([commandsTopic, errorsTopic], { qos: 1 });

  return {
    isOpen: () => client.connected,
    async publish(topic, message) {
      await client.publishAsync(`machines/${serial}/${topic}`, JSON.stringify(message), { qos: 1 });
    },
    close: () => client.endAsync(true),
  };
}
