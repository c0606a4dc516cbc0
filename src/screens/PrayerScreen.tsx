import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText, Button, HeroScreen, Section} from '../components/common';
import {KhatmaCard} from '../components/Khatma/KhatmaCard';
import {Guide} from '../components/Prayer/Guide';
import {EntryRow} from '../components/Record/EntryRow';
import {StorageBanner} from '../components/Record/StorageBanner';
import {useServices} from '../contexts';
import {useToday} from '../hooks/useToday';
import {useFormat} from '../i18n';
import {latestPrayers} from '../model/records/entry';
import {resumesAt} from '../model/records/khatma';
import type {TabScreenProps} from '../navigation/routes';
import {lockedKhatma} from '../services/prayer/khatmas';
import {spacing} from '../theme';

const RECENT_PRAYERS = 3;

export function PrayerScreen({
  navigation,
}: TabScreenProps<'Prayer'>): ReactElement {
  const {t} = useTranslation(['prayer', 'common']);
  const format = useFormat();
  const today = useToday();
  const {khatmas, records} = useServices();
  const khatma = useStore(khatmas.store, lockedKhatma);
  const recent = latestPrayers(useStore(records.store).entries, RECENT_PRAYERS);

  return (
    <HeroScreen
      title={t('common:tabs.Prayer')}
      subtitle={t('subtitle')}
      lead={<KhatmaCard />}>
      <View style={styles.start}>
        <Button
          icon="microphone"
          label={t('start')}
          onPress={() => navigation.navigate('Listening')}
        />
        <AppText variant="small" ink="muted" centred>
          {khatma
            ? t(`opensAt.${khatma.kind}`, {
                ayah: format.cite(resumesAt(khatma)),
              })
            : t('opensAt.nowhere')}
        </AppText>
      </View>
      <StorageBanner />
      {recent.length > 0 ? (
        <Section title={t('recent')}>
          {recent.map(entry => (
            <EntryRow
              key={entry.id}
              today={today}
              entry={entry}
              onPress={() =>
                navigation.navigate('PrayerSummary', {id: entry.id})
              }
            />
          ))}
        </Section>
      ) : (
        <Guide title={t('guide.title')} />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({start: {gap: spacing.sm}});
