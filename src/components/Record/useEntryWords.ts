import {useTranslation} from 'react-i18next';
import {useFormat, type Formats} from '../../i18n';
import {ayahId} from '../../model/quran';
import type {Entry, PrayerEntry} from '../../model/records/entry';
import {ayahAt} from '../../model/records/khatma';

function nameOf({passage, until}: PrayerEntry, format: Formats): string {
  if (!passage) {
    return format.surah(1);
  }
  return until
    ? format.span(ayahId(passage.surah, passage.fromAyah), ayahAt(until))
    : format.passage(passage);
}

/** What a session is called, and how it went. */
export function useEntryWords(entry: Entry): {name: string; outcome: string} {
  const {t} = useTranslation(['record', 'prayer']);
  const format = useFormat();
  if (entry.kind === 'prayer') {
    const {rakahs} = entry;
    return rakahs === 0
      ? {name: t('prayer:summary.empty'), outcome: ''}
      : {
          name: nameOf(entry, format),
          outcome: t('prayer:rakahs', {count: rakahs}),
        };
  }
  const name = format.passage(entry.passage);
  if (entry.checking || entry.score === null) {
    return {name, outcome: t(entry.checking ? 'checking' : 'noScore')};
  }
  const count = entry.mistakes.length;
  return {name, outcome: count > 0 ? t('mistakes', {count}) : t('noMistakes')};
}
