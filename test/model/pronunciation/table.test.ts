import fc from 'fast-check';
import {
  SOUNDS,
  SOUND_COUNT,
  formIndex,
  formsOf,
  phraseForms,
  spell,
  spokenWordCount,
  toSounds,
  toSymbols,
  usualReading,
} from '../../../src/model/pronunciation';
import {
  WORD_COUNT,
  ayahOfWord,
  getAyah,
  wordKey,
} from '../../../src/model/quran';
import {wordAt} from './said';

const words = Array.from({length: WORD_COUNT}, (_, word) => word);
const table = words.map(word =>
  formsOf(word).map(form => toSymbols(form.sounds)),
);
const keysWhere = (test: (word: number) => boolean) =>
  words.filter(test).map(wordKey);

test("the sounds keep the order of the models' outputs", () => {
  expect(SOUNDS.join('')).toBe('_ءبتثجحخدذرزسشصضطظعغفقكلمنهويaiuAIUN');
  expect(() => toSounds('x')).toThrow('not a sound');
});

test('a word has its four usual forms first', () => {
  const places = formsOf(wordAt('30:54:5')).map(form =>
    formIndex(form.started, form.paused),
  );
  expect(places).toEqual([0, 1, 2, 3, 0, 1, 2, 3]);
});

test('every start is a consonant and a vowel, and no pause ends on a short vowel', () => {
  const alone = /^[ء-ي](?=[aiuAIU]).*[ء-يAIU]$/;
  expect(
    keysWhere(word => !alone.test(table[word][formIndex(true, true)])),
  ).toEqual([]);
});

test('no two words join into a cluster that Arabic lacks', () => {
  const clashes = keysWhere(
    word =>
      word + 1 < WORD_COUNT &&
      /[ء-يN]{3}|[aiuAIU]{2}/.test(table[word][0] + table[word + 1][0]) &&
      !wordKey(word + 1).endsWith(':1:1'),
  );
  // The name of the letter ain.
  expect(clashes).toEqual(['19:1:1', '42:1:1', '42:2:1']);
});

test('the usual reading starts each ayah, joins it and pauses at its end', () => {
  const {sounds, wordStarts} = usualReading();
  expect(wordStarts).toHaveLength(WORD_COUNT + 1);
  expect(wordStarts[WORD_COUNT]).toBe(sounds.length);
  const wrong = keysWhere(word => {
    const {firstWord, wordCount} = getAyah(ayahOfWord(word));
    const index = formIndex(
      word === firstWord,
      word === firstWord + wordCount - 1,
    );
    return (
      table[word][index] !==
      toSymbols(sounds.subarray(wordStarts[word], wordStarts[word + 1]))
    );
  });
  expect(wrong).toEqual([]);
});

test('each name of an opening letter is a spoken word', () => {
  const counts = ['1:1:1', '2:1:1', '19:1:1', '68:1:1']
    .map(wordAt)
    .map(spokenWordCount);
  expect(counts).toEqual([1, 3, 5, 1]);
});

test.each([
  ['takbir', 'ءaللAهu ءaكبaر'],
  ['tasmi', 'سaمiعa للAهu لiمaن حaمiدaه'],
  ['tahmid', 'رaببaنA وaلaكa لحaمد'],
  ['salam', 'ءaسسaلAمu عaلaيكuم وaرaحمaتu للAه'],
  ['istiadha', 'ءaعUذu بiللAهi مiنa ششaيطAنi ررaجIم'],
  ['basmala', 'بiسمi للAهi ررaحمAنi ررaحIم'],
  ['amin', 'ءAمIن'],
] as const)('the %s', (name, said) => {
  const forms = phraseForms(name).map(
    (word, i, all) => word[formIndex(i === 0, i === all.length - 1)],
  );
  expect(forms.map(form => toSymbols(form.sounds)).join(' ')).toBe(said);
});

describe('spelling what was heard', () => {
  test.each([
    ['يaعلaمUن', 'يَعْلَمُونْ'],
    ['ءiييAكa', 'إِيَّاكَ'],
    ['ءAمaنU', 'آمَنُو'],
    ['يuءمiنu', 'يُؤْمِنُ'],
    ['ءuلAءiكa', 'أُلَائِكَ'],
    ['سaمAءi', 'سَمَاءِ'],
    ['كuNتuم', 'كُنتُمْ'],
    ['aب', 'ـَبْ'],
    ['', ''],
  ])('%s', (symbols, text) => {
    expect(spell(toSounds(symbols)).normalize()).toBe(text.normalize());
  });

  test('any sounds come out as Arabic alone', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(SOUND_COUNT - 1)), sounds => {
        expect(spell(sounds)).toMatch(/^[\u0621-\u0652]*$/);
      }),
      {seed: 1},
    );
  });
});
