import type {Frame} from '../audio/frame';
import {BLANK, SOUND_COUNT, type Form, type Sound} from '../pronunciation';
import {forceAlign, type Alignment} from './forcedAlignment';

/** A place where the model's best guess leaves the form. */
export interface Departure {
  /** How many of the form's sounds come before it. */
  at: number;
  expected: Sound[];
  heard: Sound[];
  /** The logarithm of how much likelier the audio makes `heard` than `expected`. */
  odds: number;
}

export interface Comparison {
  form: Form;
  /** The frames given, and any that the form lacked. */
  frames: Frame[];
  departures: Departure[];
  /** The frame of each of the form's sounds. */
  starts: number[];
}

/** No model is as sure as it says: one sound's odds count up to this much. */
const MOST_ODDS = 18;
const EVEN = Math.log(0.5);

/** Stands in for frames that a word needs and didn't take. */
const NO_SOUND: Frame = {
  sounds: new Float32Array(SOUND_COUNT).fill(-MOST_ODDS, BLANK + 1),
  voice: 0,
};

export function likeliestOf({sounds}: Frame): Sound {
  return sounds[BLANK] > EVEN ? BLANK : sounds.indexOf(Math.max(...sounds));
}

/** A neighbour's frame: the word may take its sound, or leave it at no cost. */
export function optional(frame: Frame): Frame {
  const sounds = frame.sounds.slice();
  sounds[BLANK] = sounds[likeliestOf(frame)];
  return {...frame, sounds};
}

/** Compares the frames with the form that fits them best. */
export function compare(forms: readonly Form[], frames: Frame[]): Comparison {
  const distinct = new Map(forms.map(form => [form.sounds.join(), form]));
  let best: {form: Form; alignment: Alignment} | null = null;
  for (const form of distinct.values()) {
    const alignment = forceAlign(form.sounds, frames);
    if (alignment && (!best || alignment.score > best.alignment.score)) {
      best = {form, alignment};
    }
  }
  if (!best) {
    return compare(forms, [...frames, NO_SOUND, NO_SOUND, NO_SOUND]);
  }
  const {form, alignment} = best;
  const departures = departuresOf(form.sounds, alignment, frames);
  return {form, frames, departures, starts: alignment.starts};
}

/** A run of frames in which the model's best guess is one sound. */
interface Guess {
  sound: Sound;
  from: number;
  to: number;
}

function guessesOf(frames: readonly Frame[]): Guess[] {
  const guesses: Guess[] = [];
  frames.forEach((frame, at) => {
    const sound = likeliestOf(frame);
    const last = guesses.at(-1);
    if (last?.sound === sound) {
      last.to++;
    } else {
      guesses.push({sound, from: at, to: at + 1});
    }
  });
  return guesses;
}

/** Cuts at each sound on which the form and the best guess agree. */
function departuresOf(
  sounds: readonly Sound[],
  {path, starts}: Alignment,
  frames: readonly Frame[],
): Departure[] {
  let open: Departure = {at: 0, expected: [], heard: [], odds: 0};
  const all = [open];
  for (const {sound, from, to} of guessesOf(frames)) {
    const oddsAgainst = new Map<Sound, number>();
    let agreed = -1;
    for (let at = from; at < to; at++) {
      const odds = frames[at].sounds[sound] - frames[at].sounds[path[at]];
      oddsAgainst.set(path[at], Math.max(odds, oddsAgainst.get(path[at]) ?? 0));
      if (agreed < open.at && sound !== BLANK && path[at] === sound) {
        agreed = starts.filter(start => start <= at).length - 1;
      }
    }
    oddsAgainst.forEach(odds => (open.odds += Math.min(odds, MOST_ODDS)));
    if (agreed >= open.at) {
      open.expected = sounds.slice(open.at, agreed);
      all.push((open = {at: agreed + 1, expected: [], heard: [], odds: 0}));
    } else if (sound !== BLANK) {
      open.heard.push(sound);
    }
  }
  open.expected = sounds.slice(open.at);
  return all.filter(({expected, heard}) => expected.length + heard.length > 0);
}
