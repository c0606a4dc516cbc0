import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useLanguage} from '../../i18n';
import {useTheme, type TextVariant} from '../../theme';
import {AppText} from './AppText';

interface RingProps {
  /** From 0 to 1. */
  progress: number;
  /** What stands inside, such as "93%". */
  figure: string;
  /** What is measured, for a screen reader. */
  label: string;
  /** At the usual size of text. It grows as far as a larger figure needs. */
  size: number;
}

/** Arabic digits are drawn much smaller than Latin ones of the same size. */
function variantFor(size: number, inArabic: boolean): TextVariant {
  if (size >= 120) {
    return 'figure';
  }
  if (size >= 72) {
    return inArabic ? 'heading' : 'strong';
  }
  return inArabic ? 'label' : 'caption';
}

export function Ring({progress, figure, label, size}: RingProps): ReactElement {
  const {colors} = useTheme();
  const inArabic = useLanguage() === 'ar';
  const share = Math.min(1, Math.max(0, progress));
  const side = size * Math.max(1, 0.85 * useWindowDimensions().fontScale);
  const centre = side / 2;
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
      style={[styles.ring, {width: side, height: side}]}>
      <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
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
      <AppText variant={variantFor(size, inArabic)} ink="deep">
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
