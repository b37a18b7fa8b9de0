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

  isEmpty(): boolean {
    return this.connectionsByKey.size === 0;
  }

  hasKey(key: string): boolean {
    return this.connectionsByKey.has(key);
  }

  listConnections(keys: string[] = [...this.connectionsByKey.keys()]): PhoneConnection[] {
    return keys.flatMap((key) => [...(this.connectionsByKey.get(key) ?? [])]);
  }
}
