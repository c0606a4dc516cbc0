import {
  fillWidth,
  fitPage,
  isLandscape,
  type Size,
} from '../MushafPage/geometry';

/** The height of the prompt's line, in its own ems. */
const PROMPT_LINE = 1.7;

/** Any page with fifteen full lines. */
const FULL_PAGE = 3;

/** What the page keeps of the height that it shares with the lower bar, in portrait. */
const PAGE_SHARE = 0.89;

const SLIM = 56;

export interface LowerBarRoom extends Size {
  /** Twice the page's type. */
  promptSize: number;
  promptHeight: number;
}

/**
 * The page must not move when a prompt appears. In portrait the bar always has
 * the prompt's height; in landscape it is slim, and the prompt rises over the page.
 */
export function lowerBarRoom({width, height}: Size): LowerBarRoom {
  const page = {width, height: height * PAGE_SHARE};
  const landscape = isLandscape(page);
  const {em} = landscape ? fillWidth([], width) : fitPage(FULL_PAGE, page);
  const promptSize = 2 * em;
  const promptHeight = Math.max(SLIM, Math.round(promptSize * PROMPT_LINE));
  return {
    width,
    height: landscape ? SLIM : promptHeight,
    promptSize,
    promptHeight,
  };
}
