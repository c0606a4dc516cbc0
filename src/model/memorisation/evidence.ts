/** Decides which of the model's disagreements with a word are the student's doing. */
import {isVowel, toSymbols, type Sound} from '../pronunciation';
import type {Comparison, Departure} from './comparison';
import {isWord} from './lexicon';

const T = (globalThis as any).JT ?? {};
/** The odds up to which a departure is put down to the model. Lengths are what it hears worst. */
const ALLOWANCE = {usual: T.usual ?? 2, slight: T.slight ?? 6};
/**
 * The odds that a word's departures need beyond their allowances. A slip of
 * memory mostly makes another word, and a mishearing seldom does. Each unit of
 * the model's misfit with this voice asks for more.
 */
const NEEDED = {
  word: T.word ?? 3,
  nonWord: T.nonWord ?? 6,
  perMisfit: T.perMisfit ?? 10,
};

const PREFIX = /^([وفلس]a|[بل]i)$/;
const PRONOUN = /^([هك][aiu]م?|ه[AIU]|ن[AI])$/;

function sum(departures: Departure[], of: (each: Departure) => number): number {
  return departures.reduce((total, each) => total + of(each), 0);
}

export function supportOf({form, departures}: Comparison): number {
  return 1 - sum(departures, each => each.expected.length) / form.sounds.length;
}

export function misfitOf({form, departures}: Comparison): number {
  return sum(departures, each => each.odds) / form.sounds.length;
}

function applied(sounds: readonly Sound[], departures: Departure[]): Sound[] {
  return departures.reduceRight(
    (said, {at, expected, heard}) => {
      said.splice(at, expected.length, ...heard);
      return said;
    },
    [...sounds],
  );
}

/** The word without its lengths and doublings, and with one kind of noon. */
function outlineOf(sounds: readonly Sound[]): string {
  return toSymbols(sounds)
    .replace(/N/g, 'ن')
    .toLowerCase()
    .replace(/(.)\1+/g, '$1');
}

/** Sounds before or after a whole word, other than a vowel on its last letter. */
function isOutside(
  {at, expected, heard}: Departure,
  sounds: readonly Sound[],
): boolean {
  const isEnding = isVowel(heard[0]) && !isVowel(sounds[at - 1]);
  return (
    expected.length === 0 && (at === 0 || (at === sounds.length && !isEnding))
  );
}

/** Anything else beside a word is a stammer, a cough or part of its neighbour. */
function isAffix({at, heard}: Departure): boolean {
  return (at === 0 ? PREFIX : PRONOUN).test(toSymbols(heard));
}

/** What was said: the form itself, unless the audio speaks clearly against it. */
export function clearlyHeard(
  {form: {sounds}, departures}: Comparison,
  voiceMisfit: number,
): readonly Sound[] {
  const clear = departures
    .filter(each => !isOutside(each, sounds) || isAffix(each))
    .map(each => {
      const isSlight = outlineOf(applied(sounds, [each])) === outlineOf(sounds);
      return {
        ...each,
        odds: each.odds - ALLOWANCE[isSlight ? 'slight' : 'usual'],
      };
    })
    .filter(({odds}) => odds > 0);
  const doubt = NEEDED.perMisfit * voiceMisfit;
  const whole = applied(sounds, clear);
  if (sum(clear, each => each.odds) > NEEDED.word + doubt && isWord(whole)) {
    return whole;
  }
  const inside = clear.filter(each => !isOutside(each, sounds));
  return sum(inside, each => each.odds) > NEEDED.nonWord + doubt
    ? applied(sounds, inside)
    : sounds;
}
