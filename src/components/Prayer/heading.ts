import type {TFunction} from 'i18next';
import type {Formats} from '../../i18n';
import type {PrayerView} from '../../model/prayer/events';
import {ayahOfWord, getAyah, type AyahId} from '../../model/quran';
import type {Ink} from '../../theme';

export interface Heading {
  title: string;
  line: string;
  ink: Ink;
}

/** "Al-Mulk 4–5", or "Al-Mulk 30 – Al-Qalam 1" across two surahs. */
export function nameAyahs(from: AyahId, to: AyahId, format: Formats): string {
  const [first, last] = [getAyah(from), getAyah(to)];
  return first.surah === last.surah
    ? format.passage({
        surah: first.surah,
        fromAyah: first.number,
        toAyah: last.number,
      })
    : `${format.ayah(from)} – ${format.ayah(to)}`;
}

/** The ayah that he is reciting, or else the one that he should be. */
function ayahInView({
  status,
  current,
  next,
  awaited,
}: PrayerView): AyahId | null {
  const word = status === 'following' ? (current ?? next) : (next ?? current);
  return awaited ?? (word === null ? null : ayahOfWord(word));
}

/** What the upper bar says: the ayah, and under it the one most pressing fact. */
export function headingOf(
  view: PrayerView,
  t: TFunction<'prayer'>,
  format: Formats,
): Heading {
  const {rakah, page, wentTo, passedOver, shared} = view;
  const ayah = ayahInView(view);
  if (ayah === null || page === null) {
    return {
      title: t('live.title'),
      line: t('live.rakah', {rakah}),
      ink: 'muted',
    };
  }
  const title = format.ayah(ayah);
  if (wentTo !== null) {
    const {surah, number} = getAyah(wentTo);
    const line =
      surah === getAyah(ayah).surah
        ? t('live.wentOn', {ayah: number})
        : t('live.wentTo', {ayah: format.ayah(wentTo)});
    return {title, line, ink: 'bad'};
  }
  if (shared.length > 0) {
    return {title, line: t('live.shared'), ink: 'warn'};
  }
  if (passedOver) {
    const passage = nameAyahs(passedOver.from, passedOver.to, format);
    return {title, line: t('live.passedOver', {passage}), ink: 'warn'};
  }
  return {
    title,
    line: t('live.place', {rakah, juz: getAyah(ayah).juz, page}),
    ink: 'muted',
  };
}
