/** What a student says between words without meaning it for the text. */
import {phraseSounds, readingsOf} from '../following/readings';
import {toSounds, toSymbols, type Sound} from '../pronunciation';
import type {WordId} from '../quran';
import type {Step} from './Aligner';
import type {Verdict} from './result';
import {similarity} from './similarity';
import {breathsOf, isFirm, type Stretch, type Tape} from './Tape';

/** Said on finishing, after a slip or a sneeze, in answer to an ayah, and in a prostration of recitation. */
const SAYINGS = [
  ...(['takbir', 'amin'] as const).map(phraseSounds),
  ...[
    'صaدaقaللAه',
    'صaدaقaللAهuلعaظIم',
    'صaدaقaللAهuلعaلiييuلعaظIم',
    'ءaستaغفiرuللAه',
    'ءaستaغفiرuللAهaلعaظIم',
    'عaفوaن',
    'بiسمiللAه',
    'ءaلحaمدuلiللAه',
    'سuبحAنaللAه',
    'صaللaللAهuعaلaيهiوaسaللaم',
    'سuبحAنaرaببiيaلءaعلA',
  ].map(toSounds),
];
/** A saying is known by its first `opening` sounds, and the model may add `slack` to it. */
const SAYING = {similarity: 0.65, opening: 14, slack: 2};
/** "Um", "ah", "ahem" and a cough. */
const FILLED_PAUSE = /^[ءهح][ءهحمNaiuAIU]*$/;
const SYLLABLE = 2;
/** A slip is over within this many sounds: the student stops, or finds the text again. */
const LONGEST_SLIP = 12;

/** A breath's sounds so far. The stretch that is being judged ends after `end` of them. */
interface Breath {
  sounds: Sound[];
  end: number;
}

/** The breaths that a stretch lies in, without the words that ended by frame `free`. */
function breathsAround(
  tape: Tape,
  {from, to}: Stretch,
  free: number,
): Breath[] {
  const firmIn = (stretch: Stretch) => tape.soundsOf(stretch).filter(isFirm);
  return breathsOf(firmIn({from: Math.min(free, from), to: tape.length}))
    .filter(breath => breath.from < to && breath.to > from)
    .map(firmIn)
    .map(heard => ({
      sounds: heard.map(({likeliest}) => likeliest),
      end: heard.filter(({frame}) => frame < to).length,
    }));
}

/** Whether a breath's first `end` sounds belong to a saying. */
function isSaying({sounds}: Breath, end: number): boolean {
  return SAYINGS.some(saying => {
    const longest = saying.length + SAYING.slack;
    const soFar = saying.slice(0, Math.max(sounds.length, SAYING.opening));
    const fits = (length: number): boolean =>
      similarity(sounds.slice(0, length), soFar) >= SAYING.similarity;
    return end <= longest && (fits(saying.length) || fits(longest));
  });
}

export function isFilledPause(sounds: readonly Sound[]): boolean {
  return FILLED_PAUSE.test(toSymbols(sounds));
}

/** Feeling for a word: a filled pause, a lone syllable, or its first sounds again and again. */
function isHesitation({sounds, end}: Breath, word: WordId): boolean {
  const said = toSymbols(sounds.slice(0, end));
  const starts = said.split(said[0]).slice(1);
  const isStammerOf = (reading: readonly Sound[]): boolean =>
    starts.every(start => toSymbols(reading).startsWith(said[0] + start));
  return (
    sounds.length <= SYLLABLE ||
    isFilledPause(sounds.slice(0, end)) ||
    (starts.length > 1 && readingsOf(word).some(isStammerOf))
  );
}

/** Talk, or another place in the text, which only what follows can name. */
function runsOn({sounds, end}: Breath): boolean {
  return sounds.length - end >= LONGEST_SLIP;
}

/** Whether a step wasn't meant for the text. `due` is the word after the last one said, which ended at frame `free`. */
export function isInterjection(
  tape: Tape,
  step: Step,
  {status}: Verdict,
  {due, free}: {due: WordId; free: number},
): boolean {
  const {word, next} = step;
  const goesOn = next !== null && next > word;
  const breaths = breathsAround(tape, step, free);
  return (
    breaths.length > 0 &&
    breaths.every(
      breath =>
        // Ayahs open with some of the sayings too.
        isSaying(breath, goesOn ? breath.sounds.length : breath.end) ||
        (!goesOn && status !== 'green' && isHesitation(breath, due)) ||
        (next === null && status === 'red' && runsOn(breath)),
    )
  );
}
