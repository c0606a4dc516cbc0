import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useFormat} from '../../i18n';
import type {LivePrayer} from '../../services/prayer';
import {ListeningBar} from '../Listening';
import {headingOf} from './heading';
import {StatusChip} from './StatusChip';

export function UpperBar({live}: {live: LivePrayer}): ReactElement {
  const {t} = useTranslation('prayer');
  const format = useFormat();
  const status = useStore(live.view, view => view.status);
  const heading = useStore(
    live.view,
    useShallow(view => headingOf(view, t, format)),
  );
  return (
    <ListeningBar {...heading} trailing={<StatusChip status={status} />} />
  );
}
