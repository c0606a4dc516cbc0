import {FRAME_SAMPLES, isVoiced} from '../../../src/model/audio/frame';
import {Pass} from '../../../src/model/memorisation/Pass';
import {toSymbols, usualReading} from '../../../src/model/pronunciation';
import {wordKey} from '../../../src/model/quran';
import {tajweedNoteSchema} from '../../../src/model/tajweed/note';
import {RecentAudio} from '../../../src/model/tajweed/RecentAudio';
import {Script, wordsIn} from '../../standins/script';

/** An ayah's symbols as a careful reciter says them: `~` holds for a count, and `|` stops. */
function careful(ayah: string) {
  const {sounds, wordStarts} = usualReading();
  const words = wordsIn(ayah);
  return toSymbols(
    sounds.subarray(wordStarts[words[0]], wordStarts[words.at(-1)! + 1]),
  )
    .replace(/[AIU](?=ء)/g, '$&~~~')
    .replace(/[AIU](?=[ء-ي]{2})/g, '$&~~~~~')
    .replace(/نن|مم|N|م(?=ب)|وو|يي/g, '$&~~');
}

interface Manner {
  framesPerSound?: number;
  confidence?: number;
  /** The loudness of the frames around the last sound's mark, from three before it. */
  ending?: number[];
}

const TONE = Float32Array.from({length: FRAME_SAMPLES}, (_, i) =>
  Math.sin(i / 4),
);
const BOUNCE = [1, 0.02, 0.6, 0.6];

function recite(
  ayah: string,
  said: string,
  {ending = BOUNCE, ...delivery}: Manner = {},
) {
  const script = new Script(delivery).pause(1);
  const count = 2 * (delivery.framesPerSound ?? 3) * 0.04;
  let lastMark = 0;
  for (const symbol of said) {
    lastMark = script.frames.length;
    if (symbol === '~') {
      script.hold(count);
    } else if (symbol === '|') {
      script.pause(1);
    } else {
      script.sounds(symbol);
    }
  }
  // The voice ends with the last mark, so only the audio can show a bounce.
  script.frames.length = lastMark + 1;
  const [surah, fromAyah] = ayah.split(':').map(Number);
  const pass = new Pass(
    {
      surah,
      fromAyah,
      toAyah: fromAyah,
      strictness: 'easy',
      blockUntilCorrected: false,
    },
    'straightAway',
  );
  script.pause(1).frames.forEach((frame, at) => {
    const level =
      at < lastMark - 3
        ? Number(isVoiced(frame))
        : (ending[at - lastMark + 3] ?? 0.005);
    pass.hear(
      TONE.map(sample => level * sample),
      [frame],
    );
  });
  return pass.finish();
}

function notesOn(...recitation: Parameters<typeof recite>) {
  return recite(...recitation).results.flatMap(({wordId, tajweedNotes}) =>
    tajweedNotes.map(note => ({
      at: wordKey(wordId),
      ...tajweedNoteSchema.parse(note),
    })),
  );
}

const FAULTS = [
  ['2:8', 'مaيي~~', 'مaني', {at: '2:8:3', code: 'noonNotMerged', letter: 'ي'}],
  ['2:5', 'iرر', 'iنر', {at: '2:5:4', code: 'noonNotMerged', letter: 'ر'}],
  ['106:4', 'نaهuمم~~', 'نaهuمم', {at: '106:4:5', code: 'meemNotMerged'}],
  [
    '2:22',
    'بiنA~~~',
    'بiنA',
    {at: '2:22:7', code: 'maddShort', counts: 1.5, expected: 4},
  ],
  [
    '1:7',
    'A~~~~~',
    'A~',
    {at: '1:7:9', code: 'maddShort', counts: 2.5, expected: 6},
  ],
  ['110:3', 'نن~~', 'نن', {at: '110:3:5', code: 'ghunnahShort', letter: 'ن'}],
  ['2:3', 'N~~', 'N', {at: '2:3:8', code: 'ghunnahShort', letter: 'ن'}],
  [
    '1:7',
    'عaمتa',
    'عaمتu',
    {
      at: '1:7:3',
      code: 'vowelChanged',
      letter: 'ت',
      expected: 'fatha',
      heard: 'damma',
    },
  ],
  [
    '1:6',
    'قIم',
    'كIم',
    {at: '1:6:3', code: 'heavyMadeLight', letter: 'ق', heard: 'ك'},
  ],
  [
    '1:6',
    'ستa',
    'سطa',
    {at: '1:6:3', code: 'lightMadeHeavy', letter: 'ت', heard: 'ط'},
  ],
  ['1:5', 'عIن', 'عIنu', {at: '1:5:4', code: 'vowelKeptAtStop'}],
] as const;

describe.each(FAULTS)('%s with %s said as %s', (ayah, right, wrong, note) => {
  test.each([2, 6])(
    'is noted at %i frames a sound, and the right reading is not',
    framesPerSound => {
      expect(notesOn(ayah, careful(ayah), {framesPerSound})).toEqual([]);
      expect(
        notesOn(ayah, careful(ayah).replace(right, wrong), {framesPerSound}),
      ).toMatchObject([note]);
    },
  );

  test('is not noted when it was heard poorly', () => {
    expect(
      notesOn(ayah, careful(ayah).replace(right, wrong), {confidence: 0.45}),
    ).toEqual([]);
  });
});

test('a compulsory stop', () => {
  const said = careful('6:36');
  expect(notesOn('6:36', said)).toMatchObject([
    {at: '6:36:4', code: 'stopMissed'},
  ]);
  expect(notesOn('6:36', said.replace('عUنa', 'عUن|'))).toEqual([]);
});

test('qalqalah is noted when the sound dies away, but not when echo hides it', () => {
  const said = careful('112:1');
  expect(notesOn('112:1', said)).toEqual([]);
  expect(notesOn('112:1', said, {ending: [1, 0.1, 0.02]})).toMatchObject([
    {at: '112:1:4', code: 'noBounce', letter: 'د'},
  ]);
  const echo = Array.from({length: 30}, (_, i) => 0.9 ** i);
  expect(notesOn('112:1', said, {ending: echo})).toEqual([]);
});

test.each([
  ['a stop on a noon that would merge', '2:8', 'مaيي~~', 'مaن|ي'],
  ['two counts between two words', '2:4', /A~~~/g, 'A'],
  ['two counts in هؤلاء', '2:31', 'هA~~~', 'هA'],
])('%s is right', (_, ayah, usual, other) => {
  expect(careful(ayah)).toMatch(usual);
  expect(notesOn(ayah, careful(ayah).replace(usual, other))).toEqual([]);
});

test('no length is judged before the pace is known', () => {
  expect(notesOn('108:1', careful('108:1').replace(/~/g, ''))).toEqual([]);
});

test('notes leave the score alone', () => {
  const hurried = careful('2:22').replace(/~/g, '');
  expect(notesOn('2:22', hurried).length).toBeGreaterThan(5);
  expect(recite('2:22', hurried).score).toBe(100);
});

test('only the latest audio is kept, whatever the size of its blocks', () => {
  const audio = new RecentAudio();
  const frames = 3000;
  audio.add(new Float32Array((frames - 1) * FRAME_SAMPLES));
  audio.add(Float32Array.from({length: FRAME_SAMPLES}, (_, i) => Math.sin(i)));
  const levels = audio.levelsOf({from: frames - 2, to: frames});
  expect(levels?.map(level => level > 0)).toEqual([false, true]);
  expect(audio.levelsOf({from: 0, to: 2})).toBeNull();
  expect(audio.levelsOf({from: frames - 1, to: frames + 1})).toBeNull();
});
