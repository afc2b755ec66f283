import { EventEmitter } from 'node:events';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { LIVE_CHANNEL, type LiveEnvelope } from './publish';

const RECONNECT_DELAY_MS = 500;
/** The connection only receives, so the system default would hide a dead peer for two hours. */
const KEEP_ALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

interface LiveBusEvents {
  envelope: [LiveEnvelope];
  /** Notifications that were sent before this event may have been missed. */
  connected: [];
}

/** Receives every process's live notifications over one PostgreSQL `LISTEN` connection. */
export class LiveBus extends EventEmitter<LiveBusEvents> {
  private client: Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly connectionString: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  async connect(): Promise<void> {
    const client = new Client({ connectionString: this.connectionString, ...KEEP_ALIVE_OPTIONS });
    this.client = client;
    client.on('error', this.logError);
    // `end` also follows a failed connection attempt.
    client.once('end', this.scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) this.emit('envelope', JSON.parse(payload) as LiveEnvelope);
    });
    await client.connect();
    await client.query(`listen ${LIVE_CHANNEL}`);
    this.emit('connected');
  }

  async close(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    await this.client?.off('end', this.scheduleReconnect).end();
  }

  private readonly scheduleReconnect = () => {
    const reconnect = () => void this.connect().catch(this.logError);
    this.reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
  };

  private readonly logError = (error: unknown) => {
    this.logger.warn({ error }, 'LISTEN connection failed');
  };
}
