import type { PhoneConnection } from './phone-connection';

/** Open connections by a key that several can share. A connection removes itself when it closes. */
export class ConnectionIndex {
  private readonly connectionsByKey = new Map<string, Set<PhoneConnection>>();

  addConnection(key: string, connection: PhoneConnection): void {
    const connections = this.connectionsByKey.get(key) ?? new Set();
    this.connectionsByKey.set(key, connections.add(connection));
    connection.socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByKey.delete(key);
    });
  }

  listKeys(): string[] {
    return [...this.connectionsByKey.keys()];
  }

  listConnections(keys: string[] = this.listKeys()): PhoneConnection[] {
    return keys.flatMap((key) => [...(this.connectionsByKey.get(key) ?? [])]);
  }
}
