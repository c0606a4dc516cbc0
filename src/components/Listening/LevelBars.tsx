import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {radii, useTheme, type Ink} from '../../theme';

/** Each bar's share of the height at full level. */
const SHAPE = [0.35, 0.7, 0.5, 1, 0.6, 0.85, 0.4];

const AT_REST = 0.25;

/** It moves in steps and isn't animated: two hours at 60 frames a second would drain the battery. */
const STEPS = 10;

export function LevelBars({
  height,
  ink,
}: {
  height: number;
  ink: Ink;
}): ReactElement {
  const level = useStore(
    useServices().listening.store,
    state => Math.round(state.level * STEPS) / STEPS,
  );
  const width = Math.round(height / 9);
  const backgroundColor = useTheme().colors[ink];
  return (
    <View aria-hidden style={[styles.bars, {height, gap: width * 0.8}]}>
      {SHAPE.map(share => (
        <View
          key={share}
          style={[
            styles.bar,
            {
              width,
              backgroundColor,
              height:
                width +
                (height - width) * share * (AT_REST + (1 - AT_REST) * level),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'center'},
  bar: {borderRadius: radii.pill},
});
