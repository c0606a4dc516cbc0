import {
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join, relative} from 'node:path';
import {Readable} from 'node:stream';
import {fromPcm} from '../../src/model/audio/pcm';
import {getAyah, type AyahId} from '../../src/model/quran';
import {
  PACK_VERSION,
  audioFile,
  indexFile,
  type AyahTimes,
  type SurahIndex,
} from '../../src/model/reciter/pack';
import {
  convert,
  inBatches,
  requireEncoder,
  secondsIn,
  toOpus,
  toPcmFile,
} from './ffmpeg';
import {bitRateFor} from './size';
import {findSources, type Rejected, type Source} from './sources';

export interface PackOptions {
  folder: string;
  target: string;
  mostBytes: number;
  /** The times of the ayah and its words, or why the samples are not that ayah. */
  listen(ayah: AyahId, samples: Float32Array): Promise<AyahTimes | string>;
  onProgress(step: 'Measuring' | 'Packing', done: number, total: number): void;
  onRejected(rejected: Rejected): void;
}

export interface PackSummary {
  ayahs: number;
  seconds: number;
  bitRate: number;
  bytes: number;
}

interface Measured extends Source {
  seconds: number;
}

interface Timed extends Measured {
  times: AyahTimes;
}

function secondsOf(sources: readonly Measured[]): number {
  return sources.reduce((sum, {seconds}) => sum + seconds, 0);
}

/** Gives the results in order, and works only a few batches ahead of their reader. */
function onAllCores<Item, Result>(
  items: readonly Item[],
  work: (batch: Item[]) => Promise<Result[]>,
): AsyncIterable<Result> {
  return Readable.from(inBatches(items)).flatMap(work, {
    concurrency: availableParallelism(),
  });
}

async function measure(
  sources: Source[],
  {onProgress, onRejected}: PackOptions,
): Promise<Measured[]> {
  const lengths = onAllCores(sources, batch =>
    secondsIn(batch.map(({file}) => file)),
  );
  const measured: Measured[] = [];
  let done = 0;
  for await (const seconds of lengths) {
    const {file, ayah} = sources[done];
    if (seconds === 0) {
      onRejected({file, reason: "it isn't audio that ffmpeg can read"});
    } else {
      measured.push({file, ayah, seconds});
    }
    onProgress('Measuring', ++done, sources.length);
  }
  return measured;
}

/** Each file is decoded once, for both the pack and the models. */
async function encodeAndTime(
  sources: Measured[],
  {draft, bitRate}: {draft: string; bitRate: number},
  {listen, onProgress, onRejected}: PackOptions,
): Promise<Timed[]> {
  const opusOf = ({ayah}: Source): string => join(draft, audioFile(ayah));
  const pcmOf = (source: Source): string => `${opusOf(source)}.pcm`;
  const jobOf = (source: Source) => ({
    file: source.file,
    outputs: [toOpus(opusOf(source), bitRate), toPcmFile(pcmOf(source))],
  });
  const encoded = onAllCores(sources, batch =>
    convert(batch.map(jobOf)).then(() => batch),
  );
  const timed: Timed[] = [];
  let done = 0;
  for await (const source of encoded) {
    const samples = fromPcm(readFileSync(pcmOf(source)));
    const times = await listen(source.ayah, samples);
    rmSync(pcmOf(source));
    if (typeof times === 'string') {
      rmSync(opusOf(source));
      onRejected({file: source.file, reason: times});
    } else {
      timed.push({...source, times});
    }
    onProgress('Packing', ++done, sources.length);
  }
  return timed;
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

function bytesIn(folder: string): number {
  return readdirSync(folder).reduce(
    (sum, name) => sum + statSync(join(folder, name)).size,
    0,
  );
}

/** The folder is replaced only once `fill` has succeeded. */
async function replaceFolder<Result>(
  target: string,
  fill: (draft: string) => Promise<Result>,
): Promise<Result> {
  const draft = `${target}.draft`;
  // After a failure, other runs of ffmpeg may still be adding files.
  const remove = (folder: string) =>
    rmSync(folder, {recursive: true, force: true, maxRetries: 3});
  remove(draft);
  mkdirSync(draft, {recursive: true});
  try {
    const result = await fill(draft);
    remove(target);
    renameSync(draft, target);
    return result;
  } finally {
    remove(draft);
  }
}

/** Replaces the pack at `target` with the folder's recordings. */
export async function packReciter(options: PackOptions): Promise<PackSummary> {
  const {folder, target, mostBytes} = options;
  if (!relative(target, folder).startsWith('..')) {
    throw new Error(
      `The pack replaces ${target}. Move the recordings out of it first.`,
    );
  }
  const {sources, rejected} = findSources(folder);
  await requireEncoder();
  rejected.forEach(options.onRejected);
  const measured = await measure(sources, options);
  const bitRate = bitRateFor(secondsOf(measured), mostBytes);
  return replaceFolder(target, async draft => {
    const timed = await encodeAndTime(measured, {draft, bitRate}, options);
    if (timed.length === 0) {
      throw new Error('No file matches its ayah, so the pack is unchanged.');
    }
    writeIndexes(timed, draft);
    const bytes = bytesIn(draft);
    if (bytes > mostBytes) {
      throw new Error(
        "The recordings are longer than their headers say, and don't fit. Convert them to wav first.",
      );
    }
    return {ayahs: timed.length, seconds: secondsOf(timed), bitRate, bytes};
  });
}
