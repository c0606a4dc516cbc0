import {execFileSync} from 'node:child_process';
import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {listen} from '../../scripts/reciter/listen';
import {packReciter, type PackOptions} from '../../scripts/reciter/packReciter';
import {MOST_PACK_BYTES} from '../../scripts/reciter/size';
import {findSources} from '../../scripts/reciter/sources';
import {ayahKey} from '../../src/model/quran';
import {clipsOf, indexFile} from '../../src/model/reciter/pack';
import {wordsIn} from '../standins/script';
import {NO_RECORDINGS, hasRecordings, recording} from '../support/recordings';

let root: string;
let folder: string;
let target: string;
let rejected: Record<string, string>;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'masma-reciter-'));
  folder = join(root, 'قارئ (2024)');
  target = join(root, 'pack');
  [folder, target].forEach(each => mkdirSync(each));
  writeFileSync(join(target, 'old.json'), '');
  rejected = {};
});

afterEach(() => rmSync(root, {recursive: true}));

const touch = (...names: string[]) =>
  names.forEach(name => writeFileSync(join(folder, name), 'text'));

function pack(options: Partial<PackOptions> = {}) {
  return packReciter({
    folder,
    target,
    mostBytes: MOST_PACK_BYTES,
    listen,
    onProgress: () => {},
    onRejected: ({file, reason}) => (rejected[basename(file)] = reason),
    ...options,
  });
}

describe('the folder', () => {
  test('may hold what downloads and Macs leave in it', () => {
    touch(
      '002255.MP3',
      '001001.m4a',
      '112002.flac',
      '._001001.m4a',
      '002000.mp3',
      'cover.jpg',
      '001008.wav',
      'intro.mp3',
    );
    const found = findSources(folder);
    expect(found.sources.map(({ayah}) => ayahKey(ayah))).toEqual([
      '1:1',
      '2:255',
      '112:2',
    ]);
    expect(found.rejected.map(({file}) => basename(file))).toEqual([
      '001008.wav',
      'intro.mp3',
    ]);
  });

  test('is refused with the cause, and the old pack stays', async () => {
    await expect(pack({folder: join(root, 'nowhere')})).rejects.toThrow(
      "isn't a folder",
    );
    await expect(pack()).rejects.toThrow('has no mp3');
    await expect(pack({folder: target})).rejects.toThrow('Move the recordings');
    touch('001001.mp3', '001001.wav');
    await expect(pack()).rejects.toThrow('name the same ayah');
    expect(readdirSync(target)).toEqual(['old.json']);
  });
});

describe('looking a word up', () => {
  const index = JSON.stringify({
    version: 1,
    ayahs: {
      2: {
        whole: [0.1, 3],
        words: [
          [0.1, 1],
          [1, 3],
        ],
      },
    },
  });

  test('gives its own stretch and its ayah', () => {
    expect(clipsOf(index, wordsIn('112:2')[1])).toEqual({
      word: {file: '112002.opus', fromSeconds: 1, toSeconds: 3},
      ayah: {file: '112002.opus', fromSeconds: 0.1, toSeconds: 3},
    });
  });

  test('gives nothing without the ayah, or without a pack', () => {
    expect(clipsOf(index, wordsIn('112:3')[0])).toBeNull();
    expect(clipsOf(null, 0)).toBeNull();
  });
});

(hasRecordings ? describe : describe.skip)(
  hasRecordings ? 'real recordings' : NO_RECORDINGS,
  () => {
    const alafasy = (name: string) => recording('alafasy', `${name}.opus`);

    test('are packed from every format, and wrong files are named', async () => {
      copyFileSync(alafasy('001002'), join(folder, '001002.opus'));
      for (const name of ['001004.MP3', '001005.m4a', '001006.wav']) {
        execFileSync('ffmpeg', [
          '-v',
          'error',
          '-i',
          alafasy(name.slice(0, 6)),
          '-ac',
          '2',
          join(folder, name),
        ]);
      }
      copyFileSync(alafasy('001002'), join(folder, '001007.opus'));
      touch('114001.mp3', 'Thumbs.db');
      mkdirSync(join(folder, '001003.mp3'));

      expect(await pack()).toMatchObject({ayahs: 4, bitRate: 32000});
      expect(rejected).toEqual({
        '001003.mp3': expect.stringContaining("isn't audio"),
        '001007.opus': expect.stringContaining("ayah's 9 words"),
        '114001.mp3': expect.stringContaining("isn't audio"),
      });
      expect(readdirSync(target)).toEqual([
        '001.json',
        '001002.opus',
        '001004.opus',
        '001005.opus',
        '001006.opus',
      ]);
      const index = readFileSync(join(target, indexFile(1)), 'utf8');
      for (const word of wordsIn('1:4-6')) {
        const {fromSeconds, toSeconds} = clipsOf(index, word)!.word;
        expect(toSeconds - fromSeconds).toBeGreaterThan(0.3);
      }
    });

    test('that are too long are refused before any is heard', async () => {
      const heard = jest.fn();
      copyFileSync(alafasy('001002'), join(folder, '001002.opus'));
      await expect(pack({mostBytes: 1000, listen: heard})).rejects.toThrow(
        'a pack holds at most',
      );
      expect(heard).not.toHaveBeenCalled();
    });

    test('leave the old pack when the run fails, and take nothing from a killed run', async () => {
      copyFileSync(alafasy('001002'), join(folder, '001002.opus'));
      await expect(
        pack({listen: () => Promise.reject(new Error("won't load"))}),
      ).rejects.toThrow("won't load");
      expect(readdirSync(target)).toEqual(['old.json']);

      mkdirSync(`${target}.draft`);
      writeFileSync(join(`${target}.draft`, '001003.opus'), 'half');
      await pack();
      expect(readdirSync(target)).toEqual(['001.json', '001002.opus']);
    });

    test('that all mismatch leave the old pack', async () => {
      copyFileSync(alafasy('001002'), join(folder, '067001.opus'));
      await expect(pack()).rejects.toThrow('the pack is unchanged');
      expect(readdirSync(target)).toEqual(['old.json']);
    });
  },
);
