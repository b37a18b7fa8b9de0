import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from './connection';
import { type Signal, SIGNAL_CHANNEL } from './signals';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

interface SignalListenerEvents {
  signal: [Signal];
  /** Signals were lost while the connection was down. */
  reconnect: [];
}

/** Holds the LISTEN connection of this instance and reopens it after a failure. */
export class SignalListener extends EventEmitter<SignalListenerEvents> {
  isListening = false;
  private client: pg.Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('error', (error) => this.logger.warn({ err: error }, 'LISTEN connection failed'));
    client.on('notification', ({ payload }) => this.emit('signal', JSON.parse(String(payload)) as Signal));
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    client.once('end', () => this.scheduleReconnect());
    this.isListening = true;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    this.isListening = false;
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.emit('reconnect'),
        () => this.scheduleReconnect(),
      );
    }, RECONNECT_DELAY_MS);
  }
}
