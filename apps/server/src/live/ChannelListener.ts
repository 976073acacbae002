import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;

interface ListenerOptions {
  databaseUrl: string;
  /** Payload handlers by channel name. */
  handlers: Record<string, (payload: string) => void>;
  /** Called after each connection, since notifications sent while disconnected are lost. */
  onConnected(): void;
  log: FastifyBaseLogger;
}

/** Holds one LISTEN connection outside the pool, and replaces it when it drops. */
export class ChannelListener {
  private client: pg.Client | undefined;
  private connecting: Promise<void> | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly options: ListenerOptions) {}

  start(): void {
    this.connecting = this.connect();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.connecting;
    await this.client?.end();
  }

  /** Resolves when the current connection attempt has ended. */
  async waitForConnection(): Promise<void> {
    await this.connecting;
  }

  private async connect(): Promise<void> {
    const {databaseUrl, handlers, onConnected, log} = this.options;
    const logFailure = (error: unknown): void =>
      log.warn({err: error}, 'the LISTEN connection failed');
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    this.client = client;
    client.on('error', logFailure);
    client.on('notification', ({channel, payload = ''}) =>
      handlers[channel]?.(payload),
    );
    client.once('end', () => {
      if (!this.isStopped) {
        this.reconnectTimer = setTimeout(
          () => this.start(),
          RECONNECT_DELAY_MS,
        );
      }
    });
    try {
      await client.connect();
      for (const channel of Object.keys(handlers)) {
        await client.query(`LISTEN ${channel}`);
      }
      onConnected();
    } catch (error) {
      logFailure(error);
      await client.end();
    }
  }
}
