import type {ReactElement} from 'react';
import {useUrgent} from '../../hooks/useWatched';
import type {LivePrayer} from '../../services/prayer';
import {ListeningPage} from '../Listening';
import type {LowerBarRoom} from './lowerBarRoom';
import {Waiting} from './Waiting';

/** Every rak'ah goes back to al-Fatiha. */
const UPCOMING = [1];

interface LivePageProps {
  live: LivePrayer;
  room: LowerBarRoom;
}

export function LivePage({live, room}: LivePageProps): ReactElement {
  const {page, current, next, awaited, shared, prompt} = useUrgent(
    live.view,
    view => view,
  );
  return page === null ? (
    <Waiting shared={shared} />
  ) : (
    <ListeningPage
      page={page}
      marks={live.marks}
      current={current}
      markedAyah={awaited}
      focus={next}
      covered={prompt.length > 0 ? room.promptHeight - room.height : 0}
      upcoming={UPCOMING}
    />
  );
}
