const CONSONANTS = 'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي';

/**
 * What the models can name, in the order of their outputs: the CTC blank, 28
 * consonants, three short vowels, three long ones and the hidden noon.
 */
export const SOUNDS: readonly string[] = ['_', ...CONSONANTS, ...'aiuAIUN'];

/** An index into `SOUNDS`. */
export type Sound = number;

export const SOUND_COUNT = SOUNDS.length;
export const BLANK: Sound = 0;
export const HIDDEN_NOON: Sound = SOUNDS.indexOf('N');

const FIRST_SHORT_VOWEL = SOUNDS.indexOf('a');
const FIRST_LONG_VOWEL = SOUNDS.indexOf('A');
const BY_SYMBOL = new Map(SOUNDS.map((symbol, sound) => [symbol, sound]));

export function isConsonant(sound: Sound): boolean {
  return sound > BLANK && sound < FIRST_SHORT_VOWEL;
}

/** Short or long. */
export function isVowel(sound: Sound): boolean {
  return sound >= FIRST_SHORT_VOWEL && sound < HIDDEN_NOON;
}

export function isLongVowel(sound: Sound): boolean {
  return sound >= FIRST_LONG_VOWEL && sound < HIDDEN_NOON;
}

/** Reads one symbol of `SOUNDS` per character. */
export function toSounds(symbols: string): Sound[] {
  const sounds: Sound[] = [];
  for (let i = 0; i < symbols.length; i++) {
    const sound = BY_SYMBOL.get(symbols.charAt(i));
    if (sound === undefined) {
      throw new RangeError(`"${symbols.charAt(i)}" is not a sound`);
    }
    sounds.push(sound);
  }
  return sounds;
}

export function toSymbols(sounds: ArrayLike<Sound>): string {
  return Array.from(sounds, sound => SOUNDS[sound]).join('');
}
