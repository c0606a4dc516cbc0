import {
  type ChildProcess,
  execFileSync,
  spawn,
  spawnSync,
} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Client} from 'pg';
import {eventually} from './eventually';

const bin = spawnSync('pg_config', ['--bindir'], {
  encoding: 'utf8',
}).stdout?.trim();

export const hasPostgresPrograms =
  Boolean(bin) && existsSync(join(bin, 'initdb'));

export async function query(url: string, sql: string, values?: unknown[]) {
  const client = new Client(url);
  await client.on('error', () => {}).connect();
  return (await client.query(sql, values).finally(() => client.end())).rows;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  const idOfNobody = (flag: string) =>
    Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0
    ? {uid: idOfNobody('-u'), gid: idOfNobody('-g')}
    : null;
}

/** A PostgreSQL of its own, in a temporary folder, reached only through a socket there. */
export class Cluster {
  readonly url: string;
  private readonly folder: string;
  private readonly as = owner();
  private postgres: ChildProcess | undefined;

  constructor() {
    if (!hasPostgresPrograms) {
      throw new Error(
        'These tests need PostgreSQL: put its pg_config on PATH, or set TEST_DATABASE_URL.',
      );
    }
    this.folder = mkdtempSync(join(tmpdir(), 'masma-pg-'));
    this.url = `postgres://masma@localhost:5432/postgres?host=${encodeURIComponent(this.folder)}`;
    if (this.as) {
      chownSync(this.folder, this.as.uid, this.as.gid);
    }
    const flags = [
      '-U',
      'masma',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    ];
    execFileSync(join(bin, 'initdb'), ['-D', this.folder, ...flags], {
      ...this.as,
      cwd: this.folder,
    });
  }

  async start() {
    const flags = [
      '-D',
      this.folder,
      '-k',
      this.folder,
      '-p',
      '5432',
      '-h',
      '',
    ];
    this.postgres = spawn(join(bin, 'postgres'), flags, {
      ...this.as,
      cwd: this.folder,
      env: {LC_ALL: 'C'},
      stdio: 'ignore',
    });
    await eventually(() => query(this.url, 'SELECT 1'));
  }

  /** SIGQUIT ends all its processes with nothing written out, so the next start is a crash recovery. */
  async kill() {
    if (this.postgres?.kill('SIGQUIT')) {
      await once(this.postgres, 'exit');
    }
  }

  async destroy() {
    await this.kill();
    rmSync(this.folder, {recursive: true});
  }
}

export interface TestDatabase {
  url: string;
  destroy(): Promise<unknown>;
}

/** An empty database: on TEST_DATABASE_URL's server if that is set, or else in a new cluster. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const admin = process.env.TEST_DATABASE_URL;
  if (!admin) {
    const cluster = new Cluster();
    await cluster.start();
    return cluster;
  }
  const name = `masma_test_${randomBytes(8).toString('hex')}`;
  await query(
    admin,
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
  );
  return {
    url: admin.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    destroy: () => query(admin, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
