import {FATIHA, ayahAround} from '../following/places';
import {soundsBetween} from '../following/soundIndex';
import {ayahOfWord, getAyah, type AyahId} from '../quran';
import {LONGEST_SKIP, type Course} from './course';
import {coursesOf, type Night} from './night';
import {refOf, type Rakah} from './rakah';
import {ayahDueAfter, lastAyahOf, surahSpans, toSegment} from './spans';

/** Many imams say al-Fatiha's basmala silently, so 1:2–7 make it complete. */
const FATIHA_AYAHS = [1, 2, 3, 4, 5, ayahOfWord(FATIHA.last)];

/** The summary's rows. */
export function rowsOf(night: Night): Rakah[] {
  return coursesOf(night).map((course, i, all) => {
    const passed = passedOver(all.slice(0, i + 1));
    return {
      index: i + 1,
      fatihaComplete: FATIHA_AYAHS.every(ayah => holds(course, ayah)),
      segments: surahSpans(course.spans).map(span =>
        toSegment(ayahOfWord(span.first), lastAyahOf(span)),
      ),
      offTrackEvents: course.slips.length,
      slips: course.slips.map(({due, wentTo, returned}) => ({
        at: refOf(ayahOfWord(due)),
        wentTo: refOf(wentTo),
        returned,
      })),
      silent: !course.at,
      joinedLate:
        i === 0 && course.at !== null && !holds(course, FATIHA_AYAHS[0]),
      passedOver: passed ? [toSegment(passed.from, passed.to)] : [],
    };
  });
}

/** Changes when the rows or the khatma's move do, and costs far less than making them. */
export function recordKey({closed, course}: Night): string {
  const spans = course.spans.map(span => [
    ayahOfWord(span.first),
    lastAyahOf(span),
    ayahDueAfter(span.last),
  ]);
  return [closed.length, spans, course.slips.map(slip => slip.returned)].join(
    '/',
  );
}

/** The few ayahs, if any, between the previous stop and where the last rak'ah resumed. */
export function passedOver(
  courses: readonly Course[],
): {from: AyahId; to: AyahId} | null {
  const [before = [], resumed = []] = courses
    .slice(-2)
    .map(({spans}) => surahSpans(spans));
  if (before.length === 0 || resumed.length === 0) {
    return null;
  }
  const from = lastAyahOf(before[before.length - 1]) + 1;
  const [{first, unheard}] = resumed;
  const to = ayahOfWord(first) - 1;
  if (to < from || to - from >= LONGEST_SKIP) {
    return null;
  }
  const {surah, number, firstWord} = getAyah(from);
  // Whoever has finished a surah may open any other.
  const wasDue =
    surah === ayahAround(first).surah ||
    (surah === getAyah(to).surah && number > 1);
  return wasDue && soundsBetween(firstWord, first) > unheard
    ? {from, to}
    : null;
}

function holds({spans}: Course, ayah: AyahId): boolean {
  return spans.some(
    span => ayahOfWord(span.first) <= ayah && ayah <= lastAyahOf(span),
  );
}
