import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {version} from '../../package.json';
import Mark from '../assets/mark.svg';
import {
  AppText,
  LeadCard,
  Row,
  ScrollScreen,
  Section,
} from '../components/common';
import {Paragraphs} from '../components/Settings/Paragraphs';
import type {StackScreenProps} from '../navigation/routes';
import {spacing} from '../theme';

const LICENCE = 'CC BY-NC-SA 4.0';

const SOURCES = {
  text: ['react-quran', 'quran-meta', 'quran-validator'],
  meanings: ['QuranEnc'],
  voices: [
    'quranstatic',
    'Quran Recitation Dataset',
    'Arabic Speech Commands Dataset',
    'Al-Arabiyya Bayna Yadayk',
    'Muallimi Soniy',
    'Antura and the Letters (CC BY 4.0)',
    'BAVED',
    'ESC-50',
    'OpenAI Whisper',
  ],
  type: [
    'Sora (OFL)',
    'Readex Pro (OFL)',
    'Material Design Icons (Apache 2.0)',
    'Pictogrammers',
  ],
  software: ['React Native', 'ONNX Runtime'],
};
const CREDITS = Object.keys(SOURCES) as (keyof typeof SOURCES)[];

export function AboutScreen({
  navigation,
}: StackScreenProps<'About'>): ReactElement {
  const {t} = useTranslation(['about', 'common']);
  return (
    <ScrollScreen title={t('title')}>
      <LeadCard style={styles.lead}>
        <Mark width={80} height={80} />
        <AppText variant="title" ink="deep">
          {t('common:appName')}
        </AppText>
        <AppText variant="small" ink="soft" centred>
          {t('summary')}
        </AppText>
        <AppText variant="caption" ink="muted">
          {t('version', {version})}
        </AppText>
      </LeadCard>
      <Row
        icon="shield-check-outline"
        title={t('privacy.title')}
        detail={t('privacy.summary')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Section title={t('licence.title')}>
        <Paragraphs parts={[{title: LICENCE, body: t('licence.body')}]} />
      </Section>
      <Section title={t('credits.title')}>
        <Paragraphs
          parts={CREDITS.map(part => ({
            ...t(`credits.parts.${part}`, {returnObjects: true}),
            names: SOURCES[part],
          }))}
        />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  lead: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl},
});
