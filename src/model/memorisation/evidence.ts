/** Decides which of the model's disagreements with a word are the student's doing. All odds are logarithms. */
import type {Frame} from '../audio/frame';
import {
  BLANK,
  isVowel,
  toSymbols,
  type Form,
  type Sound,
} from '../pronunciation';
import {likeliestOf, type Comparison, type Departure} from './comparison';
import {forceAlign} from './forcedAlignment';
import {wordsLike} from './lexicon';

/** The odds up to which a departure is put down to the model. It most often loses a sound or a length. */
const ALLOWANCE = {usual: 2, slight: 6};
/** The model misses sounds far more often than it invents them. */
const UNHEARD = {weight: 0.4, perLostSound: 0.7};
/** A common word is a likelier slip: this much for each unit of its count's logarithm, and at most. */
const FREQUENCY = {weight: 0.5, most: 3.5};
/** How far under the model's best guess a word may fit: to be a rival, and to be named as what was said. */
const FIT = {rival: 14, named: 5};

function sum(departures: Departure[], of: (each: Departure) => number): number {
  return departures.reduce((total, each) => total + of(each), 0);
}

export function supportOf({form, departures}: Comparison): number {
  return 1 - sum(departures, each => each.expected.length) / form.sounds.length;
}

export function misfitOf({form, departures}: Comparison): number {
  return sum(departures, each => each.odds) / form.sounds.length;
}

/** Whether the word lacks its end, and little was said in place of what it lacks. */
export function isCutShort({form, departures}: Comparison): boolean {
  const last = departures.at(-1);
  return (
    last !== undefined &&
    last.at + last.expected.length === form.sounds.length &&
    sum(departures, each => each.expected.length - 2 * each.heard.length) > 0
  );
}

function applied(sounds: readonly Sound[], departures: Departure[]): Sound[] {
  const said = [...sounds];
  for (const {at, expected, heard} of [...departures].reverse()) {
    said.splice(at, expected.length, ...heard);
  }
  return said;
}

/** The word without its lengths and doublings, and with one kind of noon. */
function outlineOf(sounds: readonly Sound[]): string {
  return toSymbols(sounds)
    .replace(/N/g, 'ن')
    .toLowerCase()
    .replace(/(.)\1+/g, '$1');
}

/** Sounds beside a whole word, other than a vowel on its last letter: a stammer or a cough. */
function isOutside(
  {at, expected, heard}: Departure,
  sounds: readonly Sound[],
): boolean {
  const isEnding = isVowel(heard[0]) && !isVowel(sounds[at - 1]);
  return (
    expected.length === 0 && (at === 0 || (at === sounds.length && !isEnding))
  );
}

/** The departures that pass their allowance, with the odds that are left. */
function clearDepartures({
  form: {sounds},
  departures,
}: Comparison): Departure[] {
  return departures
    .filter(each => !isOutside(each, sounds))
    .map(each => {
      const isSlight =
        each.heard.length === 0 ||
        outlineOf(applied(sounds, [each])) === outlineOf(sounds);
      return {
        ...each,
        odds: each.odds - ALLOWANCE[isSlight ? 'slight' : 'usual'],
      };
    })
    .filter(({odds}) => odds > 0);
}

/** What was said, word or not, if its odds against the form pass `needed`. */
export function mispronunciation(
  comparison: Comparison,
  needed: number,
): Sound[] | null {
  const clear = clearDepartures(comparison);
  return sum(clear, each => each.odds) > needed
    ? applied(comparison.form.sounds, clear)
    : null;
}

function oddsAgainst(
  sounds: readonly Sound[],
  frames: readonly Frame[],
): number {
  const odds = forceAlign(sounds, frames)?.path.map((sound, at) => {
    const guess = likeliestOf(frames[at]);
    const weight = guess === BLANK ? UNHEARD.weight : 1;
    return weight * (frames[at].sounds[guess] - frames[at].sounds[sound]);
  });
  return odds?.reduce((total, each) => total + each) ?? Infinity;
}

/**
 * What was said, if another word of the Quran beats the form by `needed`. A
 * slip of memory mostly makes such a word, and a mishearing seldom does.
 */
export function anotherWord(
  comparison: Comparison,
  forms: readonly Form[],
  needed: number,
): Sound[] | null {
  const {form, frames} = comparison;
  const against = oddsAgainst(form.sounds, frames);
  const room = against + FREQUENCY.most - needed;
  if (room <= 0) {
    return null;
  }
  const allowed = forms.map(({sounds}) => outlineOf(sounds));
  const [best] = wordsLike(frames, Math.min(FIT.rival, 2 * room))
    .filter(({sounds}) => !allowed.includes(outlineOf(sounds)))
    .map(rival => ({
      ...rival,
      odds:
        against -
        oddsAgainst(rival.sounds, frames) +
        Math.min(FREQUENCY.most, FREQUENCY.weight * Math.log(rival.count)) -
        UNHEARD.perLostSound *
          Math.max(0, form.sounds.length - rival.sounds.length),
    }))
    .sort((a, b) => b.odds - a.odds);
  if (!best || best.odds <= needed) {
    return null;
  }
  return best.cost <= FIT.named ? best.sounds : mispronunciation(comparison, 0);
}
