import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n';
import type {NoScoreCause} from '../../model/memorisation/score';
import type {RecitationSession} from '../../model/memorisation/session';
import {ayahId} from '../../model/quran';
import {EmptyState, LeadCard, type IconName} from '../common';
import {CheckStatus} from './CheckStatus';

const ICONS: Record<NoScoreCause, IconName> = {
  nothingRecited: 'microphone-outline',
  otherPassage: 'sign-direction',
  unclear: 'ear-hearing-off',
};

export function NoScoreCard({
  session,
  cause,
}: {
  session: RecitationSession;
  cause: NoScoreCause;
}): ReactElement {
  const {t} = useTranslation('recite');
  const format = useFormat();
  const {elsewhere} = session;
  return (
    <LeadCard>
      <EmptyState
        icon={ICONS[cause]}
        tone="warn"
        title={t('noScore.title')}
        message={t(`noScore.${cause}`, {
          passage: format.passage(session),
          ayah:
            elsewhere && format.cite(ayahId(elsewhere.surah, elsewhere.ayah)),
        })}
      />
      {session.state === 'checking' && <CheckStatus session={session} />}
    </LeadCard>
  );
}
