import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Checkbox({
  label,
  value,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.checkbox}>
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        ink={value ? 'good' : 'soft'}
        size={28}
      />
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  checkbox: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
