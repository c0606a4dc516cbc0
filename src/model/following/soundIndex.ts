import {
  SOUND_COUNT,
  toSounds,
  usualReading,
  type Sound,
} from '../pronunciation';
import {partOf, type WordId} from '../quran';

/** The index knows only consonants, and merges those that echo blurs most. */
const GROUPS = 'ء ب تط ث ج ح خ دض ذظ ر ز سص ش ع غ ف ق ك ل م نN ه و ي'.split(
  ' ',
);
const BASE = GROUPS.length + 1;
const KEYS = BASE ** 3;

const GROUP_OF = new Uint8Array(SOUND_COUNT);
GROUPS.forEach((symbols, group) =>
  toSounds(symbols).forEach(sound => (GROUP_OF[sound] = group + 1)),
);

/** The key of the last three consonants. A vowel or a doubled letter leaves it as it was. */
export function nextKey(key: number, sound: Sound): number {
  const group = GROUP_OF[sound];
  return group === 0 || group === key % BASE
    ? key
    : (key * BASE + group) % KEYS;
}

interface SoundIndex {
  /** For each key: how often it stands in the text, and its last place. */
  counts: Int32Array;
  last: Int32Array;
  /** For each place, the one before it with the same key; 0 ends the list. */
  earlier: Int32Array;
}

let index: SoundIndex | undefined;

/** Places are indices into the usual reading's sounds. */
export function soundIndex(): SoundIndex {
  if (!index) {
    const {sounds} = usualReading();
    const counts = new Int32Array(KEYS);
    const last = new Int32Array(KEYS);
    const earlier = new Int32Array(sounds.length);
    for (let place = 0, key = 0, end = sounds.length; place < end; place++) {
      const next = nextKey(key, sounds[place]);
      if (next !== key) {
        key = next;
        counts[key]++;
        earlier[place] = last[key];
        last[key] = place;
      }
    }
    index = {counts, last, earlier};
  }
  return index;
}

export function wordAt(place: number): WordId {
  return partOf(usualReading().wordStarts, place);
}

/** How many sounds the words from `from` up to, and without, `to` have. */
export function soundsBetween(from: WordId, to: WordId): number {
  const {wordStarts} = usualReading();
  return wordStarts[to] - wordStarts[from];
}
