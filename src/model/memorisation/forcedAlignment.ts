import type {Frame} from '../audio/frame';
import {BLANK, type Sound} from '../pronunciation';

export interface Alignment {
  /** The logarithm of the path's probability. */
  score: number;
  /** Each sound's first frame. */
  starts: number[];
  /** Each frame's sound, or `BLANK`. */
  path: Sound[];
}

/** The likeliest CTC path that says these sounds. Null when the frames are too few. */
export function forceAlign(
  sounds: readonly Sound[],
  frames: readonly Frame[],
): Alignment | null {
  const states = [BLANK];
  sounds.forEach(sound => states.push(sound, BLANK));
  const count = states.length;
  const scores = new Array<number>(count).fill(-Infinity);
  const moves = new Uint8Array(count * frames.length);
  scores[0] = 0;
  for (let at = 0; at < frames.length; at++) {
    const heard = frames[at].sounds;
    // Only these states can be reached from the start and still reach the end.
    const lowest = Math.max(0, count - 2 * (frames.length - at));
    for (
      let state = Math.min(count - 1, 2 * at + 1);
      state >= lowest;
      state--
    ) {
      const sound = states[state];
      let move = state > 0 && scores[state - 1] > scores[state] ? 1 : 0;
      const mayLeap = state > 1 && sound !== states[state - 2];
      if (mayLeap && scores[state - 2] > scores[state - move]) {
        move = 2;
      }
      scores[state] = scores[state - move] + heard[sound];
      moves[at * count + state] = move;
    }
  }

  let state = scores[count - 2] > scores[count - 1] ? count - 2 : count - 1;
  const score = scores[state];
  if (score === -Infinity) {
    return null;
  }
  const starts = new Array<number>(sounds.length);
  const path = new Array<Sound>(frames.length);
  for (let at = frames.length - 1; at >= 0; at--) {
    path[at] = states[state];
    if (state % 2 === 1) {
      starts[(state - 1) / 2] = at;
    }
    state -= moves[at * count + state];
  }
  return {score, starts, path};
}
