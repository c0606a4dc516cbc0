/** Where the imam goes within one rak'ah, and which of his moves are slips. */
import {ayahAround, lastWordOf} from '../following/places';
import {ayahOfWord, getAyah, type AyahId, type WordId} from '../quran';
import type {Span} from './spans';
import {continues, leftUnsaid} from './unsaid';

export interface Recited {
  word: WordId;
  /** False for a word that he clearly changed. */
  right: boolean;
  /** How many sounds he may have recited, unheard, just before it. */
  unheard: number;
}

interface Departure {
  /** The word that he should have said. Its ayah is red until he has `returned`. */
  due: WordId;
  wentTo: AyahId;
  returned: boolean;
}

/** What he has recited since the latest slip. */
interface Detour {
  first: WordId;
  last: WordId;
  /** The words that wait uncoloured; null after a mere skip, where none do. */
  held: readonly Recited[] | null;
}

export interface Course {
  /** What the session's earlier rak'ahs hold. */
  earlier: readonly Span[];
  spans: readonly Span[];
  /** The span that he is in, and his last word there. */
  at: {span: number; word: WordId} | null;
  slips: readonly Departure[];
  detour: Detour | null;
  /** How things stood before he seemed to return: that may have been a prompter's voice. */
  beforeReturn: Course | null;
}

export interface Step {
  course: Course;
  followed: readonly Recited[];
}

export const NO_COURSE: Course = {
  earlier: [],
  spans: [],
  at: null,
  slips: [],
  detour: null,
  beforeReturn: null,
};

export const LONGEST_SKIP = 3;
const AYAHS_TO_FOLLOW = 2;
const SAME_PLACE = 12;
const LONGEST_PROMPT = 6;

export function follow(course: Course, recited: Recited): Step {
  const {word} = recited;
  const ayah = ayahOfWord(word);
  if (redAyahs(course).includes(ayah)) {
    const slips = course.slips.map(slip =>
      ayahOfWord(slip.due) === ayah ? {...slip, returned: true} : slip,
    );
    const beforeReturn = course.detour ? course : null;
    return record({...course, slips, detour: null, beforeReturn}, recited);
  }
  if (course.beforeReturn && wasPrompter(course, course.beforeReturn, word)) {
    return follow(course.beforeReturn, recited);
  }
  const {detour} = course;
  if (detour && isNear(detour, word) && !wentBack(course, word)) {
    return stray(course, detour, recited);
  }
  const due = leftUnsaid(course, recited);
  return due === null
    ? record({...course, detour: null}, recited)
    : slipFrom(course, due, recited);
}

export function redAyahs({slips}: Course): AyahId[] {
  return slips.filter(slip => !slip.returned).map(({due}) => ayahOfWord(due));
}

/** Whether a slip only left out a few ayahs of its surah, rather than going elsewhere. */
export function isSkip(at: AyahId, wentTo: AyahId): boolean {
  return (
    wentTo > at &&
    wentTo - at <= LONGEST_SKIP &&
    getAyah(at).surah === getAyah(wentTo).surah
  );
}

function record(course: Course, recited: Recited): Step {
  const {word} = recited;
  const spans = [...course.spans];
  const found = [course.at?.span ?? 0, ...spans.keys()].find(
    i => spans[i] && continues(spans[i], recited),
  );
  const span = found ?? spans.length;
  const old = spans[span] ?? {
    first: word,
    last: word,
    unheard: recited.unheard,
  };
  // Back from a skip, he reaches what he has recited already.
  const reached = spans.find(
    ({first}) => first === word + 1 && ayahAround(first).number > 1,
  );
  spans[span] = {
    ...old,
    first: Math.min(old.first, word),
    last: Math.max(old.last, reached?.last ?? word),
  };
  const beforeReturn =
    word === lastWordOf(ayahAround(word)) ? null : course.beforeReturn;
  return {
    course: {...course, spans, at: {span, word}, beforeReturn},
    followed: [recited],
  };
}

function slipFrom(course: Course, due: WordId, recited: Recited): Step {
  const {word} = recited;
  const [red, wentTo] = [ayahOfWord(due), ayahOfWord(word)];
  const slips = [
    ...course.slips.filter(
      slip => slip.returned || ayahOfWord(slip.due) !== red,
    ),
    {due, wentTo, returned: false},
  ];
  const detour = {
    first: word,
    last: word,
    held: isSkip(red, wentTo) ? null : [],
  };
  return stray({...course, slips, beforeReturn: null}, detour, recited);
}

function stray(course: Course, {first, held}: Detour, recited: Recited): Step {
  const last = recited.word;
  const carriedOn = ayahsUpTo(last) - ayahsUpTo(first - 1) >= AYAHS_TO_FOLLOW;
  if (held && !carriedOn) {
    const detour = {first, last, held: [...held, recited]};
    return {course: {...course, detour}, followed: []};
  }
  const followed = [...(held ?? []), recited];
  const detour = carriedOn ? null : {first, last, held};
  return {
    course: followed.reduce<Course>((so, each) => record(so, each).course, {
      ...course,
      detour,
    }),
    followed,
  };
}

/** How far into the Quran the word's end is, in ayahs and parts of one. */
function ayahsUpTo(word: WordId): number {
  const {id, firstWord, wordCount} = ayahAround(word);
  return id + (word - firstWord + 1) / wordCount;
}

function isNear({first, last}: Detour, word: WordId): boolean {
  return word > first - SAME_PLACE && word < last + SAME_PLACE;
}

/** After a skip, the ayahs before the red one are near the detour too. */
function wentBack({slips, detour}: Course, word: WordId): boolean {
  return detour?.held === null && word < slips[slips.length - 1].due;
}

function wasPrompter(
  {at}: Course,
  {detour, slips}: Course,
  word: WordId,
): boolean {
  return (
    at !== null &&
    detour !== null &&
    at.word - slips[slips.length - 1].due < LONGEST_PROMPT &&
    ayahOfWord(word) !== ayahOfWord(at.word) &&
    word >= detour.first &&
    isNear(detour, word)
  );
}
