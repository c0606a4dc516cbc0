import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, LeadCard, ScrollScreen} from '../components/common';
import {Paragraphs} from '../components/Settings/Paragraphs';
import {spacing} from '../theme';

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation('about');
  return (
    <ScrollScreen title={t('privacy.title')}>
      <LeadCard style={styles.lead}>
        <Icon name="shield-check" ink="good" size={48} />
        <AppText variant="heading" ink="deep" centred>
          {t('privacy.summary')}
        </AppText>
      </LeadCard>
      <Paragraphs
        parts={Object.values(t('privacy.parts', {returnObjects: true}))}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  lead: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl},
});
