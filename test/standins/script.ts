import {FRAME_SECONDS, framesIn, type Frame} from '../../src/model/audio/frame';
import {
  BLANK,
  SOUND_COUNT,
  formIndex,
  formsOf,
  isLongVowel,
  isVowel,
  phraseForms,
  toSounds,
  type Form,
  type PhraseName,
  type Sound,
} from '../../src/model/pronunciation';
import {ayahId, getAyah, type WordId} from '../../src/model/quran';

export interface Delivery {
  /** The probability that the listener gives each sound. */
  confidence: number;
  /** The share of sounds that it takes for another, misses or doubles. */
  misheard: number;
  /** Frames from one sound to the next; a long vowel takes twice as many. */
  framesPerSound: number;
  /** Seconds of silence after each ayah. */
  breath: number;
}

const USUAL: Delivery = {
  confidence: 0.999,
  misheard: 0,
  framesPerSound: 3,
  breath: 0.8,
};
const CONSONANTS = 28;

/** The ayahs of "67:1" or "67:1-3". */
export function ayahsIn(passage: string): number[] {
  const [surah, from, to = from] = passage.split(/[:-]/).map(Number);
  return Array.from({length: to - from + 1}, (_, i) => ayahId(surah, from + i));
}

export function wordsIn(passage: string): WordId[] {
  return ayahsIn(passage)
    .map(getAyah)
    .flatMap(ayah =>
      Array.from({length: ayah.wordCount}, (_, i) => ayah.firstWord + i),
    );
}

/** A frame that gives `sound` that probability and shares out the rest. */
export function frameOf(
  sound: Sound,
  probability: number,
  voice: number,
): Frame {
  const rest = 1 - probability;
  const sounds = new Float32Array(SOUND_COUNT).fill(
    Math.log((rest * rest) / (SOUND_COUNT - 1)),
  );
  sounds[BLANK] = Math.log(rest * probability);
  sounds[sound] = Math.log(probability);
  return {sounds, voice};
}

export const SILENCE = frameOf(BLANK, 0.999, 0);
const HELD = frameOf(BLANK, 0.999, 1);

/** Builds the frames that a listener would give for a scripted recitation. */
export class Script {
  readonly frames: Frame[] = [];
  private readonly usual: Delivery;
  private seed: number;

  constructor({seed = 1, ...usual}: Partial<Delivery> & {seed?: number} = {}) {
    this.usual = {...USUAL, ...usual};
    this.seed = (Math.abs(seed) % 2147483646) + 1;
  }

  get seconds(): number {
    return this.frames.length * FRAME_SECONDS;
  }

  /** Recites "67:1-3", with a breath after each ayah. */
  recite(passage: string, how: Partial<Delivery> = {}): this {
    for (const {firstWord, wordCount} of ayahsIn(passage).map(getAyah)) {
      this.words(firstWord, firstWord + wordCount - 1, how);
      this.pause(how.breath ?? this.usual.breath);
    }
    return this;
  }

  /** Says these words in one breath. */
  words(from: WordId, to: WordId, how: Partial<Delivery> = {}): this {
    const count = to - from + 1;
    const words = Array.from({length: count}, (_, i) => formsOf(from + i));
    return this.inOneBreath(words, how);
  }

  say(phrase: PhraseName, how: Partial<Delivery> = {}): this {
    return this.inOneBreath(phraseForms(phrase), how).pause(
      how.breath ?? this.usual.breath,
    );
  }

  /** Says sounds, or symbols such as "قuل". */
  sounds(said: string | readonly Sound[], how: Partial<Delivery> = {}): this {
    const {confidence, misheard, framesPerSound} = {...this.usual, ...how};
    for (const sound of typeof said === 'string' ? toSounds(said) : said) {
      const heard = this.random() < misheard ? this.mishear(sound) : [sound];
      const length = framesPerSound * (isLongVowel(sound) ? 2 : 1);
      this.frames.push(...heard.map(each => frameOf(each, confidence, 1)));
      this.repeat(HELD, length - heard.length);
    }
    return this;
  }

  /** Draws out the last sound, as in a long madd. */
  hold(seconds: number): this {
    return this.repeat(HELD, framesIn(seconds));
  }

  pause(seconds: number): this {
    return this.repeat(SILENCE, framesIn(seconds));
  }

  /** No voice, and now and then a faint, false sound. */
  noise(seconds: number): this {
    for (let i = 0; i < framesIn(seconds); i++) {
      const sounds = SILENCE.sounds.slice();
      if (this.random() < 0.05) {
        sounds[BLANK] = Math.log(0.8);
        sounds[1 + this.below(SOUND_COUNT - 1)] = Math.log(0.2);
      }
      this.frames.push({sounds, voice: 0.1});
    }
    return this;
  }

  /** Clearly spoken syllables that make no words. */
  talk(seconds: number): this {
    for (const end = this.seconds + seconds; this.seconds < end;) {
      this.sounds([this.anyConsonant(), this.anyVowel()]);
    }
    return this.pause(this.usual.breath);
  }

  private inOneBreath(
    words: (readonly Form[])[],
    how: Partial<Delivery>,
  ): this {
    const last = words.length - 1;
    words.forEach((forms, i) =>
      this.sounds(forms[formIndex(i === 0, i === last)].sounds, how),
    );
    return this;
  }

  private repeat(frame: Frame, count: number): this {
    for (let i = 0; i < count; i++) {
      this.frames.push(frame);
    }
    return this;
  }

  private mishear(sound: Sound): Sound[] {
    const other = isVowel(sound) ? this.anyVowel() : this.anyConsonant();
    return [[other], [other], [], [], [sound, other]][this.below(5)];
  }

  private anyConsonant(): Sound {
    return 1 + this.below(CONSONANTS);
  }

  private anyVowel(): Sound {
    return 1 + CONSONANTS + this.below(6);
  }

  private below(count: number): number {
    return Math.floor(this.random() * count);
  }

  private random(): number {
    this.seed = (this.seed * 48271) % 2147483647;
    return this.seed / 2147483647;
  }
}
