/** Where the imam goes within one rak'ah, and which of his moves are slips. */
import {ayahAround, lastWordOf, surahAround} from '../following/places';
import {soundsBetween} from '../following/soundIndex';
import {ayahOfWord, getAyah, type AyahId, type WordId} from '../quran';
import {ayahDueAfter, isFatiha, type Span} from './spans';

export interface Recited {
  word: WordId;
  /** False for a word that he clearly changed. */
  right: boolean;
  /** How many sounds he may have recited, unheard, just before it. */
  unheard: number;
}

export interface Slip {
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
  spans: readonly Span[];
  /** The span that he is in, and his last word there. */
  at: {span: number; word: WordId} | null;
  slips: readonly Slip[];
  detour: Detour | null;
  /** The detour that he seemed to leave: it goes on if that was only a prompter's voice. */
  left: Detour | null;
}

export interface Step {
  course: Course;
  followed: readonly Recited[];
}

export const NO_COURSE: Course = {
  spans: [],
  at: null,
  slips: [],
  detour: null,
  left: null,
};

export const LONGEST_SKIP = 3;
/** He may take a run-up from this many ayahs before his passage. */
export const LONGEST_RUN_UP = 10;
const AYAHS_TO_FOLLOW = 2;
/** Until a span has this many words, leaving it says more about the app than about him. */
const ESTABLISHED = 5;
/** With room for this many unheard sounds, he may have rightly gone anywhere. */
const LOST_SOUND = 120;
const SAME_PLACE = 12;
const WORD_SOUNDS = 10;

export function follow(course: Course, recited: Recited): Step {
  const {word} = recited;
  const ayah = ayahOfWord(word);
  if (redAyahs(course).includes(ayah)) {
    const slips = course.slips.map(slip =>
      ayahOfWord(slip.due) === ayah ? {...slip, returned: true} : slip,
    );
    const back = {...course, slips, detour: null, left: course.detour};
    return record(back, recited);
  }
  if (wasPrompter(course, word)) {
    const slips = course.slips.map((slip, i, all) =>
      i === all.length - 1 ? {...slip, returned: false} : slip,
    );
    return stray({...course, slips, left: null}, course.left!, recited);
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

/** The word that this one should have been, or null when he has done nothing wrong. */
function leftUnsaid(course: Course, recited: Recited): WordId | null {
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
    isHere &&
    word < first &&
    (!knowsOpening || ayahOfWord(first) - ayahOfWord(word) <= LONGEST_RUN_UP);
  const isFree =
    isRunUp ||
    (isFatiha(last) && !isHere) ||
    last - first + 1 < ESTABLISHED ||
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
function continues({first, last}: Span, {word, unheard}: Recited): boolean {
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

function record(course: Course, recited: Recited): Step {
  const {word} = recited;
  const spans = [...course.spans];
  const found = [course.at?.span ?? 0, ...spans.keys()].find(
    i => spans[i] && continues(spans[i], recited),
  );
  const span = found ?? spans.length;
  const {first, last} = spans[span] ?? {first: word, last: word};
  spans[span] = {first: Math.min(first, word), last: Math.max(last, word)};
  const left = word === lastWordOf(ayahAround(word)) ? null : course.left;
  return {
    course: {...course, spans, at: {span, word}, left},
    followed: [recited],
  };
}

function slipFrom(course: Course, due: WordId, recited: Recited): Step {
  const {word} = recited;
  const [red, wentTo] = [ayahAround(due), ayahAround(word)];
  const isSkip =
    red.surah === wentTo.surah &&
    word > due &&
    wentTo.id - red.id <= LONGEST_SKIP;
  const slips = [
    ...course.slips.filter(
      slip => slip.returned || ayahOfWord(slip.due) !== red.id,
    ),
    {due, wentTo: wentTo.id, returned: false},
  ];
  const detour = {first: word, last: word, held: isSkip ? null : []};
  return stray({...course, slips, left: null}, detour, recited);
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

function wasPrompter({left, at}: Course, word: WordId): boolean {
  return (
    left !== null &&
    at !== null &&
    word >= left.first &&
    isNear(left, word) &&
    ayahDueAfter(at.word) === ayahOfWord(at.word) &&
    ayahOfWord(word) !== ayahOfWord(at.word)
  );
}
