import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {clamp, useReducedMotion} from 'react-native-reanimated';
import type {WordId} from '../../model/quran';
import {layOutPage} from '../../model/quran/layout';
import {
  boxesOfWord,
  fillWidth,
  fitPage,
  isLandscape,
  type Size,
} from './geometry';
import {PageDrawing, type PageMarkings} from './PageDrawing';

interface MushafPageProps extends PageMarkings, Size {
  page: number;
  /** False while it waits beside the screen, where no screen reader should find it. */
  inView: boolean;
  /** The word whose line is kept in view when the page scrolls. */
  focus?: WordId | null;
  /** How much of its foot lies under something else, and can be scrolled out from there. */
  covered?: number;
  linesPerFrame?: number;
}

/** How far down the view the focused line stands: what is to come matters more than what has passed. */
const FOCUS_HEIGHT = 0.45;

/** A whole page. In a landscape room it fills the width and scrolls; in any other it fits. */
export const MushafPage = memo(function WholePage(
  props: MushafPageProps,
): ReactElement {
  const {page, width, height, inView} = props;
  // A page beside the screen doesn't hold up the one in view.
  const due = useDeferredValue(true, inView) || inView;
  return (
    <View aria-hidden={!inView} testID={`page:${page}`} style={{width, height}}>
      {due && <ScrollingPage {...props} />}
    </View>
  );
});

function ScrollingPage({
  page,
  width,
  height,
  inView,
  focus = null,
  covered = 0,
  ...drawing
}: MushafPageProps): ReactElement {
  const geometry = useMemo(
    () =>
      isLandscape({width, height})
        ? fillWidth(layOutPage(page), width)
        : fitPage(page, {width, height}),
    [page, width, height],
  );
  const travel = Math.max(0, geometry.height - height) + covered;
  const [word] =
    travel > 0 && focus !== null ? boxesOfWord(geometry, focus) : [];
  const offset =
    word &&
    clamp(
      word.top + word.height / 2 - FOCUS_HEIGHT * (height - covered),
      0,
      travel,
    );

  return (
    <ScrollView
      {...useOffset(offset)}
      scrollEnabled={travel > 0}
      tabIndex={inView && travel > 0 ? 0 : -1}
      contentContainerStyle={[
        styles.centred,
        {minHeight: height + covered, paddingBottom: covered},
      ]}>
      <PageDrawing {...drawing} geometry={geometry} spoken={inView} />
    </ScrollView>
  );
}

/** Makes a ScrollView open at an offset, and glide to each later one. */
function useOffset(y: number | undefined): {
  ref: RefObject<ScrollView | null>;
  onContentSizeChange(): void;
} {
  const ref = useRef<ScrollView>(null);
  const placed = useRef(false);
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    if (y !== undefined) {
      ref.current?.scrollTo({y, animated: placed.current && !reducedMotion});
    }
    placed.current = y !== undefined;
  }, [y, reducedMotion]);

  // Content that hadn't its size yet couldn't be scrolled when it was told to.
  return {
    ref,
    onContentSizeChange: () =>
      y !== undefined && ref.current?.scrollTo({y, animated: false}),
  };
}

const styles = StyleSheet.create({centred: {justifyContent: 'center'}});
