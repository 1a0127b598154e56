import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SECOND } from '@sticker-trade/core/limits/durations';
import { faultCode, logFault, type Log } from '../log';
import { OperatorError } from '../operator-error';
import { BUS_CHANNEL, createBus, encode, RECONNECTED } from './bus';
import { DRIZZLE_OPTIONS, migrationsFolder, type Database, type Db } from './database';

/**
 * Compiling a query takes longer than any of ours takes to run. The default page cost is a spinning
 * disk's, and makes matching build a bitmap for every zone, a quarter of its time.
 */
const TUNING = 'set jit = off; set random_page_cost = 1.1';

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const config = { connectionString: url, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };
  const onError = (error: unknown): void => logFault(log, error, 'database connection');
  await migrateOnce(config);

  const pool = new pg.Pool({ ...config, max: 10, onConnect: (client) => client.query(TUNING) });
  // A connection can fail idle or checked out, and an unheard error would end the process.
  pool.on('connect', (client) => client.on('error', onError)).on('error', () => undefined);

  const db: Db = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle's own version never returns the connection to the pool when BEGIN fails.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      const connection: Db = drizzle(client, DRIZZLE_OPTIONS);
      return await connection.transaction(work, options);
    } finally {
      client.release();
    }
  };

  const { bus, receive } = createBus();
  const stopListening = await listen(config, receive, onError);
  return { db, bus, close: () => stopListening().then(() => pool.end()) };
}

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateOnce(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect().catch((error: Error) => {
    const cause = error.message || faultCode(error);
    throw new OperatorError(`Cannot open the database at DATABASE_URL: ${cause}.`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('sticker-trade migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsFolder() });
  } finally {
    await client.end();
  }
}

/** Keeps one connection listening until the returned function is called. */
async function listen(
  config: pg.ClientConfig,
  receive: (notification: string) => void,
  onError: (error: unknown) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', onError).on('notification', ({ payload }) => payload && receive(payload));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(reconnect, SECOND / 2);
    });
    await client.connect();
    await client.query(`listen ${BUS_CHANNEL}`);
  }

  function reconnect(): void {
    connect().then(() => receive(encode(RECONNECTED, null)), onError);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
