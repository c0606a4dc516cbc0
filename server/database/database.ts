import {join} from 'node:path';
import {runner} from 'node-pg-migrate';
import {Client, type ClientBase, Pool} from 'pg';

const MIGRATION_LOCK = -1;

/** A broken connection also fails its query, and the error is handled there. */
const ignore = (): void => {};

async function migrate(url: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  await client.on('error', ignore).connect();
  try {
    // The library's own lock fails at once, where instances that start together must wait.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runner({
      dbClient: client,
      dir: join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: ignore,
    });
  } finally {
    await client.end();
  }
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(url: string): Promise<Pool> {
  await migrate(url).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL can't be used: ${reason}`, {
      cause,
    });
  });
  return new Pool({
    connectionString: url,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
  })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
}

export async function inTransaction<T>(
  pool: Pool,
  work: (client: ClientBase) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(ignore);
    throw error;
  } finally {
    client.release();
  }
}
