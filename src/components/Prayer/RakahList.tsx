import {useDeferredValue, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Rakah} from '../../model/prayer/rakah';
import type {AyahId} from '../../model/quran';
import {spacing} from '../../theme';
import {RakahRow} from './RakahRow';

/** These fill the screen, and the rest follow when there is time. */
const FIRST_ROWS = 8;

interface RakahListProps {
  rakahs: Rakah[];
  onOpen(ayah: AyahId): void;
}

export function RakahList({rakahs, onOpen}: RakahListProps): ReactElement {
  const drawn = useDeferredValue(rakahs, rakahs.slice(0, FIRST_ROWS));
  return (
    <View role="list" style={styles.rakahs}>
      {drawn.map(rakah => (
        <View role="listitem" key={rakah.index}>
          <RakahRow rakah={rakah} onOpen={onOpen} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({rakahs: {gap: spacing.sm}});
