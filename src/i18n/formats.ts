import type {TFunction} from 'i18next';
import type {Passage} from '../model/memorisation/range';
import {getAyah, getSurah, type AyahId} from '../model/quran';
import {inDigitsOf, type Language} from './languages';

type Time = Date | number | string;

/** How the app names things, in one language. The examples are the English ones. */
export interface Formats {
  number(value: number): string;
  /** 93 → "93%" */
  percent(value: number): string;
  /** "160 MB" */
  megabytes(bytes: number): string;
  /** "Al-Mulk" */
  surah(number: number): string;
  /** "Al-Mulk 3" */
  ayah(id: AyahId): string;
  /** "Al-Mulk 1–30" */
  passage(passage: Passage): string;
  /** "Al-Mulk 4–5", or "Al-Mulk 30 – Al-Qalam 1" across surahs. */
  span(from: AyahId, to: AyahId): string;
  /** Ayahs as a sentence's object. Arabic spells it out: "the ayahs 4–6 of al-Mulk". */
  cite(from: AyahId, to?: AyahId): string;
  /** "Juz 29 · page 562" */
  place(id: AyahId): string;
  /** "Today", "Yesterday", "Tuesday", "March 3", "March 3, 2025" */
  day(time: Time, now?: Time): string;
  /** "8:15 PM" */
  time(time: Time): string;
  /** "40 seconds", "26 minutes", "1 hour 5 minutes" */
  duration(seconds: number): string;
  /** "8 rak'ahs · An-Nisa 1–23". Empty parts are left out. */
  facts(...parts: (string | false | null | undefined)[]): string;
}

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Counts by the calendar, so that a change of the clocks doesn't shorten a day. */
function dayNumber(date: Date): number {
  return (
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) /
    DAY_MILLISECONDS
  );
}

export function createFormats(t: TFunction, language: Language): Formats {
  function dateFormat(options: Intl.DateTimeFormatOptions) {
    // A format is slow to make, but keeps the time zone that it was made in.
    const byOffset: Record<number, Intl.DateTimeFormat> = {};
    return (time: Time) => {
      const format = (byOffset[new Date().getTimezoneOffset()] ??=
        new Intl.DateTimeFormat(language, options));
      return inDigitsOf(language, format.format(new Date(time)));
    };
  }
  const weekday = dateFormat({weekday: 'long'});
  const dayOfYear = dateFormat({day: 'numeric', month: 'long'});
  const fullDate = dateFormat({day: 'numeric', month: 'long', year: 'numeric'});

  function surah(number: number): string {
    const {nameAr, nameEn} = getSurah(number);
    return language === 'ar' ? nameAr : nameEn.replace(/'/g, '’');
  }

  function ayah(id: AyahId): string {
    const place = getAyah(id);
    return t('format.ayah', {surah: surah(place.surah), ayah: place.number});
  }

  function passage({surah: number, fromAyah, toAyah}: Passage): string {
    return fromAyah === toAyah
      ? t('format.ayah', {surah: surah(number), ayah: fromAyah})
      : t('format.passage', {surah: surah(number), fromAyah, toAyah});
  }

  function span(from: AyahId, to: AyahId): string {
    const [first, last] = [getAyah(from), getAyah(to)];
    return first.surah === last.surah
      ? passage({
          surah: first.surah,
          fromAyah: first.number,
          toAyah: last.number,
        })
      : `${ayah(from)} – ${ayah(to)}`;
  }

  function cite(from: AyahId, to = from): string {
    const [first, last] = [getAyah(from), getAyah(to)];
    return first.surah === last.surah
      ? t('format.cited', {
          count: to - from + 1,
          surah: surah(first.surah),
          from: first.number,
          to: last.number,
        })
      : span(from, to);
  }

  function day(time: Time, now: Time = Date.now()): string {
    const [then, today] = [new Date(time), new Date(now)];
    const daysAgo = dayNumber(today) - dayNumber(then);
    if (daysAgo === 0 || daysAgo === 1) {
      return t(daysAgo === 0 ? 'today' : 'yesterday');
    }
    if (daysAgo > 1 && daysAgo < 7) {
      return weekday(then);
    }
    return then.getFullYear() === today.getFullYear()
      ? dayOfYear(then)
      : fullDate(then);
  }

  function duration(seconds: number): string {
    if (Math.round(seconds) < 60) {
      return t('seconds', {count: Math.round(seconds)});
    }
    const allMinutes = Math.round(seconds / 60);
    const hours = t('hours', {count: Math.floor(allMinutes / 60)});
    const minutes = t('minutes', {count: allMinutes % 60});
    if (allMinutes < 60) {
      return minutes;
    }
    return allMinutes % 60 === 0
      ? hours
      : t('format.hoursAndMinutes', {hours, minutes});
  }

  return {
    surah,
    ayah,
    passage,
    span,
    cite,
    day,
    duration,
    time: dateFormat({hour: 'numeric', minute: '2-digit'}),
    number: value => inDigitsOf(language, value),
    percent: value => t('format.percent', {value}),
    megabytes: bytes => t('format.megabytes', {value: Math.round(bytes / 1e6)}),
    place(id) {
      const {juz, page} = getAyah(id);
      return t('format.place', {juz, page});
    },
    facts: (...parts) => parts.filter(Boolean).join(t('format.separator')),
  };
}
