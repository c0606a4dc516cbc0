import {
  ayahId,
  ayahText,
  AYAH_COUNT,
  getAyah,
  PAGE_COUNT,
} from '../../../src/model/quran';
import {
  layOutPage,
  linesAround,
  MEASURE,
  tokensOf,
} from '../../../src/model/quran/layout';
import {spokenText} from '../../../src/model/quran/spoken';

const lines = Array.from({length: PAGE_COUNT}, (_, index) =>
  layOutPage(index + 1),
)
  .flat()
  .map(tokensOf)
  .filter(tokens => tokens.length > 0);

test('every line runs from right to left, with room between its words', () => {
  const crowded = lines.filter(tokens =>
    tokens
      .slice(1)
      .some(
        (token, index) =>
          !(tokens[index].left - token.left - token.width > 0.119),
      ),
  );
  expect(crowded).toEqual([]);
});

test('every line is centred, and all fill the measure but the opening pages and 17 more', () => {
  const margins = lines.map(tokens => [
    tokens.at(-1).left,
    MEASURE - tokens[0].left - tokens[0].width,
  ]);
  expect(
    margins.filter(
      ([left, right]) => left < -1e-6 || Math.abs(left - right) > 1e-6,
    ),
  ).toEqual([]);
  expect(margins.filter(([left]) => left > 1e-6)).toHaveLength(13 + 17);
});

test('573 lines begin with a marker', () => {
  expect(lines.filter(tokens => tokens[0].kind === 'marker')).toHaveLength(573);
});

test('an excerpt holds the lines of its words, and the heading of a surah that it opens', () => {
  const start = (surah, ayah) => getAyah(ayahId(surah, ayah)).firstWord;
  const lineNos = (from, to, context) =>
    linesAround(layOutPage(604), from, to, context).map(line => line.lineNo);
  expect(lineNos(start(113, 1), start(114, 1) - 1, 0)).toEqual([5, 6, 7, 8, 9]);
  expect(lineNos(0, start(112, 2), 0)).toEqual([1, 2, 3]);
  expect(lineNos(start(114, 6), start(114, 6), 1)).toEqual([14, 15]);
  expect(lineNos(0, 10, 1)).toEqual([]);
});

test('a screen reader is given everyday letters alone', () => {
  const spoken = Array.from({length: AYAH_COUNT}, (_, id) =>
    spokenText(ayahText(id)),
  );
  expect(
    spoken.filter(text => /[^\u0621-\u063a\u0641-\u0652\u0655 ]/.test(text)),
  ).toEqual([]);
  expect(spoken[ayahId(2, 43)].replace(/\p{M}/gu, '')).toBe(
    'وأقيمو الصلاة وءاتو الزكاة واركعو مع الراكعين',
  );
});
