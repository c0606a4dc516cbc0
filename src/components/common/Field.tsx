import {useState, type ReactElement, type ReactNode} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useDirection, useLanguage} from '../../i18n';
import {
  radii,
  themedStyles,
  typography,
  useTheme,
  type TextVariant,
} from '../../theme';

interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  variant?: TextVariant;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** An input in the app's type and colours, in a frame that shows focus and error. */
export function Field({
  variant = 'body',
  invalid,
  leading,
  trailing,
  style,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const {colors, dark} = useTheme();
  const direction = useDirection();
  const [focused, setFocused] = useState(false);
  // A line height would push an input's text off centre on iOS.
  const {fontFamily, fontSize} = typography[useLanguage()][variant];
  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}>
      {leading}
      <TextInput
        autoCorrect={false}
        autoCapitalize="none"
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.good}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, styles[direction], {fontFamily, fontSize}, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.good, boxShadow: `0 0 0 1px ${colors.good}`},
  invalid: {borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}`},
  input: {
    flex: 1,
    width: 0,
    minHeight: 48,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  ltr: {textAlign: 'left'},
  rtl: {textAlign: 'right'},
}));
