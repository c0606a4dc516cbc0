import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {WordId} from '../../model/quran';
import {layOutPage, linesAround} from '../../model/quran/layout';
import {radii, spacing, themedStyles} from '../../theme';
import {aspectOfLines, fillWidth} from './geometry';
import {PageDrawing, type PageMarkings} from './PageDrawing';
import {useSize} from './useSize';

interface MushafExcerptProps extends PageMarkings {
  page: number;
  from: WordId;
  to: WordId;
  /** How many more lines to show on each side. */
  context?: number;
}

const LINES_PER_FRAME = 5;

/** A card with the lines of a page that hold a run of words. Its height is known before it is drawn. */
export function MushafExcerpt({
  page,
  from,
  to,
  context = 0,
  ...markings
}: MushafExcerptProps): ReactElement {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const width = size?.width;
  const lines = useMemo(
    () => linesAround(layOutPage(page), from, to, context),
    [page, from, to, context],
  );
  const geometry = useMemo(
    () => (width && lines.length > 0 ? fillWidth(lines, width) : null),
    [lines, width],
  );
  return (
    <View testID={`page:${page}`} style={styles.card}>
      <View
        onLayout={onLayout}
        style={{aspectRatio: aspectOfLines(lines.length)}}>
        <View style={styles.lines}>
          {geometry && (
            <PageDrawing
              {...markings}
              geometry={geometry}
              linesPerFrame={LINES_PER_FRAME}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, page}) => ({
  card: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.lg,
    backgroundColor: page.paper,
  },
  // Out of the flow, so that lines drawn for a wider card can't keep it from narrowing.
  lines: {position: 'absolute'},
}));
