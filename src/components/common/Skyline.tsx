import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useDirection} from '../../i18n';
import type {Sky} from '../../theme';
import {Column} from './Column';
import {Mosque} from './Mosque';

const FAR_DUNE = 'M0 14C50 0 95 2 150 16s95 10 140-2c40-11 75-12 110-4v38H0z';
const NEAR_DUNE = 'M0 34c45-8 90-6 140 2s90 5 130-1c45-6 90-6 130 1v12H0z';
const DUNES_HEIGHT = 48;

/**
 * Steps of two unrelated fractions scatter the stars evenly, and alike on every launch.
 * They keep to the mosque's side: among Arabic letters, one would read as a dot or a zero.
 */
const STARS = Array.from({length: 20}, (_, n) => ({
  cx: `${((n * 0.7549 + 0.04 * Math.sin(n * n) + 1) % 1) * 38 + 62}%`,
  cy: `${((n * 0.5698) % 1) * 72 + 3}%`,
  r: 0.6 + (n % 3) * 0.25,
  opacity: 0.2 + (n % 5) * 0.1,
}));

interface SkylineProps {
  sky: Sky;
  mosqueWidth: number;
  /** The height of the plain ground under the dunes. */
  ground?: number;
  /** Room kept between the mosque and the column's end. */
  clearance?: number;
}

/** The drawn sky, dunes and mosque. It fills its parent, behind the parent's other children. */
export const Skyline = memo(function Drawing({
  sky,
  mosqueWidth,
  ground = 0,
  clearance = 0,
}: SkylineProps): ReactElement {
  const gradient = useId();
  const mirrored = useDirection() === 'rtl';
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.picture,
        {paddingBottom: ground, backgroundColor: sky.nearDune},
      ]}>
      <View style={styles.sky}>
        <Svg
          width="100%"
          height="100%"
          style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}>
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={sky.top} />
              <Stop offset="0.85" stopColor={sky.horizon} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
          {sky.night &&
            STARS.map(star => (
              <Circle key={star.cx} {...star} fill={sky.glow} />
            ))}
        </Svg>
        <Svg
          width="100%"
          height={DUNES_HEIGHT}
          viewBox={`0 0 400 ${DUNES_HEIGHT}`}
          preserveAspectRatio="none"
          style={styles.dunes}>
          <Path d={FAR_DUNE} fill={sky.farDune} />
          <Path d={NEAR_DUNE} fill={sky.nearDune} />
        </Svg>
        <Column style={[styles.mosque, {paddingEnd: clearance}]}>
          <View style={mirrored && styles.mirrored}>
            <Mosque sky={sky} width={mosqueWidth} />
          </View>
        </Column>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: {overflow: 'hidden', pointerEvents: 'none'},
  sky: {flex: 1, justifyContent: 'flex-end'},
  // One point lower than the sky, so that rounding leaves no seam above the ground.
  dunes: {position: 'absolute', bottom: -1},
  mosque: {alignItems: 'flex-end'},
  mirrored: {transform: [{scaleX: -1}]},
});
