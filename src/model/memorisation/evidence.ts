/** Decides which of the model's disagreements with a word are the student's doing. All odds are logarithms. */
import type {Frame} from '../audio/frame';
import {ODDS} from '../following/likeness';
import {
  BLANK,
  isVowel,
  spell,
  toSounds,
  toSymbols,
  type Form,
  type Sound,
} from '../pronunciation';
import {likeliestOf, type Comparison, type Departure} from './comparison';
import {forceAlign} from './forcedAlignment';
import {wordsLike, type Match} from './lexicon';
import {isOneLetterApart, similarity} from './similarity';

/** The odds up to which a departure is put down to the model. It most often loses a sound or a length. */
const ALLOWANCE = {usual: 2, slight: 6};
/**
 * What a frame's odds are worth where the model errs most: it misses sounds,
 * mixes up close ones, and has heard little of some rare letters.
 */
const WEIGHT = {unheard: 0.7, alike: 0.7, rare: 0.5};
const RARE = toSounds('ظغث');
/** Sounds are close when one is heard for the other with more than these `ODDS`. */
const ALIKE_ODDS = 0.15;
/** Pairs that aren't close, but that an echo blurs while the model stays sure. */
const BLURRED = ['لم', 'نه'].map(toSounds);
/** What makes a word a likelier slip, before its sounds are weighed. */
const SLIP = {
  perLogCount: 0.4,
  mostForCount: 2.7,
  perSimilarity: 2.3,
  oneLetter: 3,
  perLostSound: -0.6,
  heardBefore: 3,
};
const LIKELIEST_SLIP = SLIP.mostForCount + SLIP.perSimilarity + SLIP.oneLetter;
/** A rival is tried in one form only, so it answers for just this share of its misfit. */
const RIVAL_SHARE = 0.85;
/** How far under the model's best guess a word may fit: to beat unknown speech, and to be named as what was said. */
const FIT = {anySpeech: 14, named: 5};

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

function weightOf(guess: Sound, due: Sound): number {
  if (guess === BLANK) {
    return WEIGHT.unheard;
  }
  if (RARE.includes(due)) {
    return WEIGHT.rare;
  }
  const isAlike =
    ODDS[guess][due] > ALIKE_ODDS ||
    BLURRED.some(pair => pair.includes(guess) && pair.includes(due));
  return isAlike ? WEIGHT.alike : 1;
}

function oddsAgainst(
  sounds: readonly Sound[],
  frames: readonly Frame[],
): number {
  const odds = forceAlign(sounds, frames)?.path.map((sound, at) => {
    const guess = likeliestOf(frames[at]);
    const heard = frames[at].sounds;
    return weightOf(guess, sound) * (heard[guess] - heard[sound]);
  });
  return odds?.reduce((total, each) => total + each) ?? Infinity;
}

function oddsOfSlip({sounds, count}: Match, due: readonly Sound[]): number {
  return (
    Math.min(SLIP.mostForCount, SLIP.perLogCount * Math.log(count)) +
    SLIP.perSimilarity * similarity(sounds, due) +
    (isOneLetterApart(sounds, due) ? SLIP.oneLetter : 0) +
    SLIP.perLostSound * Math.max(0, due.length - sounds.length)
  );
}

/**
 * What was said, if another word beats the form by `needed`. A slip of memory
 * mostly makes a word of the Quran, and a mishearing seldom does.
 */
export function anotherWord(
  comparison: Comparison,
  forms: readonly Form[],
  needed: number,
  heardBefore: string | null,
): Sound[] | null {
  const {form, frames, departures} = comparison;
  const against = oddsAgainst(form.sounds, frames);
  const headStart = heardBefore ? SLIP.heardBefore : 0;
  // However likely a slip is, it must also fit the audio better than the form.
  const room = Math.min(against, against + LIKELIEST_SLIP + headStart - needed);
  if (room <= 0) {
    return null;
  }
  const allowed = forms.map(({sounds}) => outlineOf(sounds));
  const [best] = wordsLike(frames, Math.min(FIT.anySpeech, 2 * room))
    .filter(({sounds}) => !allowed.includes(outlineOf(sounds)))
    .map(rival => {
      const misfit = oddsAgainst(rival.sounds, frames);
      const odds =
        oddsOfSlip(rival, form.sounds) +
        (spell(rival.sounds) === heardBefore ? headStart : 0) -
        RIVAL_SHARE * misfit;
      return {...rival, misfit, odds};
    })
    .filter(({misfit}) => misfit < against)
    .sort((a, b) => b.odds - a.odds);
  if (against + Math.max(best?.odds ?? -Infinity, -FIT.anySpeech) <= needed) {
    return null;
  }
  return best && best.cost <= FIT.named
    ? best.sounds
    : (mispronunciation(comparison, 0) ?? applied(form.sounds, departures));
}
