import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  FailedState,
  HeroScreen,
  LoadingState,
  Section,
} from '../components/common';
import {DeletableRow} from '../components/Record/DeletableRow';
import {DeleteDialog} from '../components/Record/DeleteDialog';
import {FilterBar, type Filter} from '../components/Record/FilterBar';
import {MistakesCard} from '../components/Record/MistakesCard';
import {NoSessions} from '../components/Record/NoSessions';
import {StorageBanner} from '../components/Record/StorageBanner';
import {useServices} from '../contexts';
import {useToday} from '../hooks/useToday';
import {useFormat} from '../i18n';
import type {Entry} from '../model/records/entry';

const dayOf = (entry?: Entry) =>
  entry && new Date(entry.startedAt).toDateString();

export function RecordScreen(): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const format = useFormat();
  const today = useToday();
  const {records} = useServices();
  const {entries, status} = useStore(records.store);
  const [filter, setFilter] = useState<Filter>('all');
  const [editing, setEditing] = useState(false);
  const [doomed, setDoomed] = useState<Entry | null>(null);
  const shown = useMemo(
    () =>
      filter === 'all' ? entries : entries.filter(({kind}) => kind === filter),
    [entries, filter],
  );
  const any = entries.length > 0;
  if (!any && (editing || filter !== 'all')) {
    setEditing(false);
    setFilter('all');
  }

  function drawEntry(entry: Entry, index: number): ReactElement {
    const row = (
      <DeletableRow entry={entry} editing={editing} onDelete={setDoomed} />
    );
    return dayOf(entry) === dayOf(shown[index - 1]) ? (
      row
    ) : (
      <Section title={format.day(entry.startedAt, today)}>{row}</Section>
    );
  }

  return (
    <HeroScreen
      title={t('common:tabs.Record')}
      subtitle={t('subtitle')}
      lead={any && <MistakesCard entries={entries} />}
      list={{items: shown, keyOf: entry => entry.id, render: drawEntry}}>
      <StorageBanner />
      {any && (
        <FilterBar
          filter={filter}
          onFilter={setFilter}
          editing={editing}
          onEditing={setEditing}
        />
      )}
      {status === 'failed' && (
        <FailedState
          title={t('failed')}
          message={t('failedHelp')}
          action={{label: t('common:tryAgain'), onPress: () => records.load()}}
        />
      )}
      {status === 'loading' && shown.length === 0 && <LoadingState />}
      {status === 'ready' && shown.length === 0 && (
        <NoSessions filter={filter} />
      )}
      {doomed && (
        <DeleteDialog entry={doomed} onClose={() => setDoomed(null)} />
      )}
    </HeroScreen>
  );
}
