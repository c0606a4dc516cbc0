import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n';
import type {Entry} from '../../model/records/entry';

/** What a session is called, and how it went. */
export function useEntryWords(entry: Entry): {name: string; outcome: string} {
  const {t} = useTranslation(['record', 'prayer']);
  const format = useFormat();
  if (entry.kind === 'prayer') {
    const {passage, rakahs} = entry;
    return rakahs === 0
      ? {name: t('prayer:summary.empty'), outcome: ''}
      : {
          name: passage ? format.passage(passage) : format.surah(1),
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
