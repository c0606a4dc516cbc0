import {randomInt} from 'node:crypto';
import type {Pool} from 'pg';

interface Lock {
  key: number;
  release(): void;
}

/**
 * An advisory lock that this instance holds for as long as it lives. PostgreSQL frees
 * it when either side dies, which tells any instance that the work under it is dead.
 */
export class Presence {
  private lock: Promise<Lock> | null = null;

  constructor(private readonly pool: Pool) {}

  /** Takes a new lock if the last was lost. */
  async key(): Promise<number> {
    this.lock ??= this.take().catch(error => {
      this.lock = null;
      throw error;
    });
    return (await this.lock).key;
  }

  async close(): Promise<void> {
    (await this.lock?.catch(() => null))?.release();
  }

  private async take(): Promise<Lock> {
    const key = randomInt(1, 2 ** 48);
    const client = await this.pool.connect();
    await client.query('SELECT pg_advisory_lock($1)', [key]).catch(error => {
      client.release(true);
      throw error;
    });
    const release = (): void => {
      this.lock = null;
      client.off('error', release).release(true);
    };
    client.on('error', release);
    return {key, release};
  }
}
