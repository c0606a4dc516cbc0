import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormat, useLanguage} from '../../i18n';
import {radii, useTheme} from '../../theme';
import {AppText} from './AppText';

export const STAR_SIZE = 44;

interface NumberStarProps {
  value: number;
  /** For the lead card, where a pale one wouldn't show. */
  solid?: boolean;
}

/** The number of a surah, a juz or a rak'ah, in the mushaf's star of two squares. */
export function NumberStar({value, solid}: NumberStarProps): ReactElement {
  const format = useFormat();
  const {colors} = useTheme();
  const size = STAR_SIZE * Math.max(1, 0.75 * useWindowDimensions().fontScale);
  // Arabic digits are drawn much smaller than Latin ones of the same size.
  const variant = useLanguage() === 'ar' ? 'strong' : 'label';
  const fill = {backgroundColor: solid ? colors.primary : colors.card};
  return (
    <View style={[styles.star, {width: size, height: size}]}>
      <View style={[styles.square, fill]} />
      <View style={[styles.square, styles.turned, fill]} />
      <AppText
        variant={variant}
        style={{color: solid ? colors.onPrimary : colors.good}}>
        {format.number(value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  star: {alignItems: 'center', justifyContent: 'center'},
  square: {
    position: 'absolute',
    width: '80%',
    height: '80%',
    borderRadius: radii.xs,
  },
  turned: {transform: [{rotate: '45deg'}]},
});
