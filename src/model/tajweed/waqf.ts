import {formIndex, formsOf, toSymbols} from '../pronunciation';
import {wordText, type WordId} from '../quran';
import type {TajweedNote} from './note';
import type {Pace} from './Pace';
import type {SpokenWord} from './SpokenWord';

const COMPULSORY_STOP = '\u06d8';
const LEAST_VOWEL = 0.6;
/** From the word's last sound to the next one's first. A quick breath may pass for a voice. */
const LONGEST_JOIN = 2.5;

export function hasCompulsoryStop(word: WordId): boolean {
  return wordText(word).includes(COMPULSORY_STOP);
}

/** The short vowel that a stop takes off the word's end. */
function droppedVowel(word: WordId): string | undefined {
  const forms = formsOf(word);
  const joined = toSymbols(forms[formIndex(false, false)].sounds);
  const paused = toSymbols(forms[formIndex(false, true)].sounds);
  return joined.startsWith(paused)
    ? /^[aiu]/.exec(joined.slice(paused.length).toLowerCase())?.[0]
    : undefined;
}

function keepsVowel(spoken: SpokenWord): boolean {
  const {word, end} = spoken.placed;
  const vowel = droppedVowel(word);
  return (
    !!vowel &&
    spoken.isClear(end - 1) &&
    spoken.chanceAt(vowel, end) > LEAST_VOWEL
  );
}

/** Whether the next word follows at once. The last vowel may have been dropped, as for a stop. */
export function readsOn(spoken: SpokenWord, pace: Pace): boolean {
  const {end, isJoined} = spoken.placed;
  const last = spoken.isClear(end - 1) ? end - 1 : end - 2;
  const counts = isJoined
    ? pace.countsIn(spoken.framesBetween(last, end))
    : null;
  return counts !== null && counts < LONGEST_JOIN;
}

export function waqfNotes(spoken: SpokenWord, pace: Pace): TajweedNote[] {
  const {word, stop} = spoken.placed;
  if (stop !== null && keepsVowel(spoken)) {
    return [{rule: 'waqf', code: 'vowelKeptAtStop'}];
  }
  return hasCompulsoryStop(word) && readsOn(spoken, pace)
    ? [{rule: 'waqf', code: 'stopMissed'}]
    : [];
}
