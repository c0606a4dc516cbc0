import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {createTestDatabase, query, type TestDatabase} from './postgres';

type Env = Record<string, string | undefined>;

/** One of the server's commands, run as its npm script runs it. */
export class Command {
  output = '';
  readonly exitCode: Promise<number | null>;
  protected readonly child;

  constructor(args: string[], env: Env) {
    this.child = spawn(process.execPath, ['--import', 'tsx', ...args], {
      cwd: resolve(__dirname, '../../..'),
      env: {...process.env, HOST: undefined, TRUST_PROXY: undefined, ...env},
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', text => (this.output += text));
    }
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  get pid() {
    return this.child.pid!;
  }

  kill(signal: NodeJS.Signals = 'SIGKILL') {
    this.child.kill(signal);
    return this.exitCode;
  }
}

export class Instance extends Command {
  address = '';

  ready() {
    return new Promise<this>((started, failed) => {
      const look = () => {
        this.address = /server is at (\S+)\n/.exec(this.output)?.[1] ?? '';
        if (this.address) {
          this.child.stdout.off('data', look);
          started(this);
        }
      };
      this.child.stdout.on('data', look);
      this.exitCode.then(() =>
        failed(new Error(`The server didn't start:\n${this.output}`)),
      );
    });
  }
}

/** What an operator sets up: a database, a folder and an engine file, with instances on them. */
export class Site {
  readonly folder = mkdtempSync(join(tmpdir(), 'masma موقع 100% '));
  readonly uploadDir = join(this.folder, 'uploads');
  readonly engineFile = join(this.folder, 'محرك #1.onnx');
  readonly database: TestDatabase;
  private readonly commands: Command[] = [];

  constructor(database: TestDatabase) {
    this.database = database;
    mkdirSync(this.uploadDir);
    writeFileSync(this.engineFile, randomBytes(1_000_000));
  }

  static async create() {
    return new Site(await createTestDatabase());
  }

  start(env?: Env) {
    const instance = new Instance(['server/main.ts'], this.env(env));
    this.commands.push(instance);
    return instance.ready();
  }

  async run(args: string[], env?: Env) {
    const command = new Command(args, this.env(env));
    this.commands.push(command);
    return {exitCode: await command.exitCode, output: command.output};
  }

  query(sql: string, values?: unknown[]) {
    return query(this.database.url, sql, values);
  }

  files() {
    return readdirSync(this.uploadDir).sort();
  }

  /** Each stored upload's row, with its audio. */
  async uploads() {
    const rows = await this.query('SELECT * FROM uploads');
    return rows.map(row => ({...row, audio: this.audioOf(row)}));
  }

  audioOf(row: {file: string}) {
    return readFileSync(join(this.uploadDir, `${row.file}.pcm`));
  }

  /** The files that no upload owns, on the disk or in the ledger. */
  async orphans() {
    const owned = (await this.query('SELECT file FROM uploads')).map(
      ({file}) => `${file}.pcm`,
    );
    const listed = await this.query('SELECT file FROM loose_files');
    return [...this.files().filter(name => !owned.includes(name)), ...listed];
  }

  async destroy() {
    await Promise.all(this.commands.map(command => command.kill()));
    await this.database.destroy();
    rmSync(this.folder, {recursive: true});
  }

  private env(changes?: Env): Env {
    return {
      DATABASE_URL: this.database.url,
      UPLOAD_DIR: this.uploadDir,
      ENGINE_FILE: this.engineFile,
      PORT: '0',
      ...changes,
    };
  }
}
