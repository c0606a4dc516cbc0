import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useServices} from '../../contexts';
import {LANGUAGE_NAMES, useLanguage} from '../../i18n';
import {NIGHT_SKY, radii, spacing} from '../../theme';
import {AppText, Column, Icon, Skyline, Tappable} from '../common';

/** Only at this size does the name carry its sukun: smaller, the letter reads as a shin. */
const WORDMARK = 'مَسْمَع';

/** Nobody should have to consent in a language that they don't read. */
function OtherLanguage(): ReactElement {
  const {settings} = useServices();
  const language = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Tappable
      onPress={() => settings.change({language})}
      style={styles.language}>
      <Icon name="web" size={18} />
      <AppText variant="label" language={language}>
        {LANGUAGE_NAMES[language]}
      </AppText>
    </Tappable>
  );
}

export function Welcome({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {width, height} = useWindowDimensions();
  return (
    <View style={style}>
      <Skyline sky={NIGHT_SKY} mosqueWidth={Math.min(width, height) * 0.46} />
      <Column style={styles.words}>
        <OtherLanguage />
        <AppText
          variant="display"
          language="ar"
          allowFontScaling={false}
          style={styles.name}>
          {WORDMARK}
        </AppText>
        {language !== 'ar' && (
          <AppText variant="title" allowFontScaling={false}>
            {t('appName')}
          </AppText>
        )}
        <AppText
          variant="small"
          maxFontSizeMultiplier={1.2}
          style={styles.tagline}>
          {t('tagline')}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    alignItems: 'flex-start',
    gap: 0,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: 56,
  },
  language: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: NIGHT_SKY.glass,
  },
  name: {fontSize: 52, lineHeight: 92, color: NIGHT_SKY.glow},
  tagline: {color: NIGHT_SKY.softText},
});
