import {usePreventRemove} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {LoadingState, Screen} from '../components/common';
import {useSize} from '../components/MushafPage/useSize';
import {LivePage} from '../components/Prayer/LivePage';
import {LowerBar} from '../components/Prayer/LowerBar';
import {lowerBarRoom} from '../components/Prayer/lowerBarRoom';
import {UpperBar} from '../components/Prayer/UpperBar';
import {useServices} from '../contexts';
import {useLiveSession} from '../hooks/useLiveSession';
import type {StackScreenProps} from '../navigation/routes';

export function ListeningScreen({
  navigation,
}: StackScreenProps<'Listening'>): ReactElement {
  const live = useLiveSession(useServices().prayer);
  const [size, onLayout] = useSize();
  const stopping = useRef(false);
  const troubled = useStore(
    useServices().listening.store,
    state => state.problem !== null,
  );
  const guarded = live !== null && (live.hasListened || !troubled);

  // Android's Back is as easily brushed as any button.
  usePreventRemove(guarded, ({data: {action}}) => {
    if (stopping.current || action.type !== 'GO_BACK') {
      navigation.dispatch(action);
    }
  });

  async function stop(): Promise<void> {
    if (stopping.current) {
      return;
    }
    stopping.current = true;
    const session = await live?.stop();
    if (session) {
      navigation.replace('PrayerSummary', {id: session.id});
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen page>
      {live ? (
        <>
          <UpperBar live={live} />
          <View onLayout={onLayout} style={styles.body}>
            {size && (
              <>
                <LivePage live={live} />
                <LowerBar
                  live={live}
                  room={lowerBarRoom(size)}
                  guarded={guarded}
                  onStop={stop}
                />
              </>
            )}
          </View>
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({body: {flex: 1}});
