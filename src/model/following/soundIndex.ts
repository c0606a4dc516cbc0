import {
  SOUND_COUNT,
  toSounds,
  usualReading,
  type Sound,
} from '../pronunciation';
import {AYAH_COUNT, getAyah, partOf, type WordId} from '../quran';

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
    index = {counts, last, earlier, depths: ayahDepths()};
  }
  return index;
}

function ayahDepths(): Uint8Array {
  const {sounds, wordStarts} = usualReading();
  const ramp = Uint8Array.from({length: 255}, (_, i) => i);
  const depths = new Uint8Array(sounds.length + ramp.length).fill(255);
  for (let ayah = 0; ayah < AYAH_COUNT; ayah++) {
    depths.set(ramp, wordStarts[getAyah(ayah).firstWord]);
  }
  return depths;
}

const LOOK_ALIKE = {sounds: 28, keys: 6, commonest: 1500};

/** Up to `most` other places that end as the text from `firstWord` to `place` does, the most alike first. */
export function lookAlikesOf(
  firstWord: WordId,
  place: number,
  most: number,
): number[] {
  const {sounds, wordStarts} = usualReading();
  const {counts, last, earlier} = soundIndex();
  const keys: {key: number; before: number}[] = [];
  for (
    let at = Math.max(wordStarts[firstWord], place - LOOK_ALIKE.sounds),
      key = 0;
    at <= place;
    at++
  ) {
    const next = nextKey(key, sounds[at]);
    if (
      next !== key &&
      counts[next] > 1 &&
      counts[next] <= LOOK_ALIKE.commonest
    ) {
      keys.push({key: next, before: place - at});
    }
    key = next;
  }
  const shared = new Map<number, number>();
  keys.sort((a, b) => counts[a.key] - counts[b.key]);
  for (const {key, before} of keys.slice(0, LOOK_ALIKE.keys)) {
    for (let other = last[key]; other > 0; other = earlier[other]) {
      shared.set(other + before, (shared.get(other + before) ?? 0) + 1);
    }
  }
  return [...shared.keys()]
    .filter(
      other =>
        shared.get(other)! > 1 && other !== place && other < sounds.length,
    )
    .sort((a, b) => shared.get(b)! - shared.get(a)!)
    .slice(0, most);
}

export function wordAt(place: number): WordId {
  return partOf(usualReading().wordStarts, place);
}

/** How many sounds the words from `from` up to, and without, `to` have. */
export function soundsBetween(from: WordId, to: WordId): number {
  const {wordStarts} = usualReading();
  return wordStarts[to] - wordStarts[from];
}
