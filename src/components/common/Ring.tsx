import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme, type TextVariant} from '../../theme';
import {AppText} from './AppText';

interface RingProps {
  /** From 0 to 1. */
  progress: number;
  /** What stands inside, such as "93%". */
  figure: string;
  /** What is measured, for a screen reader. */
  label: string;
  size?: number;
}

function variantFor(size: number): TextVariant {
  if (size >= 92) {
    return size >= 120 ? 'figure' : 'heading';
  }
  return size >= 72 ? 'strong' : 'caption';
}

export function Ring({
  progress,
  figure,
  label,
  size = 80,
}: RingProps): ReactElement {
  const {colors} = useTheme();
  const share = Math.min(1, Math.max(0, progress));
  const centre = size / 2;
  const strokeWidth = size / 10;
  const r = centre - strokeWidth / 2;
  const length = 2 * Math.PI * r;
  const circle = {
    cx: centre,
    cy: centre,
    r,
    strokeWidth,
    stroke: colors.ring,
    fill: 'none',
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      aria-valuetext={figure}
      style={[styles.ring, {width: size, height: size}]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} strokeOpacity={0.18} />
        {share > 0 && (
          <Circle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={[length * share, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <AppText
        variant={variantFor(size)}
        ink="deep"
        maxFontSizeMultiplier={1.2}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
