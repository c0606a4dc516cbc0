import {FATIHA, ayahAround} from '../following/places';
import {AYAH_COUNT, ayahOfWord, getAyah, type AyahId} from '../quran';
import {LONGEST_RUN_UP, LONGEST_SKIP, type Course} from './course';
import {ayahDueAfter, surahSpans} from './spans';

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
  const running = own.words > 0 ? own : longest;
  if (!running || running.due === start) {
    return null;
  }
  return {
    next: running.due % AYAH_COUNT,
    completed: running.due === AYAH_COUNT,
    jumpedTo: running === own ? null : running.from,
  };
}

function goesOn(passage: Passage, first: number, due: AyahId): boolean {
  const ayah = ayahAround(first);
  const ahead = ayah.id - passage.due;
  return ahead <= 0
    ? due >= passage.due && (due > passage.due || -ahead <= LONGEST_RUN_UP)
    : ahead <= LONGEST_SKIP && ayah.surah === getAyah(passage.due).surah;
}
