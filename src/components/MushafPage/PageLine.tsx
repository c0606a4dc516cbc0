import {memo, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {basmalaText, getAyah, getSurah, type Token} from '../../model/quran';
import {MEASURE, type PlacedLine} from '../../model/quran/layout';
import type {Marks, WordMark} from '../../stores/marks';
import {useTheme} from '../../theme';
import type {PageGeometry} from './geometry';
import {Ink, penFor} from './Ink';
import {Ornament} from './Ornament';
import {SURAH_FRAME} from './ornaments';
import {PageToken} from './PageToken';
import {useMarks} from './useMarks';

interface PageLineProps<Line = PlacedLine> {
  line: Line;
  y: number;
  geometry: PageGeometry;
  marks: Marks;
}

const HEADING_WIDTH = MEASURE * 0.75;
const HEADING_STRETCH = 1.1;

/** A title has no marks as high as the text's, so it sits a little higher in its frame. In ems. */
const TITLE_LIFT = 0.02;
const TITLE_SIZE = 0.92;

/** A marker or a sign fades with its word, and takes none of its colours. */
const shows = (mark: WordMark, {kind}: Token): boolean =>
  kind === 'word' || mark === 'faint';

function TextLine({
  line: {tokens},
  y,
  geometry: {width, em, margin},
  marks,
}: PageLineProps<Extract<PlacedLine, {type: 'text'}>>): ReactElement {
  const {stretch} = tokens[0];
  const pen = useMemo(
    () => penFor(width, y, em, stretch),
    [width, y, em, stretch],
  );
  const shown = useMarks(marks, tokens, shows);
  return (
    <View style={pen.place}>
      {tokens.map((token, index) => (
        <PageToken
          key={index}
          token={token}
          mark={shown[index]}
          pen={pen}
          margin={margin}
        />
      ))}
    </View>
  );
}

function Heading({
  line: {type, surah},
  y,
  geometry: {width, em, border},
  marks,
}: PageLineProps<Exclude<PlacedLine, {type: 'text'}>>): ReactElement {
  const {page} = useTheme();
  const {title, firstAyah} = getSurah(surah);
  const faint = marks.get(getAyah(firstAyah).firstWord) === 'faint';
  const isTitle = type === 'surah_header';
  const pen = isTitle
    ? penFor(width, y - TITLE_LIFT * em, TITLE_SIZE * em, HEADING_STRETCH)
    : penFor(width, y, em, HEADING_STRETCH);
  return (
    <>
      {isTitle && border !== 'illuminated' && (
        <Ornament design={SURAH_FRAME} x={width / 2} y={y} em={em} />
      )}
      <View style={pen.place}>
        <Ink
          text={isTitle ? title : basmalaText(surah)}
          pen={pen}
          x={width / 2 / pen.scale}
          advance={HEADING_WIDTH}
          color={faint ? page.faded : page.ink}
          testID={`${type}:${surah}`}
        />
      </View>
    </>
  );
}

/** Each line has a view of its own: when a word changes, React Native copies all of its siblings. */
export const PageLine = memo(function LineOfPage({
  line,
  ...onPage
}: PageLineProps): ReactElement {
  return line.type === 'text' ? (
    <TextLine line={line} {...onPage} />
  ) : (
    <Heading line={line} {...onPage} />
  );
});
