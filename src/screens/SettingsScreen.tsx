import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  AppText,
  Card,
  Disclaimer,
  Row,
  ScrollScreen,
  Section,
  Segmented,
  SwitchRow,
} from '../components/common';
import {UnsavedBanner} from '../components/Record/StorageBanner';
import {AudioSettings} from '../components/Settings/AudioSettings';
import {ThemeChoice} from '../components/Settings/ThemeChoice';
import {EngineSettings, SharingSettings} from '../components/Sharing';
import {useServices} from '../contexts';
import {LANGUAGE_NAMES, LANGUAGES, useLanguage} from '../i18n';
import type {StackScreenProps} from '../navigation/routes';
import {ORIENTATIONS} from '../stores/settings';

function Appearance(): ReactElement {
  const {t} = useTranslation('settings');
  const {settings} = useServices();
  const chosen = useStore(settings.store);
  return (
    <Section title={t('appearance')}>
      <Card>
        <AppText variant="label" ink="muted">
          {t('theme.title')}
        </AppText>
        <ThemeChoice
          value={chosen.theme}
          onChange={theme => settings.change({theme})}
        />
      </Card>
      <Card>
        <AppText variant="label" ink="muted">
          {t('language')}
        </AppText>
        <Segmented
          label={t('language')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
            language: value,
          }))}
          value={useLanguage()}
          onChange={language => settings.change({language})}
        />
        <AppText variant="label" ink="muted">
          {t('orientation.title')}
        </AppText>
        <Segmented
          label={t('orientation.title')}
          options={ORIENTATIONS.map(value => ({
            value,
            label: t(`orientation.${value}`),
          }))}
          value={chosen.orientation}
          onChange={orientation => settings.change({orientation})}
        />
      </Card>
      <SwitchRow
        icon="translate"
        title={t('translation.title')}
        detail={t('translation.detail')}
        value={chosen.translation}
        onChange={translation => settings.change({translation})}
      />
    </Section>
  );
}

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation(['common', 'settings', 'about']);
  return (
    <ScrollScreen title={t('settings')}>
      <UnsavedBanner />
      <Appearance />
      <SharingSettings />
      <EngineSettings />
      <AudioSettings />
      <Section title={t('appName')}>
        <Row
          icon="help"
          title={t('settings:help.title')}
          detail={t('settings:help.detail')}
          onPress={() => navigation.navigate('Help')}
        />
        <Row
          icon="information-variant"
          title={t('about:title')}
          detail={t('settings:aboutDetail')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <Disclaimer />
    </ScrollScreen>
  );
}
