import {
  SOUND_COUNT,
  toSounds,
  usualReading,
  type Sound,
} from '../pronunciation';
import {AYAH_COUNT, firstWordOfAyah, partOf, type WordId} from '../quran';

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
  /** For each place, how many sounds into its ayah it is, up to 255. */
  depths: Uint8Array;
}

let index: SoundIndex | undefined;

/** Places are indices into the usual reading's sounds. */
export function soundIndex(): SoundIndex {
  return (index ??= buildIndex());
}

function buildIndex(): SoundIndex {
  const {sounds} = usualReading();
  const counts = new Int32Array(KEYS);
  const last = new Int32Array(KEYS);
  const earlier = new Int32Array(sounds.length);
  let key = 0;
  let before = 0;
  // This is `nextKey` written out: without a JIT, a call for each sound doubles the wait.
  for (let place = 0, end = sounds.length; place < end; place++) {
    const group = GROUP_OF[sounds[place]];
    if (group !== 0 && group !== before) {
      before = group;
      key = (key * BASE + group) % KEYS;
      counts[key]++;
      earlier[place] = last[key];
      last[key] = place;
    }
  }
  return {counts, last, earlier, depths: ayahDepths()};
}

function ayahDepths(): Uint8Array {
  const {sounds, wordStarts} = usualReading();
  const ramp = Uint8Array.from({length: 255}, (_, i) => i);
  const depths = new Uint8Array(sounds.length + ramp.length).fill(255);
  for (let ayah = 0; ayah < AYAH_COUNT; ayah++) {
    depths.set(ramp, wordStarts[firstWordOfAyah(ayah)]);
  }
  return depths;
}

export function wordAt(place: number): WordId {
  return partOf(usualReading().wordStarts, place);
}

/** How many sounds the words from `from` up to, and without, `to` have. */
export function soundsBetween(from: WordId, to: WordId): number {
  const {wordStarts} = usualReading();
  return wordStarts[to] - wordStarts[from];
}
