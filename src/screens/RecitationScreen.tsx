import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {LoadingState, Screen} from '../components/common';
import {ListeningPage} from '../components/Listening';
import {Controls} from '../components/Recite/Controls';
import {RecitationBar} from '../components/Recite/RecitationBar';
import {useServices} from '../contexts';
import {useLiveSession} from '../hooks/useLiveSession';
import {useUrgent} from '../hooks/useWatched';
import type {RecitationSession} from '../model/memorisation/session';
import {pageOfWord} from '../model/quran';
import type {StackScreenProps} from '../navigation/routes';
import type {RecitationRun} from '../services/recitation';

type Props = StackScreenProps<'Recitation'>;

/** Long enough to see the last word take its colour. */
const LAST_LOOK_MS = 900;

export function RecitationScreen(props: Props): ReactElement {
  const run = useLiveSession(useServices().recitation);
  return (
    <Screen page>
      {run ? <Reciting {...props} run={run} /> : <LoadingState />}
    </Screen>
  );
}

function Reciting({
  navigation,
  run,
}: Props & {run: RecitationRun}): ReactElement {
  const ended = useStore(run.view, view => view.ended);
  const leaving = useRef(false);

  const leave = useCallback(
    async (stopping: Promise<RecitationSession | null>) => {
      if (leaving.current) {
        return;
      }
      leaving.current = true;
      const session = await stopping;
      if (session) {
        navigation.replace('Certificate', {id: session.id});
      } else {
        navigation.pop();
      }
    },
    [navigation],
  );

  // Going back loses nothing: what was recited gets its certificate.
  usePreventRemove(true, ({data: {action}}) =>
    action.type === 'GO_BACK' ? leave(run.stop()) : navigation.dispatch(action),
  );

  useEffect(() => {
    if (ended) {
      const timer = setTimeout(() => leave(run.end()), LAST_LOOK_MS);
      return () => clearTimeout(timer);
    }
  }, [ended, leave, run]);

  return (
    <>
      <RecitationBar run={run} />
      <HiddenPage run={run} />
      <Controls run={run} onEnd={() => leave(run.end())} />
    </>
  );
}

function HiddenPage({run}: {run: RecitationRun}): ReactElement {
  const {focus, waiting, ended} = useUrgent(run.view, view => view);
  return (
    <ListeningPage
      page={pageOfWord(focus)}
      marks={run.marks}
      current={ended || waiting ? null : focus}
      focus={focus}
    />
  );
}
