/** Whether a move of the imam's leaves something unsaid. In doubt, it doesn't. */
import {ayahAround, lastWordOf, surahAround} from '../following/places';
import {soundsBetween} from '../following/soundIndex';
import {ayahOfWord, getAyah, type WordId} from '../quran';
import type {Course, Recited} from './course';
import {ayahDueAfter, isFatiha, type Span} from './spans';

/** He may take a run-up from this many ayahs before his passage. */
export const LONGEST_RUN_UP = 10;
/** Until a span has a whole ayah or this many words, leaving it says more about the app than about him. */
const ESTABLISHED = 5;
/** With room for this many unheard sounds, he may have rightly gone anywhere. */
const LOST_SOUND = 120;
const WORD_SOUNDS = 10;

/** The word that this one should have been, or null when he has done nothing wrong. */
export function leftUnsaid(course: Course, recited: Recited): WordId | null {
  const {at, spans} = course;
  const {word, unheard} = recited;
  if (!at || spans.some(span => continues(span, recited))) {
    return null;
  }
  const {first, last} = spans[at.span];
  const surah = surahAround(last);
  const isHere = word >= surah.first && word <= surah.last;
  const knowsOpening = spans.some(span => isFatiha(span.first));
  const isRunUp =
    !knowsOpening ||
    ayahOfWord(first) - ayahOfWord(word) <= LONGEST_RUN_UP ||
    course.earlier.some(span => word >= span.first && word <= span.last);
  const isEstablished =
    last - first + 1 >= Math.min(ESTABLISHED, ayahAround(first).wordCount);
  const isFree =
    (isHere ? word < first && isRunUp : isFatiha(last)) ||
    !isEstablished ||
    unheard > LOST_SOUND;
  return isFree ? null : dueAfter(last, recited);
}

/**
 * The first word that he can't have said unheard. Null at the surah's end, and
 * when a whole ayah may have gone unheard: then which one he left is unknown.
 */
function dueAfter(last: WordId, {word, unheard}: Recited): WordId | null {
  const ayah = ayahAround(last);
  const end = lastWordOf(ayah);
  if (
    ayahDueAfter(last) === ayah.id &&
    soundsBetween(last + 1, end + 1) > unheard + WORD_SOUNDS
  ) {
    return last + 1;
  }
  if (end === surahAround(last).last) {
    return null;
  }
  const spare = unheard - soundsBetween(ayahAround(word).firstWord, word);
  const next = getAyah(ayah.id + 1);
  return soundsBetween(last + 1, lastWordOf(next) + 1) <= spare
    ? null
    : next.firstWord;
}

/** Whether the word repeats the span or goes on from it. */
export function continues(
  {first, last}: Span,
  {word, unheard}: Recited,
): boolean {
  const ayah = ayahAround(last);
  if (word < ayahAround(first).firstWord || word > surahAround(last).last) {
    return false;
  }
  const leftOut = word - last - 1;
  const keptMost =
    leftOut <= Math.max(3, ayah.wordCount / 2) || last === lastWordOf(ayah);
  return (
    ayahOfWord(word) <= ayah.id + (keptMost ? 1 : 0) ||
    soundsBetween(last + 1, word) <= unheard
  );
}
