import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {resolve} from 'node:path';
import {runCommand} from '../../server/command';
import {bundled} from '../bundled';
import {readJobs, type Job} from './jobs';
import type {Answer} from './worker';

const USAGE = `Runs recordings through the app's own listener and rules, without a screen.

  npm run replay -- FILE…       an account of the recordings, played in a row
  npm run replay -- JOBS.json   one line of JSON for each job (docs/following.md)`;

const WITHOUT_TSX = {execArgv: []};

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function work(program: string, queue: Iterable<Job>): Promise<void> {
  const worker = fork(program, WITHOUT_TSX);
  worker.on('exit', code => code !== 0 && fail('A replay worker crashed.'));
  for (const job of queue) {
    worker.send(job);
    const [answer] = (await once(worker, 'message')) as [Answer];
    if (answer.error) {
      fail(`Job ${answer.id}: ${answer.error}`);
    } else {
      console.log(JSON.stringify(answer));
    }
  }
  worker.disconnect();
}

async function main(args: string[]): Promise<void> {
  // npm runs scripts in the project's root, wherever the user stood.
  const files = args.map(file => resolve(process.env.INIT_CWD ?? '', file));
  if (args.length === 0 || args[0].startsWith('-')) {
    fail(USAGE);
  } else if (/\.json$/i.test(files[0])) {
    const jobs = files.flatMap(readJobs);
    const program = bundled(resolve(__dirname, 'worker.ts'));
    const queue = jobs.values();
    const length = Math.min(jobs.length, availableParallelism());
    await Promise.all(Array.from({length}, () => work(program, queue)));
  } else {
    const program = bundled(resolve(__dirname, 'narrator.ts'));
    const [code] = await once(fork(program, files, WITHOUT_TSX), 'exit');
    process.exitCode = code ?? 1;
  }
}

runCommand(() => main(process.argv.slice(2)));
