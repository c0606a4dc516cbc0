import type {ReactElement} from 'react';
import {useFormat} from '../../i18n';
import type {Entry} from '../../model/records/entry';
import {Chip, Row, type IconName, type RowProps} from '../common';
import {useEntryWords} from './useEntryWords';

function iconAt(time: string): IconName {
  const hour = new Date(time).getHours();
  if (hour >= 4 && hour < 8) {
    return 'weather-sunset-up';
  }
  return hour >= 8 && hour < 17 ? 'white-balance-sunny' : 'weather-night';
}

interface EntryRowProps extends Partial<RowProps> {
  entry: Entry;
  /** For a list that has no headings of days. */
  withDay?: boolean;
}

export function EntryRow({
  entry,
  withDay,
  trailing,
  ...row
}: EntryRowProps): ReactElement {
  const format = useFormat();
  const {name, outcome} = useEntryWords(entry);
  const {kind, startedAt} = entry;
  const score = kind === 'recitation' ? entry.score : null;
  return (
    <Row
      icon={kind === 'prayer' ? iconAt(startedAt) : 'microphone-outline'}
      tone={kind === 'prayer' ? 'good' : 'info'}
      title={name}
      detail={format.facts(
        withDay && format.day(startedAt),
        format.time(startedAt),
        outcome,
      )}
      trailing={
        trailing ??
        (score === null ? undefined : (
          <Chip tone="good" label={format.percent(score)} />
        ))
      }
      {...row}
    />
  );
}
