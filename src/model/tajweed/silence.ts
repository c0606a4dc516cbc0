import {framesIn, isVoiced, type Frame} from '../audio/frame';

/** The closure of a doubled letter is silent too, but not for this long. */
const SHORTEST_STOP = framesIn(0.28);

/** Where the voice first stops among these frames, or null if it never does. */
export function stopIn(frames: readonly Frame[]): number | null {
  let silent = 0;
  for (let at = 0; at < frames.length; at++) {
    silent = isVoiced(frames[at]) ? 0 : silent + 1;
    if (silent === SHORTEST_STOP) {
      return at + 1 - silent;
    }
  }
  return null;
}
