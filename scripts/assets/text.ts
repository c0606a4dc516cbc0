/** Writes the Quran's text, its layout and word widths, the English meanings and the fonts. */
import {
  kindOfToken,
  LINE_BREAK,
  TOKEN_BREAK,
  WIDTH_UNITS_PER_EM,
} from '../../src/model/quran/format';
import {writeGenerated} from './files';
import {copyFonts, loadRuler} from './fonts';
import {setLines, type PrintedLine} from './lines';
import {readMeanings} from './meanings';
import {readSourcePages, type SourceAyah} from './source';
import surahNames from './surahNames.json';

const VOWEL_MARKS = /[\u064b-\u0653\u0670\u06e1]/g;

/** Where each of several runs starts when they are laid end to end, and then where the last ends. */
function starts(lengths: number[]): number[] {
  let total = 0;
  return [0, ...lengths.map(length => (total += length))];
}

async function describeStructure(pages: SourceAyah[][]): Promise<object> {
  // Never its page numbers, which belong to another edition.
  const {JuzList, SajdaList, SurahList} = await import('quran-meta/hafs');
  const wordCounts = pages
    .flat()
    .map(
      ({tokens}) =>
        tokens.filter(({text}) => kindOfToken(text) === 'word').length,
    );

  return {
    ayahFirstWords: starts(wordCounts),
    pageFirstAyahs: starts(pages.map(ayahs => ayahs.length)),
    surahFirstAyahs: starts(
      surahNames.map((_, index) => SurahList[index + 1][1]),
    ),
    juzFirstAyahs: JuzList.slice(1).map(ayah => ayah - 1),
    sajdaAyahs: SajdaList.map(ayah => ayah - 1),
    surahs: surahNames.map(([nameEn, meaningEn, vowelled], index) => ({
      // Out of its heading a name is no longer in the genitive: سبإ becomes سبأ.
      nameAr: vowelled.replace(VOWEL_MARKS, '').replace(/إ$/, 'أ'),
      nameEn,
      meaningEn,
      title: `سُورَةُ ${vowelled}`,
      meccan: SurahList[index + 1][5],
    })),
  };
}

export async function generateText(): Promise<void> {
  const source = readSourcePages();
  const pages = setLines(source);
  const measure = await loadRuler();

  const write = (name: string, value: unknown): void =>
    writeGenerated(`${name}.json`, JSON.stringify(value));
  const eachLine = (describe: (line: PrintedLine) => string): string[] =>
    pages.map(lines => lines.map(describe).join(LINE_BREAK));

  write('structure', await describeStructure(source));
  write(
    'text',
    eachLine(({label, tokens}) => label ?? tokens.join(TOKEN_BREAK)),
  );
  write(
    'widths',
    eachLine(({tokens}) =>
      tokens
        .map(token => Math.round(measure(token) * WIDTH_UNITS_PER_EM))
        .join(TOKEN_BREAK),
    ),
  );
  write('meanings', readMeanings());
  copyFonts();
}
