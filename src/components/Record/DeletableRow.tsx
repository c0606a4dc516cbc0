import {useNavigation} from '@react-navigation/native';
import {memo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useDirection} from '../../i18n';
import type {Entry} from '../../model/records/entry';
import {spacing} from '../../theme';
import {Button, Direction, IconButton} from '../common';
import {EntryRow} from './EntryRow';
import {useEntryWords} from './useEntryWords';

interface DeletableRowProps {
  entry: Entry;
  /** Shows a Delete button on the row, for whoever can't swipe. */
  editing: boolean;
  onDelete(entry: Entry): void;
}

/** A session's row: a tap opens it, and a swipe uncovers Delete. */
export const DeletableRow = memo(function Deletable({
  entry,
  editing,
  onDelete,
}: DeletableRowProps): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const navigation = useNavigation();
  const side =
    useDirection() === 'rtl' ? 'renderLeftActions' : 'renderRightActions';
  const label = t('deletion.label', {name: useEntryWords(entry).name});
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);

  function ask(): void {
    swipeable.current?.close();
    onDelete(entry);
  }

  function open(): void {
    // Lifting the finger at a swipe's end is a press too.
    if (!swiped) {
      navigation.navigate(
        entry.kind === 'prayer' ? 'PrayerSummary' : 'Certificate',
        {id: entry.id},
      );
    }
  }

  const drawAction = () => (
    <Direction style={styles.action}>
      {swiped && (
        <Button
          compact
          kind="danger"
          icon="trash-can-outline"
          label={t('common:delete')}
          onPress={ask}
          style={styles.delete}
        />
      )}
    </Direction>
  );

  if (editing) {
    return (
      <EntryRow
        entry={entry}
        trailing={
          <IconButton
            icon="trash-can-outline"
            ink="bad"
            label={label}
            onPress={ask}
          />
        }
      />
    );
  }
  return (
    <Direction direction="ltr">
      <Swipeable
        ref={swipeable}
        {...{[side]: drawAction}}
        overshootFriction={8}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
        containerStyle={styles.swipeable}>
        <Direction>
          <EntryRow
            entry={entry}
            onPress={open}
            accessibilityActions={[{name: 'delete', label}]}
            onAccessibilityAction={ask}
          />
        </Direction>
      </Swipeable>
    </Direction>
  );
});

const styles = StyleSheet.create({
  swipeable: {overflow: 'visible'},
  action: {width: 132, paddingStart: spacing.sm},
  delete: {flex: 1, paddingHorizontal: spacing.sm},
});
