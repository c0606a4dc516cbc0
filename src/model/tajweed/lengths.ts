/** The rules about how long a sound is held. */
import {mergerAfter} from '../pronunciation';
import type {TajweedNote} from './note';
import type {Pace} from './Pace';
import type {SpokenWord} from './SpokenWord';

/** Before a hamza or a vowelless letter of the same word. Any other madd may be two counts. */
const LONG_MADD = /[AIU](?=ء|[ء-يN]{2})/g;
/** يَٰٓأَيُّهَا and هَٰٓؤُلَآءِ are two words written as one. */
const CALLING = /^([وف]a|ءa)?[يه]Aء$/;
const MUTTASIL = {expected: 4, least: 2.8, reach: 1};
const LAZIM = {expected: 6, least: 3.8, reach: 2};

/** A doubled or hidden noon or meem. */
const GHUNNAH = /(?<=[aiu])(نن|مم|مب|N)/g;
/** From the vowel before to the vowel after. A plain doubled letter takes about two counts. */
const LEAST_GHUNNAH = 2.2;

export function maddNotes(spoken: SpokenWord, pace: Pace): TajweedNote[] {
  const {symbols, first, end} = spoken.placed;
  return spoken.find(LONG_MADD).flatMap((at): TajweedNote[] => {
    const {expected, least, reach} = symbols[at + 1] === 'ء' ? MUTTASIL : LAZIM;
    if (at + reach >= end || CALLING.test(symbols.slice(first, at + 2))) {
      return [];
    }
    const counts = pace.countsIn(spoken.framesBetween(at - 1, at + 1));
    return counts !== null && counts < least
      ? [
          {
            rule: 'madd',
            code: 'maddShort',
            counts: Math.round(2 * counts) / 2,
            expected,
          },
        ]
      : [];
  });
}

function isHurried(spoken: SpokenWord, at: number, pace: Pace): boolean {
  const counts = pace.countsIn(
    spoken.framesBetween(at - 1, spoken.vowelFrom(at)),
  );
  return counts !== null && counts < LEAST_GHUNNAH;
}

export function ghunnahNotes(spoken: SpokenWord, pace: Pace): TajweedNote[] {
  const {word, symbols, first} = spoken.placed;
  return (
    spoken
      .find(GHUNNAH)
      .filter(at => isHurried(spoken, at, pace))
      // A merger is measured once, with the word whose letter merges.
      .filter(at => at > first || !mergerAfter(word - 1))
      .map(at => ({
        rule: 'ghunnah',
        code: 'ghunnahShort',
        letter: symbols[at] === 'م' ? 'م' : 'ن',
      }))
  );
}

/** A held hum can pass for a noon, so the model must be surer there. */
const CLEAR_NOON = {held: 0.9, unheld: 0.5};

export function idghamNotes(spoken: SpokenWord, pace: Pace): TajweedNote[] {
  const {word, symbols, end, isJoined} = spoken.placed;
  const merger = isJoined && mergerAfter(word);
  if (!merger) {
    return [];
  }
  const {letter, into} = merger;
  const at = symbols[end - 1] === into ? end - 1 : end;
  // Into lam and ra a noon merges without a hum.
  const hums = !'لر'.includes(into);
  const hurried = hums && isHurried(spoken, at, pace);
  const noon = spoken.chanceBetween('ن', at - 1, spoken.vowelFrom(at));
  const isNoon =
    noon > CLEAR_NOON[hums && !hurried ? 'held' : 'unheld'] &&
    spoken.isClear(at - 1);
  if (letter === 'ن' && into !== 'ن' && isNoon) {
    return [{rule: 'idgham', code: 'noonNotMerged', letter: into}];
  }
  if (!hurried) {
    return [];
  }
  return letter === 'م'
    ? [{rule: 'idgham', code: 'meemNotMerged'}]
    : [{rule: 'ghunnah', code: 'ghunnahShort', letter}];
}
