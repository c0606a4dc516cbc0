import {memo, type ReactElement} from 'react';
import {basmalaText, getAyah, getSurah} from '../../model/quran';
import {MEASURE} from '../../model/quran/layout';
import type {Marks} from '../../stores/marks';
import {useTheme} from '../../theme';
import type {PageGeometry, PageRow} from './geometry';
import {Ink} from './Ink';
import {Ornament} from './Ornament';
import {SURAH_FRAME} from './ornaments';
import {PageToken} from './PageToken';

interface PageLineProps {
  row: PageRow;
  geometry: PageGeometry;
  marks: Marks;
}

const HEADING_WIDTH = MEASURE * 0.75;

/** A title has no marks as high as the text's, so it sits a little higher in its frame. In ems. */
const TITLE_LIFT = 0.02;
const TITLE_SIZE = 0.92;

export const PageLine = memo(function LineOfPage({
  row: {line, y},
  geometry,
  marks,
}: PageLineProps): ReactElement {
  const {page} = useTheme();
  if (line.type === 'text') {
    return (
      <>
        {line.tokens.map((token, index) => (
          <PageToken
            key={index}
            token={token}
            y={y}
            geometry={geometry}
            marks={marks}
          />
        ))}
      </>
    );
  }

  const {em, width, border} = geometry;
  const {title, firstAyah} = getSurah(line.surah);
  const faint = marks.get(getAyah(firstAyah).firstWord) === 'faint';
  const ink = {
    x: width / 2,
    advance: HEADING_WIDTH,
    color: faint ? page.faded : page.ink,
    testID: `${line.type}:${line.surah}`,
  };
  if (line.type === 'basmala') {
    return <Ink {...ink} text={basmalaText()} y={y} em={em} stretch={1.1} />;
  }
  return (
    <>
      {border !== 'illuminated' && (
        <Ornament design={SURAH_FRAME} x={width / 2} y={y} em={em} />
      )}
      <Ink
        {...ink}
        text={title}
        y={y - TITLE_LIFT * em}
        em={TITLE_SIZE * em}
        stretch={1.1}
      />
    </>
  );
});
