import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnhurried} from '../../hooks/useWatched';
import {useFormat} from '../../i18n';
import type {LivePrayer} from '../../services/prayer';
import {ListeningBar} from '../Listening';
import {factsOf, headingOf} from './heading';
import {StatusChip} from './StatusChip';

export function UpperBar({live}: {live: LivePrayer}): ReactElement {
  const {t} = useTranslation('prayer');
  const format = useFormat();
  const facts = useUnhurried(live.view, factsOf);
  return (
    <ListeningBar
      {...headingOf(facts, t, format)}
      trailing={<StatusChip status={facts.status} />}
    />
  );
}
