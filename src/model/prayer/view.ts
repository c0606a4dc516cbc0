import {FATIHA, wordsFrom} from '../following/places';
import {
  WORD_COUNT,
  ayahOfWord,
  firstWordOfAyah,
  getAyah,
  pageOfWord,
  type AyahId,
  type WordId,
} from '../quran';
import type {PrayerStatus, PrayerView} from './events';
import {pastFatiha} from './khatmaMove';
import {coursesOf, lastStop, rakahOf, type Night} from './night';
import {passedOver} from './rows';

/** What is known of the sound, beside the words. */
export interface Hearing {
  lost: boolean;
  silent: boolean;
  shared: readonly WordId[];
}

const PROMPT_WORDS = 4;
/** Ayahs that were passed over are named while he recites this many more. */
const NAMED_FOR = 2;

export function openingView(khatma: AyahId | null): PrayerView {
  const ayah = khatma === null ? null : getAyah(khatma);
  return {
    status: 'searching',
    page: ayah?.page ?? null,
    rakah: 1,
    current: null,
    next: ayah?.firstWord ?? null,
    awaited: khatma,
    prompt: [],
    shared: [],
    wentTo: null,
    passedOver: null,
  };
}

export function viewOf(
  night: Night,
  hearing: Hearing,
  khatma: AyahId | null,
  before: PrayerView,
): PrayerView {
  const {course, shown} = night;
  const isOffTrack = course.detour !== null && shown === course.at?.word;
  const slip = isOffTrack ? course.slips[course.slips.length - 1] : null;
  const status = slip ? 'offTrack' : statusOf(night, hearing);
  const {awaited, next} = slip
    ? {awaited: null, next: slip.due}
    : dueIn(night, khatma);
  const inView = next ?? shown;
  const needsPrompt = slip || (hearing.silent && shown !== null);
  const passed = shown === null ? null : passedOver(coursesOf(night));
  return {
    status,
    page: inView === null ? before.page : pageOfWord(inView),
    rakah: rakahOf(night),
    current: course.detour?.held ? null : shown,
    next,
    awaited,
    prompt:
      needsPrompt && next !== null
        ? wordsFrom(next, Math.min(next + PROMPT_WORDS, WORD_COUNT) - 1)
        : [],
    shared: status === 'searching' && !night.risen ? hearing.shared : [],
    wentTo: slip?.wentTo ?? null,
    passedOver:
      passed && course.at && ayahOfWord(course.at.word) <= passed.to + NAMED_FOR
        ? passed
        : null,
  };
}

function statusOf({paused, shown}: Night, {lost}: Hearing): PrayerStatus {
  if (paused) {
    return 'paused';
  }
  return lost || shown === null || shown === FATIHA.last
    ? 'searching'
    : 'following';
}

function dueIn(
  night: Night,
  khatma: AyahId | null,
): Pick<PrayerView, 'awaited' | 'next'> {
  const {shown} = night;
  if (shown !== null && shown !== FATIHA.last) {
    return {awaited: null, next: shown + 1 < WORD_COUNT ? shown + 1 : null};
  }
  const hasBegun = shown !== null || night.closed.length > 0;
  const awaited =
    lastStop(coursesOf(night)) ??
    (hasBegun && khatma !== null ? pastFatiha(khatma) : khatma);
  return {awaited, next: awaited === null ? null : firstWordOfAyah(awaited)};
}
