import {
  BLANK,
  HIDDEN_NOON,
  SOUNDS,
  isVowel,
  toSounds,
  type Sound,
} from '../pronunciation';
import type {Reason} from './result';

/** A consonant with its vowel. Either may be `BLANK`. */
interface Unit {
  consonant: Sound;
  doubled: boolean;
  vowel: Sound;
}

const [NOON] = toSounds('ن');

function unitsOf(sounds: readonly Sound[]): Unit[] {
  const units: Unit[] = [];
  for (const said of sounds) {
    const sound = said === HIDDEN_NOON ? NOON : said;
    const last = units.at(-1);
    const bare = last?.vowel === BLANK ? last : null;
    if (bare && isVowel(sound)) {
      bare.vowel = sound;
    } else if (bare?.consonant === sound) {
      bare.doubled = true;
    } else if (isVowel(sound)) {
      units.push({consonant: BLANK, doubled: false, vowel: sound});
    } else {
      units.push({consonant: sound, doubled: false, vowel: BLANK});
    }
  }
  return units;
}

function costOf(a: Unit, b: Unit): number {
  if (a.consonant !== b.consonant) {
    return 1;
  }
  return a.vowel === b.vowel && a.doubled === b.doubled ? 0 : 0.5;
}

/** From 0 to 1. A changed, added or lost unit costs one; a changed vowel or shadda half. */
export function similarity(
  heard: readonly Sound[],
  expected: readonly Sound[],
): number {
  const [said, due] = [unitsOf(heard), unitsOf(expected)];
  let row = Array.from({length: due.length + 1}, (_, i) => i);
  for (const unit of said) {
    const next = [row[0] + 1];
    for (let i = 0; i < due.length; i++) {
      next.push(
        Math.min(row[i] + costOf(unit, due[i]), row[i + 1] + 1, next[i] + 1),
      );
    }
    row = next;
  }
  const length = Math.max(said.length, due.length);
  return (length - row[due.length]) / length;
}

/** Whether just one of several consonants is changed, whatever the vowels. */
export function isOneLetterApart(
  heard: readonly Sound[],
  expected: readonly Sound[],
): boolean {
  const [said, due] = [unitsOf(heard), unitsOf(expected)];
  return (
    due.length > 1 &&
    said.length === due.length &&
    said.filter((unit, i) => unit.consonant !== due[i].consonant).length === 1
  );
}

/** Names the difference when there is just one, and it is a letter or a vowel. */
export function soleDifference(
  heard: readonly Sound[],
  expected: readonly Sound[],
): Reason | null {
  const [said, due] = [unitsOf(heard), unitsOf(expected)];
  if (said.length !== due.length) {
    return null;
  }
  const places = [...due.keys()].filter(i => costOf(said[i], due[i]) > 0);
  if (places.length !== 1) {
    return null;
  }
  const [is, ought] = [said[places[0]], due[places[0]]];
  const letter = SOUNDS[ought.consonant];
  if (is.consonant === BLANK || ought.consonant === BLANK) {
    return null;
  }
  if (is.consonant !== ought.consonant) {
    return {code: 'wrongLetter', expected: letter, heard: SOUNDS[is.consonant]};
  }
  return is.vowel === ought.vowel ? null : {code: 'wrongVowel', letter};
}
