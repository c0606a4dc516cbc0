import {FATIHA, ayahAround, lastWordOf} from '../following/places';
import {ayahOfWord, getAyah, type AyahId, type WordId} from '../quran';
import type {Segment} from './rakah';

/** Consecutive words of one surah that were recited. */
export interface Span {
  first: WordId;
  last: WordId;
  /** How many sounds may have gone unheard just before it. */
  unheard: number;
}

/** Fewer words than this, of a longer ayah, don't put it on the record. */
const BEGUN = 3;

export function isFatiha(word: WordId): boolean {
  return word <= FATIHA.last;
}

/** The ayah that is due after this word. Echo often takes a long ayah's very last word. */
export function ayahDueAfter(word: WordId): AyahId {
  const ayah = ayahAround(word);
  const slack = ayah.wordCount > 4 ? 1 : 0;
  return word >= lastWordOf(ayah) - slack ? ayah.id + 1 : ayah.id;
}

/** The spans outside al-Fatiha, in order, with those that meet made one. */
export function surahSpans(spans: readonly Span[]): Span[] {
  let merged: Span[] = [];
  for (const span of spans.filter(({first}) => !isFatiha(first))) {
    const met = [...merged.filter(other => meet(other, span)), span];
    const whole = {
      ...met[0],
      first: Math.min(...met.map(({first}) => first)),
      last: Math.max(...met.map(({last}) => last)),
    };
    merged = [...merged, span]
      .map(other => (other === met[0] ? whole : other))
      .filter(other => !met.includes(other));
  }
  return merged.filter(span => lastAyahOf(span) >= ayahOfWord(span.first));
}

export function lastAyahOf({last}: Span): AyahId {
  const ayah = ayahAround(last);
  const isBegun = last - ayah.firstWord + 1 >= Math.min(BEGUN, ayah.wordCount);
  return isBegun ? ayah.id : ayah.id - 1;
}

export function toSegment(from: AyahId, to: AyahId): Segment {
  const {surah, number} = getAyah(from);
  return {surah, fromAyah: number, toAyah: getAyah(to).number};
}

function meet(a: Span, b: Span): boolean {
  return (
    ayahAround(a.first).surah === ayahAround(b.first).surah &&
    ayahOfWord(a.first) <= lastAyahOf(b) + 1 &&
    ayahOfWord(b.first) <= lastAyahOf(a) + 1
  );
}
