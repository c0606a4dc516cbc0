import {bitRateFor, MOST_PACK_BYTES} from '../../scripts/reciter/size';
import {timeAyah} from '../../scripts/reciter/timing';
import {parseAyahKey} from '../../src/model/quran';
import type {AyahTimes} from '../../src/model/reciter/pack';
import {Script, wordsIn} from '../standins/script';

const time = (ayah: string, script: Script) =>
  timeAyah(parseAyahKey(ayah), script.frames);
const opening = () => new Script().pause(1);

test('joined words meet, and the last one keeps its long madd', () => {
  const words = wordsIn('1:2');
  const script = opening().words(words[0], words[3]).hold(2);
  const end = script.seconds;
  const times = time('1:2', script.pause(3)) as AyahTimes;
  expect(times.words.slice(1).map(([from]) => from)).toEqual(
    times.words.slice(0, -1).map(([, to]) => to),
  );
  expect(times.whole).toEqual([times.words[0][0], times.words[3][1]]);
  expect(times.whole[0]).toBeCloseTo(0.72);
  expect(times.whole[1]).toBeCloseTo(end + 0.2, 1);
});

test("a surah's first ayah starts after the isti'adha and the basmala", () => {
  const script = opening().say('istiadha').say('basmala');
  const start = script.seconds;
  const {whole} = time('112:1', script.recite('112:1')) as AyahTimes;
  expect(whole[0]).toBeCloseTo(start - 0.28);
});

test('a reciter may go back for breath', () => {
  const words = wordsIn('67:2');
  const script = opening()
    .words(words[0], words[5])
    .pause(1)
    .words(words[4], words[10])
    .pause(1);
  const times = time('67:2', script) as AyahTimes;
  expect(times.words).toHaveLength(11);
  expect(times.words.flat()).toEqual(times.words.flat().sort((a, b) => a - b));
});

test.each([
  [
    'another ayah',
    '67:2',
    opening().recite('67:3'),
    /only \d of its ayah's 11 words/,
  ],
  ['silence', '67:2', opening(), /only 0 of/],
  [
    'a cut end',
    '67:2',
    opening().words(wordsIn('67:2')[0], wordsIn('67:2')[9]),
    /only 10 of/,
  ],
  ['the next ayah too', '112:2', opening().recite('112:2-3'), /holds more/],
  ['the ayah before too', '112:2', opening().recite('112:1-2'), /holds more/],
  [
    'a neighbour with one more word',
    '102:3',
    opening().recite('102:4'),
    /holds more|only/,
  ],
])('a file with %s does not match', (_, ayah, script, reason) => {
  expect(time(ayah, script)).toMatch(reason);
});

test('the bit rate falls so that a whole Quran fits, down to a floor', () => {
  const rateFor = (hours: number) => bitRateFor(hours * 3600, MOST_PACK_BYTES);
  expect(rateFor(1)).toBe(32000);
  expect((rateFor(30) * 30 * 3600) / 8).toBeLessThan(MOST_PACK_BYTES);
  expect(() => rateFor(60)).toThrow('60.0 hours, and a pack holds at most 35');
});
