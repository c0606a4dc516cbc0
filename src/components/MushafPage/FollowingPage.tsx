import {
  memo,
  useDeferredValue,
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {isPage, type WordId} from '../../model/quran';
import {MushafPage} from './MushafPage';
import type {PageMarkings} from './PageDrawing';
import {useSize} from './useSize';

interface FollowingPageProps extends PageMarkings {
  page: number;
  /** The word whose line stays in view in landscape. */
  focus?: WordId | null;
  /** How much of its foot lies under something else. */
  covered?: number;
  /** Pages to draw ahead, besides the next. */
  upcoming?: readonly number[];
}

const TURN = {duration: 380, easing: Easing.inOut(Easing.cubic)};

/** A page that wasn't foreseen is whole in eight frames, before its turn has shown a fifth of it. */
const LINES_PER_FRAME = {inView: 2, ahead: 1};

interface Turn {
  from: number;
  to: number;
  count: number;
}

/** The latest turn, and the last one that is over. */
function useTurns(page: number): [Turn, Turn | null] {
  const [turn, setTurn] = useState({from: page, to: page, count: 0});
  const [settled, setSettled] = useState<Turn | null>(null);
  if (turn.to !== page) {
    setTurn({from: turn.to, to: page, count: turn.count + 1});
  }
  useEffect(() => {
    const timer = setTimeout(() => setSettled(turn), TURN.duration);
    return () => clearTimeout(timer);
  }, [turn]);
  return [turn, settled];
}

/** The page that a reciter is on. It turns by itself, to a page that was drawn before it was needed. */
export function FollowingPage({
  page: wanted,
  upcoming = [],
  marks,
  ...onPage
}: FollowingPageProps): ReactElement {
  const [size, onLayout] = useSize();
  // The task that heard the word has done enough, so the turn gets one of its own.
  const page = useDeferredValue(wanted);
  const [turn, settled] = useTurns(page);
  // One clock for all the leaves, so that no gap opens between two of them.
  const turned = useSharedValue(0);
  useEffect(() => {
    turned.set(withTiming(turn.count, TURN));
  }, [turned, turn.count]);
  // Pages out of view come and go only while nothing moves.
  const kept = settled
    ? [settled.from, settled.to, settled.to + 1, ...upcoming]
    : [];
  const drawn = [...new Set([turn.from, page, ...kept])]
    .filter(isPage)
    .sort((a, b) => a - b);

  return (
    <View onLayout={onLayout} style={styles.window}>
      {size &&
        drawn.map(number => (
          <Leaf
            key={number}
            {...size}
            {...(number === page && onPage)}
            turn={turn.count}
            turned={turned}
            from={Math.sign(turn.from - number)}
            to={Math.sign(page - number)}
            page={number}
            marks={marks}
            inView={number === page}
            linesPerFrame={
              LINES_PER_FRAME[number === page ? 'inView' : 'ahead']
            }
          />
        ))}
    </View>
  );
}

interface LeafProps extends ComponentProps<typeof MushafPage> {
  /** The latest turn's number, and how far the turns have come. */
  turn: number;
  turned: SharedValue<number>;
  /** Where it lay before the turn and where it lies after: 1 on the right, among the pages read, 0 in view, −1 on the left. */
  from: number;
  to: number;
}

const Leaf = memo(function TurningPage({
  turn,
  turned,
  from,
  to,
  ...page
}: LeafProps): ReactElement {
  const {width} = page;
  // One that only changes sides mustn't cross the screen to do so.
  const way = from === 0 || to === 0 ? from - to : 0;
  const place = useAnimatedStyle(() => ({
    transform: [
      {translateX: (to + way * Math.min(1, turn - turned.get())) * width},
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, place]}>
      <MushafPage {...page} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({window: {flex: 1, overflow: 'hidden'}});
