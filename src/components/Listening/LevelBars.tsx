import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts';
import {useUrgent} from '../../hooks/useWatched';
import {radii, useTheme, type Ink} from '../../theme';

/** Each bar's share of the height at full level. */
const SHAPE = [0.35, 0.7, 0.5, 1, 0.6, 0.85, 0.4];

const AT_REST = 0.5;

/** It moves in steps and isn't animated: two hours at 60 frames a second would drain the battery. */
const STEPS = 10;

export function LevelBars({
  height,
  ink,
}: {
  height: number;
  ink: Ink;
}): ReactElement {
  const width = Math.round(height / 9);
  const backgroundColor = useTheme().colors[ink];
  return (
    <Swell>
      <View style={[styles.bars, {gap: width * 0.8}]}>
        {SHAPE.map(share => (
          <View
            key={share}
            style={[
              styles.bar,
              {width, backgroundColor, height: height * share},
            ]}
          />
        ))}
      </View>
    </Swell>
  );
}

/** Stretches with the sound's level, which costs no layout. */
function Swell({children}: {children: ReactNode}): ReactElement {
  const level = useUrgent(
    useServices().listening.store,
    state => Math.round(state.level * STEPS) / STEPS,
  );
  const scaleY = AT_REST + (1 - AT_REST) * level;
  return (
    <View aria-hidden style={{transform: [{scaleY}]}}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'center'},
  bar: {borderRadius: radii.pill},
});
