/** `npm run assets`: fills src/assets/generated/, redoing only the steps whose inputs changed. */
import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {GENERATED, ROOT, writeGenerated} from './files';

interface Step {
  name: string;
  /** Files and folders, from the project's root. */
  inputs: string[];
  /** Imports its code only when it has to run, which keeps an idle run quick. */
  run: () => Promise<unknown>;
}

const TEXT_INPUTS = [
  'scripts/assets',
  'src/model/quran/format.ts',
  ...[
    'react-quran',
    'quran-meta',
    'harfbuzzjs',
    '@kmaslesa/quran_translation-english_saheeh',
    '@expo-google-fonts/sora',
    '@expo-google-fonts/readex-pro',
  ].map(name => `node_modules/${name}/package.json`),
];

const STEPS: Step[] = [
  {
    name: 'text',
    inputs: TEXT_INPUTS,
    run: async () => (await import('./text')).generateText(),
  },
  {
    name: 'pronunciation',
    inputs: [
      ...TEXT_INPUTS,
      'src/model/quran',
      'src/model/pronunciation',
      'scripts/pronunciation',
    ],
    run: async () =>
      (await import('../pronunciation/generate')).generatePronunciation(),
  },
];

function filesUnder(entry: string): string[] {
  return statSync(entry).isDirectory()
    ? readdirSync(entry)
        .sort()
        .flatMap(name => filesUnder(path.join(entry, name)))
    : [entry];
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const input of inputs) {
    filesUnder(path.join(ROOT, input)).forEach(file =>
      hash.update(readFileSync(file)),
    );
  }
  return hash.digest('hex');
}

async function main(): Promise<void> {
  for (const {name, inputs, run} of STEPS) {
    const stamp = `.${name}.stamp`;
    const stampFile = path.join(GENERATED, stamp);
    const current = fingerprint(inputs);
    if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== current) {
      await run();
      writeGenerated(stamp, current);
    }
  }
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
