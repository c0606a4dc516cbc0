import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {useFormat} from '../../i18n';
import {ayahAt, hasMoved, type KhatmaUpdate} from '../../model/records/khatma';
import {spacing} from '../../theme';
import {Button, LeadCard, Note} from '../common';
import {KhatmaPlace} from './KhatmaPlace';

function captionOf(update: KhatmaUpdate, latest: boolean) {
  if (update.undone || !hasMoved(update)) {
    return 'stayedAt';
  }
  if (update.completed) {
    return 'beginsAgainAt';
  }
  return latest ? 'resumesAt' : 'reached';
}

/** What a prayer did to its khatma. It can be undone until something else moves the khatma. */
export function KhatmaUpdateCard({
  prayerId,
  update,
  children,
}: {
  prayerId: string;
  update: KhatmaUpdate;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation(['prayer', 'common']);
  const format = useFormat();
  const {khatmas, prayer} = useServices();
  const {kind, from, to, jumpedTo, completed, undone} = update;
  const latest = useStore(
    khatmas.store,
    both => both[kind].movedBy === prayerId,
  );
  return (
    <LeadCard>
      {jumpedTo && !undone && (
        <Note
          icon="debug-step-over"
          ink="warn"
          text={t('khatma.jumped', {
            began: format.ayah(ayahAt(jumpedTo)),
            expected: format.ayah(ayahAt(from)),
          })}
        />
      )}
      {completed && !undone && (
        <Note icon="check-decagram" ink="good" text={t('khatma.completed')} />
      )}
      <KhatmaPlace
        caption={t(`khatma.${captionOf(update, latest)}`)}
        ayah={ayahAt(undone ? from : to)}
        completed={completed && !undone}
        trailing={
          latest && (
            <Button
              compact
              kind="quiet"
              label={t(undone ? 'khatma.redo' : 'common:undo')}
              onPress={() => prayer.setKhatmaUndone(prayerId, !undone)}
              style={styles.undo}
            />
          )
        }
      />
      {children}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  undo: {marginHorizontal: -spacing.sm},
});
