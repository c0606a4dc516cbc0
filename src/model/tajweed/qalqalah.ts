import type {TajweedNote} from './note';
import type {RecentAudio} from './RecentAudio';
import type {SpokenWord} from './SpokenWord';

const LETTERS = 'قطبجد';
/** Frames around the voice's end: the last of the vowel, the closure and any release. */
const AROUND = {before: 8, after: 6};
/** A release keeps the voice going for this many frames after the letter's mark. */
const RELEASE = {least: 2, most: 8};

// In decibels under the vowel.
const CLOSING = 4;
const CLOSED = 10;
const ECHO = 12;
/** A rise that counts as a bounce. Down in the echo, the level wavers more by itself. */
const BOUNCE = {loud: 3, faint: 9};

/** Whether the level falls into a closure and never rises again. */
function diesAway(levels: readonly number[]): boolean {
  let peak = -Infinity;
  let closure = Infinity;
  for (const level of levels) {
    peak = Math.max(peak, level);
    if (level - closure > BOUNCE[level > peak - ECHO ? 'loud' : 'faint']) {
      return false;
    }
    if (level < peak - CLOSING) {
      closure = Math.min(closure, level);
    }
  }
  return peak - closure >= CLOSED;
}

/** Only at a stop: inside a phrase, the next sound covers the bounce. */
export function qalqalahNotes(
  spoken: SpokenWord,
  audio: RecentAudio,
): TajweedNote[] {
  const {symbols, marks, end, stop} = spoken.placed;
  const letter = symbols[end - 1];
  if (stop === null || !LETTERS.includes(letter)) {
    return [];
  }
  const voiced = stop - marks[end - 1];
  const isReleased = voiced >= RELEASE.least && voiced <= RELEASE.most;
  const levels = audio.levelsOf({
    from: stop - AROUND.before,
    to: stop + AROUND.after,
  });
  const vowel = marks[symbols.search(/[aiuAIU][ء-يN]*$/)];
  const fromVowel = levels?.slice(Math.max(0, vowel - stop + AROUND.before));
  return !isReleased && fromVowel && diesAway(fromVowel)
    ? [{rule: 'qalqalah', code: 'noBounce', letter}]
    : [];
}
