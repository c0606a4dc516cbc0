import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Size} from '../MushafPage/geometry';

interface PagerProps extends Size {
  index: number;
  count: number;
  onTurn(index: number): void;
  renderSlide(index: number): ReactNode;
}

const SETTLE = {duration: 260, easing: Easing.out(Easing.cubic)};

/** A flick counts for as far as it would travel in this many seconds. */
const FLICK_SECONDS = 0.25;

/** The share of the width that a drag must cover to turn the page. */
const TURNING_POINT = 0.3;

/** Slides that follow the finger, with the next one on the left in both languages. Only three are drawn. */
export function Pager({
  index,
  count,
  width,
  height,
  onTurn,
  renderSlide,
}: PagerProps): ReactElement {
  const position = useSharedValue(index);
  const target = useSharedValue(index);
  const grabbedAt = useSharedValue(index);

  useLayoutEffect(() => {
    const distance = Math.abs(index - target.get());
    if (distance > 0) {
      target.set(index);
      position.set(distance === 1 ? withTiming(index, SETTLE) : index);
    }
  }, [index, position, target]);

  const pan = usePanGesture({
    activeOffsetX: [-10, 10],
    failOffsetY: [-24, 24],
    onActivate: () => {
      'worklet';
      grabbedAt.set(position.get());
    },
    onUpdate: ({translationX}) => {
      'worklet';
      const [first, last] = [
        Math.max(0, target.get() - 1),
        Math.min(count - 1, target.get() + 1),
      ];
      position.set(clamp(grabbedAt.get() + translationX / width, first, last));
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const reach = canceled
        ? 0
        : (translationX + velocityX * FLICK_SECONDS) / width;
      // A flick against the drag puts the page back, and doesn't turn it the other way.
      const turns = Math.abs(reach) > TURNING_POINT && reach * translationX > 0;
      const next = clamp(
        target.get() + (turns ? Math.sign(reach) : 0),
        0,
        count - 1,
      );
      position.set(withTiming(next, SETTLE));
      if (next !== target.get()) {
        target.set(next);
        scheduleOnRN(onTurn, next);
      }
    },
  });

  const drawn = [index - 1, index, index + 1].filter(
    slide => slide >= 0 && slide < count,
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={[styles.window, {width, height}]}>
        {drawn.map(slide => (
          <Slide key={slide} index={slide} position={position} width={width}>
            {renderSlide(slide)}
          </Slide>
        ))}
      </View>
    </GestureDetector>
  );
}

interface SlideProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

function Slide({index, position, width, children}: SlideProps): ReactElement {
  const place = useAnimatedStyle(() => ({
    transform: [{translateX: (position.get() - index) * width}],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, place]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({window: {overflow: 'hidden'}});
