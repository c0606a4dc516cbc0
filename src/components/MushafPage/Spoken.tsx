import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Tappable} from '../common/Tappable';

interface SpokenProps {
  label: string;
  place: ViewStyle;
  onActivate?: () => void;
}

/** A stop for a screen reader or a keyboard. It draws nothing, and touches pass through it. */
export function Spoken({label, place, onActivate}: SpokenProps): ReactElement {
  const style = [styles.spoken, place];
  return onActivate ? (
    <Tappable
      aria-label={label}
      onPress={onActivate}
      onAccessibilityTap={onActivate}
      style={style}
    />
  ) : (
    <View accessible role="group" aria-label={label} style={style} />
  );
}

const styles = StyleSheet.create({
  spoken: {position: 'absolute', pointerEvents: 'none'},
});
