import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {LivePrayer} from '../../services/prayer';
import {ListeningPage} from '../Listening';
import {Waiting} from './Waiting';

/** Every rak'ah goes back to al-Fatiha. */
const UPCOMING = [1];

export function LivePage({live}: {live: LivePrayer}): ReactElement {
  const {page, current, next, awaited, shared} = useStore(live.view);
  return page === null ? (
    <Waiting shared={shared} />
  ) : (
    <ListeningPage
      page={page}
      marks={live.marks}
      current={current}
      markedAyah={awaited}
      focus={next}
      upcoming={UPCOMING}
    />
  );
}
