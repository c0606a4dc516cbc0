/** Tells recitation from a du'a that quotes the Quran, and finds the rak'ah that it belongs to. */
import {FATIHA, ayahAround, wordsFrom} from '../following/places';
import {ayahOfWord, getAyah, type WordId} from '../quran';
import {follow, redAyahs, type Recited} from './course';
import {
  NEW_NIGHT,
  closeRakah,
  coursesOf,
  hasSurah,
  lastStop,
  type Night,
} from './night';
import {isFatiha} from './spans';

export interface NightStep {
  night: Night;
  followed: readonly Recited[];
}

/** Whether consecutive words count as recitation yet, and whether they are coloured meanwhile. */
interface Standing {
  counts: boolean;
  shows: boolean;
}

const AYAHS_PAST_A_DUA = 4;
const WORDS_PAST_A_DUA = 25;
/** Room for this many sounds is long enough for a bow that went unheard. */
const MISSED_BOW = 40;
const SAME_RUN = 8;

export function hearWord(night: Night, recited: Recited): NightStep {
  const {word} = recited;
  const before = night.held[night.held.length - 1];
  const goesOn = before && Math.abs(word - before.word) < SAME_RUN;
  const fresh = goesOn
    ? [recited]
    : [...basmalaBefore(night, recited), recited];
  const run = goesOn ? [...night.held, recited] : fresh;
  const {counts, shows} = isFatiha(word)
    ? inFatiha(night, run)
    : inSurah(night, run);
  if (counts) {
    const step = recite(rakahFor(night, run[0].word), run);
    return shows && goesOn ? {...step, followed: fresh} : step;
  }
  const held = {...night, held: run, phrase: null};
  return shows
    ? {night: {...held, shown: word, paused: false}, followed: fresh}
    : {night: held, followed: []};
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
function inFatiha({course, risen, takbirs}: Night, run: Recited[]): Standing {
  const opening = ayahOfWord(FATIHA.opening);
  const mayBeQuoted = risen || hasSurah(course);
  const since = mayBeQuoted
    ? Math.max(opening, ayahOfWord(run[0].word))
    : opening;
  return {
    counts: ayahOfWord(run[run.length - 1].word) > since,
    shows: risen
      ? takbirs > 0
      : !hasSurah(course) || run[0].unheard >= MISSED_BOW,
  };
}

/** A qunut comes after the tasmi', or else between a takbir and the bow. */
function inSurah(night: Night, run: Recited[]): Standing {
  const ayah = ayahOfWord(run[run.length - 1].word);
  const ayahs = ayah - ayahOfWord(run[0].word) + 1;
  const isLong = night.risen
    ? ayahs >= AYAHS_PAST_A_DUA
    : night.takbirs === 0 || ayahs > 1 || run.length >= WORDS_PAST_A_DUA;
  return {
    counts: isLong || ayah === lastStop(coursesOf(night)),
    shows: !night.risen,
  };
}

function rakahFor(night: Night, word: WordId): Night {
  if (isFatiha(word)) {
    return hasSurah(night.course) ? closeRakah(night) : night;
  }
  const last = night.closed[night.closed.length - 1];
  if (night.course.at || night.risen || !last?.at) {
    return night;
  }
  // Some schools prostrate an ayah later than the mushaf's mark.
  const {id, sajda} = ayahAround(last.at.word);
  const wasProstration = sajda || getAyah(id - 1).sajda;
  return wasProstration
    ? {
        ...night,
        closed: night.closed.slice(0, -1),
        course: {...last, at: null, detour: null},
      }
    : night;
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
