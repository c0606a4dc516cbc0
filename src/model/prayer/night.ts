/**
 * A session's rak'ahs, as a pure function of the words and phrases heard. States
 * are never changed in place, so taking words back is going back to an earlier one.
 */
import {FATIHA, ayahAround, wordsFrom} from '../following/places';
import type {PhraseName} from '../pronunciation';
import {
  AYAH_COUNT,
  ayahOfWord,
  getAyah,
  type AyahId,
  type WordId,
} from '../quran';
import {NO_COURSE, follow, redAyahs, type Course, type Recited} from './course';
import {ayahDueAfter, isFatiha} from './spans';

/** A rak'ah whose recitation has ended. One recited silently has no spans. */
export interface Closed {
  course: Course;
  /** Its tasmi' has been heard. */
  risen: boolean;
}

export interface Night {
  closed: readonly Closed[];
  course: Course;
  /** The last word followed on the page, since the last takbir. */
  shown: WordId | null;
  /** The last phrase since then. */
  phrase: PhraseName | null;
  paused: boolean;
  /** Since a tasmi' or salam, Quran may be a du'a's quotation; the number counts takbirs. */
  takbirsSinceRising: number | null;
  /** Consecutive words that aren't yet known to be recitation. */
  held: readonly Recited[];
  /** The ayahs that are red on the page. One stays so until it is recited, in any rak'ah. */
  red: readonly AyahId[];
}

export interface NightStep {
  night: Night;
  followed: readonly Recited[];
}

export const NEW_NIGHT: Night = {
  closed: [],
  course: NO_COURSE,
  shown: null,
  phrase: null,
  paused: false,
  takbirsSinceRising: null,
  held: [],
  red: [],
};

const AYAHS_PAST_A_DUA = 4;
/** Room for this many sounds before 1:2 is long enough for a bow whose takbirs were missed. */
const MISSED_BOW = 40;
const SAME_RUN = 8;

export function hearPhrase(night: Night, phrase: PhraseName): Night {
  const takbirs = night.takbirsSinceRising;
  switch (phrase) {
    case 'takbir':
      return {
        ...stop(night, phrase),
        takbirsSinceRising: takbirs === null ? null : takbirs + 1,
      };
    case 'tasmi':
      return rise(stop(night, phrase), takbirs !== 0);
    case 'salam':
      return {...rise(stop(night, phrase), false), paused: false};
    default:
      return {...night, phrase};
  }
}

export function hearWord(night: Night, recited: Recited): NightStep {
  const before = night.held[night.held.length - 1];
  const goesOn = before && Math.abs(recited.word - before.word) < SAME_RUN;
  const run = [
    ...(goesOn ? night.held : basmalaBefore(night, recited)),
    recited,
  ];
  return isFatiha(recited.word)
    ? hearFatiha(night, run, goesOn ? [recited] : run)
    : hearSurah(night, run);
}

/** The ayah at which the last recitation after al-Fatiha stopped. */
export function lastStop({closed, course}: Night): AyahId | null {
  for (const {at, spans} of [
    course,
    ...closed.map(each => each.course).reverse(),
  ]) {
    if (at && !isFatiha(at.word)) {
      const due = ayahDueAfter(spans[at.span].last);
      return due < AYAH_COUNT ? due : null;
    }
  }
  return null;
}

/** The running rak'ah, from 1. Al-Fatiha after a surah opens one, even with no takbir heard. */
export function rakahOf({closed, course, shown}: Night): number {
  const opensAnother = shown !== null && isFatiha(shown) && hasSurah(course);
  return closed.length + (opensAnother ? 2 : 1);
}

function hasSurah({spans}: Course): boolean {
  return spans.some(({first}) => !isFatiha(first));
}

function basmalaBefore({phrase}: Night, {word}: Recited): Recited[] {
  return phrase === 'basmala' && word === FATIHA.opening
    ? wordsFrom(0, word - 1).map(each => ({
        word: each,
        right: true,
        unheard: MISSED_BOW,
      }))
    : [];
}

/** 1:2 is followed at once, but counts only when more follows: du'as and talks open with it. */
function hearFatiha(night: Night, run: Recited[], fresh: Recited[]): NightStep {
  const {word} = run[run.length - 1];
  const followsSurah = hasSurah(night.course);
  const mayBeQuoted = followsSurah || night.takbirsSinceRising !== null;
  const isShown =
    night.takbirsSinceRising !== 0 &&
    (!followsSurah || run[0].unheard >= MISSED_BOW);
  const since = mayBeQuoted ? Math.max(1, ayahOfWord(run[0].word)) : 1;
  if (ayahOfWord(word) > since) {
    const counted = recite(followsSurah ? stop(night, null) : night, run);
    return {night: counted.night, followed: isShown ? fresh : run};
  }
  const held = {...night, held: run, phrase: null};
  return isShown
    ? {night: {...held, shown: word, paused: false}, followed: fresh}
    : {night: held, followed: []};
}

function hearSurah(night: Night, run: Recited[]): NightStep {
  const ayah = ayahOfWord(run[run.length - 1].word);
  const mayBeQuoted =
    night.takbirsSinceRising !== null &&
    ayah !== lastStop(night) &&
    ayah - ayahOfWord(run[0].word) + 1 < AYAHS_PAST_A_DUA;
  return mayBeQuoted
    ? {night: {...night, held: run}, followed: []}
    : recite(afterProstration(night), run);
}

function recite(night: Night, run: readonly Recited[]): NightStep {
  let {course} = night;
  const followed: Recited[] = [];
  for (const recited of run) {
    const step = follow(course, recited);
    course = step.course;
    followed.push(...step.followed);
  }
  const shown = course.at?.word ?? null;
  const said = followed.map(({word}) => ayahOfWord(word));
  const red = [
    ...new Set([
      ...night.red.filter(ayah => !said.includes(ayah)),
      ...redAyahs(course),
    ]),
  ];
  return {
    night: {...NEW_NIGHT, closed: night.closed, course, shown, red},
    followed,
  };
}

/** Takbirs after a sajda ayah, with no tasmi', were its prostration: the rak'ah goes on. */
function afterProstration(night: Night): Night {
  const last = night.closed[night.closed.length - 1];
  if (night.course.at || !last?.course.at || last.risen) {
    return night;
  }
  // Some schools prostrate an ayah later than the mushaf's mark.
  const {id, sajda} = ayahAround(last.course.at.word);
  return sajda || getAyah(id - 1).sajda
    ? {...night, closed: night.closed.slice(0, -1), course: last.course}
    : night;
}

function stop(night: Night, phrase: PhraseName | null): Night {
  const {closed, course} = night;
  return {
    ...night,
    closed: course.at ? [...closed, {course, risen: false}] : closed,
    course: NO_COURSE,
    shown: null,
    phrase,
    paused: true,
    held: [],
  };
}

/** The first rising belongs to the recited rak'ah; a further one may be a silent rak'ah's. */
function rise(night: Night, maybeSilent: boolean): Night {
  const closed = night.closed.map(each => ({...each, risen: true}));
  const isFurther = night.closed[closed.length - 1]?.risen ?? true;
  if (isFurther && maybeSilent) {
    closed.push({course: NO_COURSE, risen: true});
  }
  return {...night, closed, takbirsSinceRising: 0};
}
