import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n';
import {
  ayahOfWord,
  basmalaText,
  getAyah,
  type Token,
  type WordId,
} from '../../model/quran';
import {MEASURE} from '../../model/quran/layout';
import {spokenText} from '../../model/quran/spoken';
import type {Marks, WordMark} from '../../stores/marks';
import {
  INK_HEIGHT,
  type Box,
  type PageGeometry,
  type PageRow,
} from './geometry';
import {Spoken} from './Spoken';
import {useMarks} from './useMarks';

interface SpokenPageProps {
  geometry: PageGeometry;
  marks: Marks;
  onPressWord?: (word: WordId) => void;
}

/** A heading, a basmala, or as much of an ayah as is drawn. */
interface Passage {
  first: PageRow;
  last: PageRow;
  words: Token[];
}

function passagesOf(rows: PageRow[]): Passage[] {
  const passages: Passage[] = [];
  let open: Passage | null = null;
  for (const row of rows) {
    if (row.line.type !== 'text') {
      passages.push({first: row, last: row, words: []});
      continue;
    }
    for (const token of row.line.tokens) {
      if (token.kind === 'marker') {
        open = null;
      } else if (token.kind === 'word') {
        if (!open) {
          open = {first: row, last: row, words: []};
          passages.push(open);
        }
        open.last = row;
        open.words.push(token);
      }
    }
  }
  return passages;
}

const isNamed = (mark: WordMark): mark is 'red' | 'amber' | 'grey' =>
  mark === 'red' || mark === 'amber' || mark === 'grey';

interface SpokenAyahProps extends Omit<SpokenPageProps, 'geometry'> {
  words: Token[];
  place: Box;
  describe(): string;
}

function SpokenAyah({
  words,
  place,
  describe,
  marks,
  onPressWord,
}: SpokenAyahProps): ReactElement {
  // Only the marks that change what is said: a word turning green doesn't.
  useMarks(marks, words, mark => mark === 'hidden' || isNamed(mark));
  const target = words.find(({word}) => isNamed(marks.get(word))) ?? words[0];
  return (
    <Spoken
      label={describe()}
      place={place}
      onActivate={onPressWord && (() => onPressWord(target.word))}
    />
  );
}

/** The page for a screen reader: an ayah at a time, with mistakes named and hidden words left unsaid. */
export const SpokenPage = memo(function Passages({
  geometry,
  marks,
  onPressWord,
}: SpokenPageProps): ReactElement[] {
  const {t} = useTranslation('mushaf');
  const format = useFormat();
  const {rows, em, margin} = geometry;

  function describe(words: Token[]): string {
    const shown = words.filter(({word}) => marks.get(word) !== 'hidden');
    const said = shown.map(({word, text}) => {
      const mark = marks.get(word);
      return isNamed(mark) ? `${text} (${t(`marks.${mark}`)})` : text;
    });
    return format.facts(
      t('ayah', {number: getAyah(ayahOfWord(words[0].word)).number}),
      spokenText(said.join(' ')),
      shown.length < words.length &&
        t('hiddenWords', {count: words.length - shown.length}),
    );
  }

  return passagesOf(rows).map(({first: {line, y}, last, words}, index) => {
    const place = {
      left: margin,
      width: MEASURE * em,
      top: y - (INK_HEIGHT * em) / 2,
      height: last.y - y + INK_HEIGHT * em,
    };
    if (line.type === 'text') {
      return (
        <SpokenAyah
          key={index}
          words={words}
          place={place}
          describe={() => describe(words)}
          marks={marks}
          onPressWord={onPressWord}
        />
      );
    }
    const label =
      line.type === 'basmala'
        ? spokenText(basmalaText(line.surah))
        : t('surah', {name: format.surah(line.surah)});
    return <Spoken key={index} label={label} place={place} />;
  });
});
