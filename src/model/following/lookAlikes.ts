import {usualReading} from '../pronunciation';
import type {WordId} from '../quran';
import {nextKey, soundIndex} from './soundIndex';

const SOUNDS = 28;
const KEYS = 6;
const TOO_COMMON = 1500;

/** Up to `most` other places that end as the text from `firstWord` to `place` does, the most alike first. */
export function lookAlikesOf(
  firstWord: WordId,
  place: number,
  most: number,
): number[] {
  const {sounds, wordStarts} = usualReading();
  const {last, earlier} = soundIndex();
  const from = Math.max(wordStarts[firstWord], place - SOUNDS);
  const keysShared = new Map<number, number>();
  const alike: number[] = [];
  for (const {key, at} of rarestKeys(from, place)) {
    for (let hit = last[key]; hit > 0; hit = earlier[hit]) {
      const other = hit + place - at;
      const count = (keysShared.get(other) ?? 0) + 1;
      keysShared.set(other, count);
      if (count === 2 && other !== place && other < sounds.length) {
        alike.push(other);
      }
    }
  }
  return alike
    .sort((a, b) => keysShared.get(b)! - keysShared.get(a)!)
    .slice(0, most);
}

function rarestKeys(from: number, to: number): {key: number; at: number}[] {
  const {sounds} = usualReading();
  const {counts} = soundIndex();
  const keys = [];
  for (let at = from, key = 0; at <= to; at++) {
    const before = key;
    key = nextKey(key, sounds[at]);
    if (key !== before && counts[key] > 1 && counts[key] <= TOO_COMMON) {
      keys.push({key, at});
    }
  }
  return keys.sort((a, b) => counts[a.key] - counts[b.key]).slice(0, KEYS);
}
