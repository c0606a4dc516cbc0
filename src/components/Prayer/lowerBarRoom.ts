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

/** What the prompt may take in landscape and still leave three lines, with the due one in the middle. */
const LANDSCAPE_PROMPT_SHARE = 0.28;

export interface LowerBarRoom extends Size {
  /** Twice the page's type. A phone on its side has room only for about twice its upright type. */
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
  const promptSize = landscape
    ? Math.min(
        2 * fillWidth([], width).em,
        (height * LANDSCAPE_PROMPT_SHARE) / PROMPT_LINE,
      )
    : 2 * fitPage(FULL_PAGE, page).em;
  const promptHeight = Math.max(SLIM, Math.round(promptSize * PROMPT_LINE));
  return {
    width,
    height: landscape ? SLIM : promptHeight,
    promptSize,
    promptHeight,
  };
}
