import {usePreventRemove} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LoadingState, Screen} from '../components/common';
import {useSize} from '../components/MushafPage/useSize';
import {LivePage} from '../components/Prayer/LivePage';
import {LowerBar} from '../components/Prayer/LowerBar';
import {lowerBarRoom} from '../components/Prayer/lowerBarRoom';
import {UpperBar} from '../components/Prayer/UpperBar';
import {useServices} from '../contexts';
import {useLiveSession} from '../hooks/useLiveSession';
import {useIsDeaf} from '../hooks/useTroubles';
import type {StackScreenProps} from '../navigation/routes';

export function ListeningScreen({
  navigation,
}: StackScreenProps<'Listening'>): ReactElement {
  const live = useLiveSession(useServices().prayer);
  const [size, onLayout] = useSize();
  const stopping = useRef(false);
  const deaf = useIsDeaf();
  const room = size && lowerBarRoom(size);
  const guarded = live !== null && (live.hasListened || !deaf);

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
            {room && (
              <>
                <LivePage live={live} room={room} />
                <LowerBar
                  live={live}
                  room={room}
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
