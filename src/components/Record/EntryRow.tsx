import type {ReactElement} from 'react';
import {useFormat} from '../../i18n';
import type {Entry} from '../../model/records/entry';
import {Chip, Row, type IconName, type RowProps} from '../common';
import {useEntryWords} from './useEntryWords';

/** A lower score marks a passage as one to come back to. */
const SOUND_SCORE = 90;

function iconAt(time: string): IconName {
  const hour = new Date(time).getHours();
  if (hour >= 4 && hour < 8) {
    return 'weather-sunset-up';
  }
  return hour >= 8 && hour < 17 ? 'white-balance-sunny' : 'weather-night';
}

interface EntryRowProps extends Partial<RowProps> {
  entry: Entry;
  /** Given by a list that has no headings of days, so that the row names its own. */
  today?: number;
}

export function EntryRow({
  entry,
  today,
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
        today !== undefined && format.day(startedAt, today),
        format.time(startedAt),
        outcome,
      )}
      trailing={
        trailing ??
        (score === null ? undefined : (
          <Chip
            tone={score >= SOUND_SCORE ? 'good' : 'warn'}
            label={format.percent(score)}
          />
        ))
      }
      {...row}
    />
  );
}
