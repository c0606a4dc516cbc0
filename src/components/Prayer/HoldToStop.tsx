import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GestureResponderEvent} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {radii, spacing, themedStyles} from '../../theme';
import {AppText, Icon, Tappable} from '../common';

const HOLD_MS = 800;
const REMINDER_MS = 2500;

export const STOP_SIZE = 48;

/** The fill is the only sign of how long is left, so it runs with reduced motion too. */
const FILLING = {
  duration: HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldToStopProps {
  /** Shrinks to its icon until it is touched, to leave the bar to the prompt. */
  small: boolean;
  onStop(): void;
}

/** A brush of the sleeve can't press this. A screen reader or a keyboard stops with one press. */
export function HoldToStop({small, onStop}: HoldToStopProps): ReactElement {
  const {t} = useTranslation('prayer');
  const styles = useStyles();
  const [touchedAt, setTouchedAt] = useState<number | null>(null);
  const held = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({width: `${held.get() * 100}%`}));

  useEffect(() => {
    const timer = setTimeout(() => setTouchedAt(null), REMINDER_MS);
    return () => clearTimeout(timer);
  }, [touchedAt]);

  function stopUnlessTouched({nativeEvent}: GestureResponderEvent): void {
    if (!nativeEvent.pageY) {
      onStop();
    }
  }

  return (
    <Tappable
      aria-label={t('live.stop')}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onStop}
      onAccessibilityTap={onStop}
      delayLongPress={HOLD_MS}
      onLongPress={onStop}
      onPress={stopUnlessTouched}
      onPressIn={() => {
        setTouchedAt(Date.now());
        held.set(withTiming(1, FILLING));
      }}
      onPressOut={() => held.set(withTiming(0, {duration: 150}))}
      style={styles.button}>
      <Animated.View style={[styles.fill, fill]} />
      {(!small || touchedAt !== null) && (
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}>
          {t('live.stop')}
        </AppText>
      )}
      <Icon name="stop" />
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, washes, page}) => ({
  button: {
    minHeight: STOP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md - 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: page.paper,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    backgroundColor: washes.bad,
  },
  label: {paddingHorizontal: spacing.xs + 2},
}));
