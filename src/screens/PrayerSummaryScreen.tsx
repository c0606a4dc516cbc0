import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Disclaimer,
  EmptyState,
  HeroScreen,
  LeadCard,
  ScrollScreen,
  useIsShort,
} from '../components/common';
import {KhatmaUpdateCard} from '../components/Khatma/KhatmaUpdateCard';
import {PrayerFigures} from '../components/Prayer/PrayerFigures';
import {RakahList} from '../components/Prayer/RakahList';
import {UnsavedBanner} from '../components/Record/StorageBanner';
import {Unopened} from '../components/Record/Unopened';
import {useSession} from '../hooks/useSession';
import {useFormat} from '../i18n';
import {pageOfAyah, type AyahId} from '../model/quran';
import type {StackScreenProps} from '../navigation/routes';

export function PrayerSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'PrayerSummary'>): ReactElement {
  const {t} = useTranslation(['prayer', 'common']);
  const format = useFormat();
  const short = useIsShort();
  const session = useSession('prayer', route.params.id);
  if (!session) {
    return (
      <ScrollScreen title={t('summary.title')}>
        <Unopened session={session} />
      </ScrollScreen>
    );
  }

  function openPage(ayah: AyahId): void {
    navigation.popTo('Tabs', {
      screen: 'Mushaf',
      params: {page: pageOfAyah(ayah), ayah},
    });
  }

  const {id, startedAt, endedAt, rakahs, khatmaUpdate, recovered} = session;
  const heard = rakahs.length > 0;
  const figures = heard && <PrayerFigures rakahs={rakahs} />;
  const seconds =
    Math.max(0, Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
  const subtitle = [
    format.facts(format.day(startedAt), format.time(startedAt)),
    format.duration(seconds),
  ];
  return (
    <HeroScreen
      back
      title={t('summary.title')}
      subtitle={subtitle.join('\n')}
      time={startedAt}
      lead={
        khatmaUpdate ? (
          <KhatmaUpdateCard prayerId={id} update={khatmaUpdate}>
            {figures}
          </KhatmaUpdateCard>
        ) : (
          heard && <LeadCard>{figures}</LeadCard>
        )
      }
      footer={
        <Button
          compact={short}
          label={t('common:done')}
          onPress={() => navigation.goBack()}
        />
      }>
      <UnsavedBanner />
      {recovered && (
        <Banner
          tone="info"
          icon="backup-restore"
          message={t('summary.recovered')}
        />
      )}
      {heard ? (
        <RakahList rakahs={rakahs} onOpen={openPage} />
      ) : (
        <EmptyState
          icon="ear-hearing-off"
          tone="neutral"
          title={t('summary.empty')}
          message={t('summary.emptyHelp')}
        />
      )}
      {heard && <Disclaimer />}
    </HeroScreen>
  );
}
