import { setTimeout as delay } from 'node:timers/promises';
import type { Client } from 'aedes';
import { createBatcher } from '../database/batcher';
import type { Dependencies } from '../dependencies';
import { claimCommandsForDelivery } from '../features/commands/deliver-commands';
import { listMachineIdentities, type MachineIdentity } from '../features/provisioning/machine-credentials';
import { isSecretValid } from '../features/provisioning/machine-secrets';
import { MachineConnection } from './machine-connection';

const MAX_BATCH_SIZE = 500;
// Node accepts one connection per event loop iteration. Without a delay, a reconnecting fleet would pass
// through this lookup and every later commit in batches of one.
const LOOKUP_DELAY_MS = 20;

/** The machines connected to this instance. Lookups are batched, so a fleet can reconnect at once. */
export class ConnectionRegistry {
  private readonly connectionsByClient = new WeakMap<Client, MachineConnection>();
  private readonly connectionsByMachineId = new Map<string, MachineConnection>();

  private readonly loadIdentities = createBatcher(MAX_BATCH_SIZE, async (serials: string[]) => {
    await delay(LOOKUP_DELAY_MS);
    const identities = await listMachineIdentities(this.dependencies.database, serials);
    return new Map(identities.map((identity) => [identity.serial, identity]));
  });

  private readonly deliverCommandBatch = createBatcher(MAX_BATCH_SIZE, async (machineIds: string[]) => {
    for (const { machineId, message } of await claimCommandsForDelivery(this.dependencies, machineIds)) {
      this.connectionsByMachineId.get(machineId)?.publishMessage('commands', message);
    }
  });

  constructor(private readonly dependencies: Dependencies<'clock' | 'database' | 'logger'>) {}

  async authenticateClient(client: Client, serial: string, secret: string): Promise<boolean> {
    const machine = await this.findIdentity(serial);
    if (machine === undefined || !isSecretValid(secret, machine.secretHash)) return false;
    if (client.closed) return false;

    const connection = new MachineConnection(client, machine);
    this.connectionsByClient.set(client, connection);
    this.connectionsByMachineId.set(machine.id, connection);
    client.conn.once('close', () => {
      if (this.connectionsByMachineId.get(machine.id) === connection)
        this.connectionsByMachineId.delete(machine.id);
    });
    return true;
  }

  getConnection(client: Client | null): MachineConnection | undefined {
    return client === null ? undefined : this.connectionsByClient.get(client);
  }

  /** Publishes the machine's open command, if it has one and is subscribed on this instance. */
  deliverOpenCommand(machineId: string): void {
    if (!this.connectionsByMachineId.get(machineId)?.subscribedTopics.has('commands')) return;
    this.deliverCommandBatch(machineId).catch((error: unknown) => {
      this.dependencies.logger.error({ err: error, machineId }, 'command delivery failed');
    });
  }

  closeConnection(machineId: string): void {
    this.connectionsByMachineId.get(machineId)?.client.close();
  }

  /** Applies the secret rotations and the commands whose signals were lost. */
  async resynchronize(): Promise<void> {
    await Promise.all(
      [...this.connectionsByMachineId.values()].map(async ({ machine }) => {
        const currentIdentity = await this.findIdentity(machine.serial);
        if (currentIdentity?.secretHash === machine.secretHash) this.deliverOpenCommand(machine.id);
        else this.closeConnection(machine.id);
      }),
    );
  }

  private async findIdentity(serial: string): Promise<MachineIdentity | undefined> {
    return (await this.loadIdentities(serial)).get(serial);
  }
}
