import {FATIHA, ayahAround} from '../following/places';
import {
  AYAH_COUNT,
  ayahOfWord,
  getAyah,
  type AyahId,
  type WordId,
} from '../quran';
import {LONGEST_SKIP, type Course} from './course';
import {ayahDueAfter, surahSpans} from './spans';
import {LONGEST_RUN_UP} from './unsaid';

export interface KhatmaMove {
  /** Where the next night opens: the start again, once it is `completed`. */
  next: AyahId;
  completed: boolean;
  /** Where the night's passage began, if not at the khatma's position. */
  jumpedTo: AyahId | null;
}

/** Recitation that goes on from rak'ah to rak'ah, across surahs. */
interface Passage {
  from: AyahId;
  due: AyahId;
  words: number;
}

/** In words: about three pages. */
const LONGEST_HOLE = 400;

/** Every rak'ah holds al-Fatiha, so a khatma's own recitation begins after it. */
export function pastFatiha(position: AyahId): AyahId {
  return Math.max(position, ayahOfWord(FATIHA.last + 1));
}

/** Where the session leaves a khatma that stood at `position`; null when it stays. */
export function khatmaMove(
  courses: readonly Course[],
  position: AyahId,
): KhatmaMove | null {
  const start = pastFatiha(position);
  const own: Passage = {from: start, due: start, words: 0};
  const passages = [own];
  for (const {first, last} of courses.flatMap(({spans}) => surahSpans(spans))) {
    const from = ayahOfWord(first);
    const due = ayahDueAfter(last);
    let passage = passages.find(each => goesOn(each, first, due));
    if (!passage) {
      passages.push((passage = {from, due, words: 0}));
    }
    passage.due = Math.max(passage.due, due);
    passage.words += last - first + 1;
  }
  const [longest] = passages
    .filter(({from, due}) => due > from)
    .sort((a, b) => b.words - a.words);
  const running = own.due > start ? own : longest;
  if (!running || running.due === start) {
    return null;
  }
  return {
    next: running.due % AYAH_COUNT,
    completed: running.due === AYAH_COUNT,
    jumpedTo: running === own ? null : running.from,
  };
}

/** A hole, where he skipped or the sound was lost, doesn't end a passage that is under way. */
function goesOn(passage: Passage, first: WordId, due: AyahId): boolean {
  const ayah = ayahAround(first);
  const ahead = ayah.id - passage.due;
  if (ahead <= 0) {
    return (
      due > passage.due || (due === passage.due && -ahead <= LONGEST_RUN_UP)
    );
  }
  const awaited = getAyah(passage.due);
  return passage.words === 0
    ? ahead <= LONGEST_SKIP && ayah.surah === awaited.surah
    : first - awaited.firstWord <= LONGEST_HOLE &&
        ayah.surah <= awaited.surah + (awaited.number > 1 ? 1 : 0);
}
