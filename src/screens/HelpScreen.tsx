import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUS_LOOKS} from '../components/Certificate/statusLooks';
import {Disclaimer, Row, ScrollScreen, Section} from '../components/common';
import {Guide} from '../components/Prayer/Guide';
import {PRAYER_LOOKS} from '../components/Prayer/statusLooks';

const STATUSES = ['searching', 'following', 'paused', 'offTrack'] as const;
const COLOURS = ['green', 'red', 'amber', 'grey'] as const;

export function HelpScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'prayer']);
  return (
    <ScrollScreen title={t('help.title')}>
      <Guide title={t('help.following')} />
      <Section title={t('help.statusesTitle')}>
        {STATUSES.map(status => (
          <Row
            key={status}
            {...PRAYER_LOOKS[status]}
            title={t(`prayer:status.${status}`)}
            detail={t(`help.statuses.${status}`)}
          />
        ))}
      </Section>
      <Section title={t('help.coloursTitle')}>
        {COLOURS.map(colour => (
          <Row
            key={colour}
            {...STATUS_LOOKS[colour]}
            title={t(`help.colours.${colour}.title`)}
            detail={t(`help.colours.${colour}.detail`)}
          />
        ))}
      </Section>
      <Disclaimer />
    </ScrollScreen>
  );
}
