import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts';
import {NIGHT_SKY, spacing} from '../../theme';
import {
  AppText,
  Button,
  Checkbox,
  Column,
  Icon,
  Tappable,
  useIsShort,
} from '../common';

const POINTS = [
  ['onPhone', 'cellphone-check'],
  ['sent', 'cloud-upload-outline'],
  ['voices', 'account-group-outline'],
  ['control', 'shield-check-outline'],
] as const;

export function ConsentForm(): ReactElement {
  const {t} = useTranslation(['settings', 'about']);
  const {consent} = useServices();
  const navigation = useNavigation();
  const short = useIsShort();
  const [childAgreed, setChildAgreed] = useState(false);
  return (
    <Column style={[styles.form, short && styles.shortForm]}>
      <AppText role="heading" variant="heading">
        {t('consent.title')}
      </AppText>
      {POINTS.map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <Icon name={icon} size={20} color={NIGHT_SKY.glow} />
          <AppText variant="small" style={styles.words}>
            {t(`consent.${point}`)}
          </AppText>
        </View>
      ))}
      <Checkbox
        label={t('consent.parent')}
        value={childAgreed}
        onChange={setChildAgreed}
      />
      <View style={styles.answers}>
        <Button
          compact={short}
          label={t('consent.agree')}
          onPress={() => consent.decide({agreed: true, childAgreed})}
          style={styles.answer}
        />
        <Button
          compact={short}
          label={t('consent.decline')}
          onPress={() => consent.decide({agreed: false, childAgreed: false})}
          style={[styles.answer, styles.decline]}
        />
      </View>
      <Tappable
        onPress={() => navigation.navigate('Privacy')}
        style={styles.policy}>
        <AppText variant="label" ink="good">
          {t('about:privacy.title')}
        </AppText>
      </Tappable>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
  shortForm: {gap: 6},
  point: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingStart: spacing.xs,
  },
  words: {flex: 1, color: NIGHT_SKY.softText},
  answers: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  answer: {flexGrow: 1, flexShrink: 1, minWidth: 190},
  decline: {backgroundColor: NIGHT_SKY.glass},
  policy: {
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: -6,
  },
});
