import {
  memo,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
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
  linesPerFrame?: number;
}

/** How far down the view the focused line stands: what is to come matters more than what has passed. */
const FOCUS_HEIGHT = 0.45;

/** A whole page. In a landscape room it fills the width and scrolls; in any other it fits. */
export const MushafPage = memo(function WholePage({
  page,
  width,
  height,
  inView,
  focus = null,
  ...drawing
}: MushafPageProps): ReactElement {
  const scrolls = isLandscape({width, height});
  const geometry = useMemo(
    () =>
      scrolls
        ? fillWidth(layOutPage(page), width)
        : fitPage(page, {width, height}),
    [scrolls, page, width, height],
  );
  const content = (
    <PageDrawing {...drawing} geometry={geometry} spoken={inView} />
  );
  const [line] = scrolls && focus !== null ? boxesOfWord(geometry, focus) : [];
  const offset =
    line &&
    Math.max(
      0,
      Math.min(
        line.top + line.height / 2 - FOCUS_HEIGHT * height,
        geometry.height - height,
      ),
    );

  return (
    <View
      aria-hidden={!inView}
      testID={`page:${page}`}
      style={[styles.centred, {width, height}]}>
      {scrolls ? (
        <Scroller offset={offset} inView={inView}>
          {content}
        </Scroller>
      ) : (
        content
      )}
    </View>
  );
});

interface ScrollerProps {
  offset: number | undefined;
  inView: boolean;
  children: ReactNode;
}

/** Opens at its offset, and glides to each later one. */
function Scroller({offset, inView, children}: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const placed = useRef(false);
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    if (offset !== undefined) {
      scroller.current?.scrollTo({
        y: offset,
        animated: placed.current && !reducedMotion,
      });
    }
    placed.current = offset !== undefined;
  }, [offset, reducedMotion]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={inView ? 0 : -1}
      // A view that had no size yet, being new or covered, couldn't scroll when it was told to.
      onContentSizeChange={() =>
        offset !== undefined &&
        scroller.current?.scrollTo({y: offset, animated: false})
      }
      contentContainerStyle={styles.scrolled}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: {justifyContent: 'center'},
  scrolled: {flexGrow: 1, justifyContent: 'center'},
});
