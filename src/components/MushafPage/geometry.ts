/** Turns a page's layout in ems into points, for the room that it is given. */
import {getAyah, type AyahId, type WordId} from '../../model/quran';
import {
  isOpeningPage,
  layOutPage,
  MEASURE,
  tokensOf,
  type PlacedLine,
  type PlacedToken,
} from '../../model/quran/layout';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export interface PageRow {
  line: PlacedLine;
  /** The height of the line's centre. */
  y: number;
}

export interface PageGeometry extends Size {
  em: number;
  /** Where a full line begins, from the left. */
  margin: number;
  rows: PageRow[];
  border: 'none' | 'ruled' | 'illuminated';
}

/**
 * Keeps `left` on the left under an Arabic interface. The Direction component would do
 * so too, but in a browser each of its renders redraws every word inside it.
 */
export const UNMIRRORED = {direction: 'ltr'} as const;

// In ems.
export const INK_HEIGHT = 1.85;
const PITCH = 1.95;
const MOST_PITCH = 2.45;
const BARE_MARGINS = {width: 1.1, height: 0.5};
const RULED_MARGINS = {width: 3.6, height: 3};

const FULL_LINE_COUNT = 15;

/** From this many points each way, there is room to rule a border round the page. */
const ROOMY = 480;

/** How far from the centre of an opening page its heading stands, as a share of its height. */
export const OPENING_HEADING = 0.395;

export const isRoomy = ({width, height}: Size): boolean =>
  Math.min(width, height) >= ROOMY;

export const isLandscape = ({width, height}: Size): boolean =>
  width > 1.2 * height;

function centredRows(
  lines: PlacedLine[],
  height: number,
  pitch: number,
): PageRow[] {
  return lines.map((line, index) => ({
    line,
    y: height / 2 + (index - (lines.length - 1) / 2) * pitch,
  }));
}

/** A whole page, as large as fits. It may be less tall than its room. */
export function fitPage(page: number, room: Size): PageGeometry {
  const lines = layOutPage(page);
  const ruled = isRoomy(room) && !isOpeningPage(page);
  const margins = ruled ? RULED_MARGINS : BARE_MARGINS;
  const em = Math.min(
    room.width / (MEASURE + margins.width),
    room.height / (FULL_LINE_COUNT * INK_HEIGHT + margins.height),
  );
  const height = Math.min(
    room.height,
    (FULL_LINE_COUNT * MOST_PITCH + margins.height) * em,
  );
  const pitch = (height - margins.height * em) / FULL_LINE_COUNT;
  const frame = {
    width: room.width,
    height,
    em,
    margin: (room.width - MEASURE * em) / 2,
  };

  if (isOpeningPage(page)) {
    const heading = {line: lines[0], y: height * (0.5 - OPENING_HEADING)};
    return {
      ...frame,
      border: 'illuminated',
      rows: [heading, ...centredRows(lines.slice(1), height, pitch)],
    };
  }
  return {
    ...frame,
    border: ruled ? 'ruled' : 'none',
    rows: centredRows(lines, height, pitch),
  };
}

export function aspectOfLines(count: number): number {
  return (MEASURE + BARE_MARGINS.width) / (count * PITCH + BARE_MARGINS.height);
}

/** Lines that fill a width, and are as tall as that makes them. */
export function fillWidth(lines: PlacedLine[], width: number): PageGeometry {
  const em = width / (MEASURE + BARE_MARGINS.width);
  const height = width / aspectOfLines(lines.length);
  return {
    width,
    height,
    em,
    margin: (width - MEASURE * em) / 2,
    border: 'none',
    rows: centredRows(lines, height, PITCH * em),
  };
}

/** The room that the chosen tokens take on each line that has any. */
function boxesOf(
  {rows, em, margin}: PageGeometry,
  chosen: (token: PlacedToken) => boolean,
): Box[] {
  return rows.flatMap(({line, y}) => {
    const tokens = tokensOf(line).filter(chosen);
    if (tokens.length === 0) {
      return [];
    }
    const {left} = tokens[tokens.length - 1];
    const right = tokens[0].left + tokens[0].width;
    const height = INK_HEIGHT * em;
    return {
      left: margin + left * em,
      top: y - height / 2,
      width: (right - left) * em,
      height,
    };
  });
}

export function boxesOfWord(geometry: PageGeometry, id: WordId): Box[] {
  return boxesOf(geometry, ({kind, word}) => word === id && kind === 'word');
}

export function boxesOfAyah(geometry: PageGeometry, id: AyahId): Box[] {
  const {firstWord, wordCount} = getAyah(id);
  return boxesOf(
    geometry,
    ({word}) => word >= firstWord && word < firstWord + wordCount,
  );
}

/** The word nearest to a point on a line of text. A tap needn't hit the ink. */
export function wordAt(
  {rows, em, margin}: PageGeometry,
  x: number,
  y: number,
): WordId | null {
  const row = nearest(rows, other => Math.abs(other.y - y));
  const tokens = tokensOf(row.line);
  if (tokens.length === 0 || Math.abs(row.y - y) > (MOST_PITCH * em) / 2) {
    return null;
  }
  const along = (x - margin) / em;
  return nearest(
    tokens,
    ({left, width}) => Math.abs(along - left - width / 2) - width / 2,
  ).word;
}

function nearest<T>(items: T[], distance: (item: T) => number): T {
  return items.reduce((best, item) =>
    distance(item) < distance(best) ? item : best,
  );
}
