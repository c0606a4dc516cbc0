import {
  AYAH_COUNT,
  ayahId,
  ayahKey,
  ayahMarker,
  ayahOfWord,
  ayahText,
  getAyah,
  getJuz,
  getPage,
  getSurah,
  getWord,
  PAGE_COUNT,
  pageOfWord,
  parseAyahKey,
  WORD_COUNT,
  wordKey,
  wordText,
} from '../../../src/model/quran';
import {ayahMeaning} from '../../../src/model/quran/meanings';

const pages = Array.from({length: PAGE_COUNT}, (_, index) =>
  getPage(index + 1),
);
const lines = pages.flatMap(page =>
  page.lines.map(line => ({...line, page: page.number})),
);
const tokens = lines.flatMap(line =>
  (line.tokens ?? []).map(token => ({
    ...token,
    page: line.page,
    line: line.lineNo,
  })),
);
const ayahs = Array.from({length: AYAH_COUNT}, (_, id) => getAyah(id));
const ofType = type => lines.filter(line => line.type === type);
const ofKind = kind => tokens.filter(token => token.kind === kind);

describe('the edition', () => {
  test('has its counts', () => {
    expect(ofKind('word')).toHaveLength(77433);
    expect(ofKind('marker')).toHaveLength(6236);
    expect(ofType('text')).toHaveLength(8820);
    expect(ofType('surah_header')).toHaveLength(114);
    expect(ofType('basmala')).toHaveLength(112);
    expect(pages.map(page => page.lines.length)).toEqual([
      8,
      8,
      ...Array(602).fill(15),
    ]);
  });

  test('puts eighteen headers at the foot of the page before', () => {
    const atFoot = ofType('surah_header').filter(line => line.lineNo === 15);
    expect(atFoot.map(line => line.surah)).toEqual([
      4, 10, 22, 23, 24, 26, 27, 32, 33, 37, 38, 45, 47, 53, 60, 64, 65, 80,
    ]);
  });

  test('sets each marker after the last word of its ayah', () => {
    expect(ofKind('marker').map(({text, word}) => text + word)).toEqual(
      ayahs.map(
        ayah => ayahMarker(ayah.number) + (ayah.firstWord + ayah.wordCount - 1),
      ),
    );
  });

  test('has the sign of a sajda in just the fifteen ayahs of prostration', () => {
    const signed = tokens
      .filter(({text}) => text === '۩')
      .map(({word}) => ayahOfWord(word));
    expect(signed).toHaveLength(15);
    expect(ayahs.filter(ayah => ayah.sajda).map(ayah => ayah.id)).toEqual(
      signed,
    );
  });

  test('names a new juz every twenty pages', () => {
    expect(pages.map(page => page.juz)).toEqual(
      pages.map(({number}) =>
        Math.min(30, Math.max(1, Math.floor((number - 2) / 20) + 1)),
      ),
    );
    expect(getJuz(30)).toEqual({
      number: 30,
      firstAyah: ayahId(78, 1),
      ayahCount: 564,
      page: 582,
    });
  });

  test.each([
    ['2:255', 42],
    ['5:77', 120],
    ['36:1', 440],
    ['67:1', 562],
    ['114:6', 604],
  ])('has %s on page %i', (key, page) => {
    expect(getAyah(parseAyahKey(key)).page).toBe(page);
  });
});

describe('the mended source', () => {
  test.each([
    ['2:181', 14],
    ['8:6', 12],
    ['13:37', 20],
    ['37:130', 4],
  ])('gives %s %i words', (key, count) => {
    expect(getAyah(parseAyahKey(key)).wordCount).toBe(count);
  });

  test.each([
    ['8:6', 11, 12],
    ['13:37', 9, 6],
    ['29:33', 11, 6],
    ['36:52', 10, 13],
  ])('sets %s, word %i, on line %i', (key, position, line) => {
    expect(
      getWord(getAyah(parseAyahKey(key)).firstWord + position - 1).line,
    ).toBe(line);
  });

  test('leaves only letters and their marks in a word', () => {
    expect(
      ofKind('word').filter(({text}) => !/^\p{L}[\p{L}\p{M}]*$/u.test(text)),
    ).toEqual([]);
  });
});

describe('look-ups', () => {
  test('agree with the pages on every word', () => {
    const wrong = ofKind('word').filter(({text, word, page, line}, id) => {
      const found = getWord(id);
      return (
        word !== id ||
        wordText(id) !== text ||
        pageOfWord(id) !== page ||
        found.line !== line ||
        getAyah(ayahId(found.surah, found.ayah)).firstWord +
          found.position -
          1 !==
          id
      );
    });
    expect(wrong).toEqual([]);
  });

  test('describe a surah and an ayah', () => {
    expect(getSurah(67)).toMatchObject({
      nameAr: 'الملك',
      nameEn: 'Al-Mulk',
      ayahCount: 30,
      page: 562,
    });
    expect(ayahText(ayahId(112, 1)).replace(/\p{M}/gu, '')).toBe(
      'قل هو ٱلله أحد',
    );
  });

  test('write and read keys', () => {
    expect(ayahs.filter(({id}) => parseAyahKey(ayahKey(id)) !== id)).toEqual(
      [],
    );
    expect(wordKey(WORD_COUNT - 1)).toBe('114:6:3');
  });

  test.each([
    ['ayah 1:8', () => ayahId(1, 8)],
    ['ayah 2:0', () => ayahId(2, 0)],
    ['ayah 2:1.5', () => ayahId(2, 1.5)],
    ['surah 115', () => getSurah(115)],
    ['juz 0', () => getJuz(0)],
    ['page 605', () => getPage(605)],
    ['the ayah after the last', () => getAyah(AYAH_COUNT)],
    ['the word after the last', () => wordText(WORD_COUNT)],
    ['word NaN', () => ayahOfWord(NaN)],
    ['a word key as an ayah key', () => parseAyahKey('2:26:1')],
  ])('refuse %s', (_, lookUp) => {
    expect(lookUp).toThrow(RangeError);
  });
});

describe('the meanings', () => {
  test('belong to their ayahs', () => {
    expect(ayahMeaning(0)).toBe(
      'In the name of Allāh, the Entirely Merciful, the Especially Merciful.',
    );
    expect(ayahMeaning(ayahId(114, 6))).toMatch(
      /^From among the jinn and mankind/,
    );
  });

  test('are whole, with no ayah numbers or footnote marks', () => {
    expect(
      ayahs.map(({id}) => ayahMeaning(id)).filter(text => /^$|\d/.test(text)),
    ).toEqual([]);
  });
});
