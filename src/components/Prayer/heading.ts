import type {TFunction} from 'i18next';
import type {Formats} from '../../i18n';
import type {PrayerView} from '../../model/prayer/events';
import {ayahOfWord, getAyah, pageOfWord, type AyahId} from '../../model/quran';
import type {Ink} from '../../theme';

/** What the upper bar is worded from. Unlike the view, it doesn't change with every word. */
interface Facts extends Pick<
  PrayerView,
  'status' | 'rakah' | 'page' | 'wentTo'
> {
  ayah: AyahId | null;
  finding: boolean;
  passedFrom: AyahId | undefined;
  passedTo: AyahId | undefined;
}

interface Heading {
  title: string;
  line: string;
  ink: Ink;
}

/** The ayah that he is reciting, or else the one that he should be. */
function ayahInView({
  status,
  page,
  current,
  next,
  awaited,
}: PrayerView): AyahId | null {
  const reciting =
    status === 'following' && current !== null && pageOfWord(current) === page;
  const word = reciting ? current : (next ?? current);
  return awaited ?? (word === null ? null : ayahOfWord(word));
}

export function factsOf(view: PrayerView): Facts {
  const {status, rakah, page, wentTo, shared, passedOver} = view;
  return {
    status,
    rakah,
    page,
    wentTo,
    ayah: ayahInView(view),
    finding: shared.length > 0,
    passedFrom: passedOver?.from,
    passedTo: passedOver?.to,
  };
}

/** What the upper bar says: the ayah, and under it the one most pressing fact. */
export function headingOf(
  {status, rakah, page, wentTo, ayah, finding, passedFrom, passedTo}: Facts,
  t: TFunction<'prayer'>,
  format: Formats,
): Heading {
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
  if (finding) {
    return {title, line: t('live.shared'), ink: 'warn'};
  }
  if (passedFrom !== undefined) {
    const passage = format.cite(passedFrom, passedTo);
    return {title, line: t('live.passedOver', {passage}), ink: 'warn'};
  }
  const {juz, sajda} = getAyah(ayah);
  if (sajda && status === 'following') {
    return {title, line: t('live.sajda'), ink: 'info'};
  }
  // Between two recitations the rak'ah isn't known: a takbir may be a sajda's, or lead to the last salam.
  const line =
    status === 'paused'
      ? format.place(ayah)
      : t('live.place', {rakah, juz, page});
  return {title, line, ink: 'muted'};
}
