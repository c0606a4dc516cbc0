/**
 * A session's rak'ahs, as a pure function of the words and phrases heard. States
 * are never changed in place, so taking words back is going back to an earlier one.
 */
import type {PhraseName} from '../pronunciation';
import {AYAH_COUNT, type AyahId, type WordId} from '../quran';
import {NO_COURSE, type Course, type Recited} from './course';
import {ayahDueAfter, isFatiha} from './spans';

export interface Night {
  /** The rak'ahs whose recitation has ended. One recited silently has no spans. */
  closed: readonly Course[];
  course: Course;
  /** The ayahs that are red on the page. One stays so until it is recited, in any rak'ah. */
  red: readonly AyahId[];
  /** The last word followed on the page, since the last takbir. */
  shown: WordId | null;
  /** The last phrase since that word. */
  phrase: PhraseName | null;
  paused: boolean;
  /** A tasmi' or salam has been heard since the last recitation. */
  risen: boolean;
  /** The takbirs since that, or else since the last recitation. */
  takbirs: number;
  /** Consecutive words that aren't yet known to be recitation. */
  held: readonly Recited[];
}

export const NEW_NIGHT: Night = {
  closed: [],
  course: NO_COURSE,
  red: [],
  shown: null,
  phrase: null,
  paused: false,
  risen: false,
  takbirs: 0,
  held: [],
};

export function hearPhrase(night: Night, phrase: PhraseName): Night {
  if (phrase === 'takbir') {
    return {...closeRakah(night), takbirs: night.takbirs + 1};
  }
  if (phrase === 'tasmi' || (phrase === 'tahmid' && night.paused)) {
    return rise(closeRakah(night));
  }
  if (phrase === 'salam') {
    return {...closeRakah(night), paused: false, risen: true, takbirs: 0};
  }
  return {...night, phrase};
}

export function closeRakah(night: Night): Night {
  const closed = coursesOf(night);
  return {
    ...night,
    closed,
    course: {...NO_COURSE, earlier: closed.flatMap(({spans}) => spans)},
    shown: null,
    phrase: null,
    paused: true,
    held: [],
  };
}

/** The first rising belongs to the recited rak'ah; a further one, after takbirs, to a silent one. */
function rise(night: Night): Night {
  const isFurther = night.risen || night.closed.length === 0;
  const silent = isFurther && night.takbirs > 0 ? [NO_COURSE] : [];
  return {
    ...night,
    closed: [...night.closed, ...silent],
    risen: true,
    takbirs: 0,
  };
}

export function coursesOf({closed, course}: Night): readonly Course[] {
  return course.at ? [...closed, course] : closed;
}

/** The ayah at which the last recitation after al-Fatiha stopped. */
export function lastStop(courses: readonly Course[]): AyahId | null {
  for (const {at, spans} of [...courses].reverse()) {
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

export function hasSurah({spans}: Course): boolean {
  return spans.some(({first}) => !isFatiha(first));
}
