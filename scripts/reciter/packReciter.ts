import {
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join, relative} from 'node:path';
import {Readable} from 'node:stream';
import {FRAME_SECONDS, type Frame} from '../../src/model/audio/frame';
import {getAyah} from '../../src/model/quran';
import {
  PACK_VERSION,
  audioFile,
  indexFile,
  type AyahTimes,
  type SurahIndex,
} from '../../src/model/reciter/pack';
import {hearFiles, type Model} from '../hearing';
import {bitRateFor, encode, requireEncoder} from './encode';
import {findSources, type Rejected, type Source} from './sources';
import {timeAyah} from './timing';

export interface PackOptions {
  folder: string;
  target: string;
  onProgress(step: 'Listening' | 'Encoding', done: number, total: number): void;
  onRejected(rejected: Rejected): void;
}

export interface PackSummary {
  ayahs: number;
  seconds: number;
  bitRate: number;
  bytes: number;
}

interface Timed extends Source {
  times: AyahTimes;
  seconds: number;
}

async function framesOf(file: string, model: Model): Promise<Frame[]> {
  const frames: Frame[] = [];
  for await (const block of hearFiles([file], model)) {
    frames.push(...block.frames);
  }
  return frames;
}

/** The checker is asked only about the files that the quicker listener doubts. */
async function listen(
  source: Source,
  {onRejected}: PackOptions,
): Promise<Timed[]> {
  const {file, ayah} = source;
  let reason = '';
  try {
    for (const model of ['listener', 'checker'] as const) {
      const frames = await framesOf(file, model);
      const times = timeAyah(ayah, frames);
      if (typeof times !== 'string') {
        return [{...source, times, seconds: frames.length * FRAME_SECONDS}];
      }
      reason = times;
    }
  } catch (error) {
    reason = (error as Error).message.replace(file, 'it');
  }
  onRejected({file, reason});
  return [];
}

function onAllCores<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
  onProgress: (done: number, total: number) => void,
): Promise<Result[]> {
  let done = 0;
  const counted = (item: Item) =>
    work(item).finally(() => onProgress(++done, items.length));
  return Readable.from(items)
    .map(counted, {concurrency: availableParallelism()})
    .toArray();
}

function writeIndexes(timed: readonly Timed[], folder: string): void {
  const indexes = new Map<number, SurahIndex>();
  for (const {ayah, times} of timed) {
    const {surah, number} = getAyah(ayah);
    const index = indexes.get(surah) ?? {version: PACK_VERSION, ayahs: {}};
    index.ayahs[number] = times;
    indexes.set(surah, index);
  }
  indexes.forEach((index, surah) =>
    writeFileSync(join(folder, indexFile(surah)), JSON.stringify(index)),
  );
}

/** The folder is replaced only once `fill` has succeeded. */
async function replaceFolder(
  target: string,
  fill: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${target}.draft`;
  const remove = (folder: string) =>
    rmSync(folder, {recursive: true, force: true});
  remove(draft);
  mkdirSync(draft, {recursive: true});
  try {
    await fill(draft);
    remove(target);
    renameSync(draft, target);
  } finally {
    remove(draft);
  }
}

/** Replaces the pack at `target` with the folder's recordings. */
export async function packReciter(options: PackOptions): Promise<PackSummary> {
  const {folder, target, onProgress} = options;
  if (!relative(target, folder).startsWith('..')) {
    throw new Error(
      `The pack replaces ${target}. Move the recordings out of it first.`,
    );
  }
  const {sources, rejected} = findSources(folder);
  await requireEncoder();
  rejected.forEach(options.onRejected);
  const timed = (
    await onAllCores(
      sources,
      source => listen(source, options),
      (...count) => onProgress('Listening', ...count),
    )
  ).flat();
  if (timed.length === 0) {
    throw new Error('No file matches its ayah, so the pack is unchanged.');
  }
  const seconds = timed.reduce((sum, each) => sum + each.seconds, 0);
  const bitRate = bitRateFor(seconds);
  await replaceFolder(target, async draft => {
    await onAllCores(
      timed,
      ({file, ayah}) => encode(file, join(draft, audioFile(ayah)), bitRate),
      (...count) => onProgress('Encoding', ...count),
    );
    writeIndexes(timed, draft);
  });
  const bytes = readdirSync(target).reduce(
    (sum, name) => sum + statSync(join(target, name)).size,
    0,
  );
  return {ayahs: timed.length, seconds, bitRate, bytes};
}
