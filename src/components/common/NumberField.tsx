import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useFormat} from '../../i18n';
import {parseDigits} from '../../model/search';
import {spacing} from '../../theme';
import {AppText} from './AppText';
import {Field} from './Field';
import {IconButton} from './IconButton';

interface NumberFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Gives what was typed, in range or not, and NaN for what is no number. The field shows the error. */
  onChange(value: number): void;
  style?: StyleProp<ViewStyle>;
}

/** A whole number, typed in either language's digits or stepped by one. */
export function NumberField({
  label,
  value,
  min,
  max,
  onChange,
  style,
}: NumberFieldProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState({text: '', value: NaN});
  const valid = value >= min && value <= max;

  function type(text: string): void {
    const number = parseDigits(text) ?? NaN;
    setTyped({text, value: number});
    onChange(number);
  }

  function step(by: number): void {
    onChange(Math.min(max, Math.max(min, value + by || min)));
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="small" ink="muted">
        {label}
      </AppText>
      <Field
        aria-label={label}
        variant="strong"
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        invalid={!valid}
        value={
          Object.is(typed.value, value) ? typed.text : format.number(value)
        }
        onChangeText={type}
        style={styles.input}
        leading={
          <IconButton
            icon="minus"
            ink="good"
            label={t('numberField.less', {label})}
            disabled={value <= min}
            onPress={() => step(-1)}
          />
        }
        trailing={
          <IconButton
            icon="plus"
            ink="good"
            label={t('numberField.more', {label})}
            disabled={value >= max}
            onPress={() => step(1)}
          />
        }
      />
      {!valid && (
        <AppText role="alert" variant="small" ink="bad">
          {t('numberField.outOfRange', {min, max})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {minWidth: 136, gap: spacing.xs},
  input: {textAlign: 'center'},
});
