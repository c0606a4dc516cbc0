/** `npm run reciter -- FOLDER`: packs a reciter's recordings for "How it is read". */
import {basename, join, resolve} from 'node:path';
import {runCommand} from '../../server/command';
import {AYAH_COUNT} from '../../src/model/quran';
import {ROOT} from '../assets/files';
import {listen} from './listen';
import {packReciter} from './packReciter';
import {MOST_PACK_BYTES} from './size';

const PACK = 'src/assets/reciter';
const PROGRESS_LINES = 20;

async function main(args: string[]): Promise<void> {
  if (args.length !== 1 || args[0].startsWith('-')) {
    throw new Error('Usage: npm run reciter -- FOLDER');
  }
  const {ayahs, seconds, bitRate, bytes} = await packReciter({
    // npm runs a script in the project's root, wherever it was typed.
    folder: resolve(process.env.INIT_CWD ?? '.', args[0]),
    target: join(ROOT, PACK),
    mostBytes: MOST_PACK_BYTES,
    listen,
    onProgress(step, done, total) {
      if (done % Math.ceil(total / PROGRESS_LINES) === 0 || done === total) {
        console.log(`${step}: ${done} of ${total}`);
      }
    },
    onRejected: ({file, reason}) =>
      console.warn(`Left out ${basename(file)}: ${reason}`),
  });
  console.log(
    `Packed ${ayahs} of ${AYAH_COUNT} ayahs into ${PACK}: ${(seconds / 60).toFixed(1)} minutes` +
      ` at ${(bitRate / 1000).toFixed(1)} kbit/s, ${(bytes / 1e6).toFixed(1)} MB.`,
  );
}

runCommand(() => main(process.argv.slice(2)));
