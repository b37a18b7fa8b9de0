import { type LiveEvent, SESSION_INVALID_CLOSE_CODE } from '@dishwasher/domain/events/event-schemas';
import { createBatcher } from '../database/batcher';
import type { Signal } from '../database/signals';
import type { Dependencies } from '../dependencies';
import { listActiveSessionIds } from '../features/accounts/sessions';
import { ConnectionIndex } from './connection-index';
import { type PhoneConnection, TRY_AGAIN_CLOSE_CODE } from './phone-connection';
import { resolveMachineSignals } from './resolve-signals';

const MAX_BATCH_SIZE = 200;

/** Delivers signals as live events to the phones connected to this instance. */
export class EventHub {
  private readonly connectionsBySessionId = new ConnectionIndex();
  private readonly connectionsByUserId = new ConnectionIndex();

  private readonly deliverMachineSignal = createBatcher(MAX_BATCH_SIZE, async (signals: Signal[]) => {
    if (this.connectionsBySessionId.isEmpty()) return;
    for (const delivery of await resolveMachineSignals(
      this.dependencies,
      signals,
      this.connectionsBySessionId,
    )) {
      for (const connection of this.connectionsBySessionId.listConnections(delivery.sessionIds)) {
        connection.sendEvent(delivery.event);
      }
    }
  });

  constructor(private readonly dependencies: Dependencies<'clock' | 'database' | 'logger'>) {}

  addConnection(connection: PhoneConnection): void {
    this.connectionsBySessionId.addConnection(connection.sessionId, connection);
    this.connectionsByUserId.addConnection(connection.userId, connection);
    connection.sendEvent({ type: 'ready', serverTime: this.dependencies.clock.getTime().toISOString() });
  }

  handleSignal(signal: Signal): void {
    this.deliverSignal(signal).catch((error: unknown) => {
      this.dependencies.logger.error({ err: error, signalType: signal.type }, 'event delivery failed');
      this.closeAllConnections();
    });
  }

  /** For use after events were lost: each phone reconnects and refetches. */
  closeAllConnections(): void {
    for (const { socket } of this.connectionsByUserId.listConnections()) socket.close(TRY_AGAIN_CLOSE_CODE);
  }

  async sendHeartbeats(): Promise<void> {
    const connections = this.connectionsByUserId.listConnections();
    for (const connection of connections) connection.sendHeartbeat(this.dependencies.clock.getTime());
    await this.closeEndedSessions(connections);
  }

  private async deliverSignal(signal: Signal): Promise<void> {
    switch (signal.type) {
      case 'userChanged':
        return this.sendToUser(signal.userId, { type: 'userChanged', resources: signal.resources });
      case 'accessRevoked':
        return this.sendToUser(signal.userId, { type: 'accessRevoked', machineId: signal.machineId });
      case 'sessionsEnded':
        return this.closeEndedSessions(this.connectionsByUserId.listConnections([signal.userId]));
      case 'machineSecretRotated':
        return;
      default:
        return this.deliverMachineSignal(signal);
    }
  }

  private sendToUser(userId: string, event: LiveEvent): void {
    for (const connection of this.connectionsByUserId.listConnections([userId])) connection.sendEvent(event);
  }

  private async closeEndedSessions(connections: PhoneConnection[]): Promise<void> {
    if (connections.length === 0) return;
    const activeSessionIds = await listActiveSessionIds(
      this.dependencies,
      connections.map(({ sessionId }) => sessionId),
    );
    for (const { sessionId, socket } of connections) {
      if (!activeSessionIds.has(sessionId)) socket.close(SESSION_INVALID_CLOSE_CODE);
    }
  }
}
