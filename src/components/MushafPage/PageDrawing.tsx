import {useDeferredValue, useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import type {AyahId, WordId} from '../../model/quran';
import {createMarks, type Marks} from '../../stores/marks';
import {UNMIRRORED, wordAt, type PageGeometry} from './geometry';
import {PageBorder} from './Ornament';
import {PageLine} from './PageLine';
import {SpokenPage} from './SpokenPage';
import {Washes} from './Washes';

/** What every view of the page can show on it. */
export interface PageMarkings {
  marks?: Marks;
  /** The word with a wash behind it. */
  current?: WordId | null;
  markedAyah?: AyahId | null;
  onPressWord?: (word: WordId) => void;
}

interface PageDrawingProps extends PageMarkings {
  geometry: PageGeometry;
  /** Spreads the drawing over frames, so that none of them is dropped. */
  linesPerFrame?: number;
  /** Whether a screen reader and the keyboard stop at its ayahs. */
  spoken?: boolean;
}

const NO_MARKS = createMarks();
const TAP_SLOP = 10;

/** Counts up to `total`, by `perFrame` on each frame. */
function useSteps(total: number, perFrame: number): number {
  const [done, setDone] = useState(0);
  if (done < total && perFrame >= total) {
    setDone(total);
  }
  useEffect(() => {
    if (done < total) {
      const frame = requestAnimationFrame(() =>
        setDone(steps => steps + perFrame),
      );
      return () => cancelAnimationFrame(frame);
    }
  }, [done, total, perFrame]);
  return done;
}

function TapTarget({
  geometry,
  onPressWord,
}: {
  geometry: PageGeometry;
  onPressWord(word: WordId): void;
}): ReactElement {
  const tap = useTapGesture({
    // Nothing moves, so the page's geometry needn't be copied to the animation thread.
    disableReanimated: true,
    maxDistance: TAP_SLOP,
    onActivate: ({x, y}) => {
      const word = wordAt(geometry, x, y);
      if (word !== null) {
        onPressWord(word);
      }
    },
  });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        collapsable={false}
        style={{width: geometry.width, height: geometry.height}}
      />
    </GestureDetector>
  );
}

export function PageDrawing({
  geometry,
  marks = NO_MARKS,
  current = null,
  markedAyah = null,
  onPressWord,
  linesPerFrame = Infinity,
  spoken = true,
}: PageDrawingProps): ReactElement {
  const {rows, width, height} = geometry;
  const steps = useSteps(rows.length, linesPerFrame);
  // Deferred, so that what nobody sees is made in slices, after the page has turned.
  const speaks = useDeferredValue(spoken && steps >= rows.length, false);
  return (
    <View style={[UNMIRRORED, {width, height}]}>
      <View aria-hidden style={styles.drawing}>
        {steps > 0 && <PageBorder geometry={geometry} />}
        <Washes geometry={geometry} current={current} markedAyah={markedAyah} />
        {rows.slice(0, steps).map(row => (
          <PageLine
            key={row.line.lineNo}
            {...row}
            geometry={geometry}
            marks={marks}
          />
        ))}
      </View>
      {onPressWord && (
        <TapTarget geometry={geometry} onPressWord={onPressWord} />
      )}
      {speaks && (
        <SpokenPage
          geometry={geometry}
          marks={marks}
          onPressWord={onPressWord}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
  },
});
