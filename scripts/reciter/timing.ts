/** Finds an ayah's words in its recording. */
import {
  FRAME_SECONDS,
  framesIn,
  isVoiced,
  type Frame,
} from '../../src/model/audio/frame';
import {soundsBetween} from '../../src/model/following/soundIndex';
import {Examiner} from '../../src/model/memorisation/Examiner';
import {rangeOf} from '../../src/model/memorisation/range';
import type {Stretch} from '../../src/model/memorisation/Tape';
import {SoundPicker} from '../../src/model/following/SoundPicker';
import {BLANK, SOUND_COUNT} from '../../src/model/pronunciation';
import {
  getAyah,
  type Ayah,
  type AyahId,
  type WordId,
} from '../../src/model/quran';
import type {AyahTimes, Span} from '../../src/model/reciter/pack';
import {MARK_LAG} from '../../src/model/tajweed/Phrasing';
import {stopIn} from '../../src/model/tajweed/silence';

interface Take extends Stretch {
  word: WordId;
}

/** Room for a breath before a word, and for the echo after it. */
const MARGIN = framesIn(0.2);

/** The model mishears a word now and then. Neighbouring ayahs that differ in one word are all short. */
const MOST_RED_SHARE = 1 / 8;
const LEAST_GREEN_SHARE = 1 / 2;
/** Sounds outside the ayah. A surah's first may follow the isti'adha and the basmala. */
const MOST_STRAY = {usual: 4, opening: 80};

/** A file may open on its first sound, which the examiner would take for a microphone opened late. */
const LEAD_IN = new Array<Frame>(framesIn(1)).fill({
  sounds: new Float32Array(SOUND_COUNT).fill(-20, BLANK + 1),
  voice: 0,
});

function examine({surah, number}: Ayah, frames: readonly Frame[]) {
  const takes: Take[] = [];
  const examiner = new Examiner({
    range: rangeOf({surah, fromAyah: number, toAyah: number}),
    strictness: 'easy',
    onSaid: ({word, from, to}) =>
      takes.push({word, from: from - LEAD_IN.length, to: to - LEAD_IN.length}),
  });
  examiner.hear([...LEAD_IN, ...frames]);
  examiner.finish();
  return {takes, statuses: examiner.sheet.results.map(({status}) => status)};
}

/** A word that wasn't made out lies between its neighbours, if there is time for it. */
function takeOf(word: WordId, takes: readonly Take[]): Take | undefined {
  const at = takes.findIndex(take => take.word > word);
  const [before, after] = [takes[at - 1], takes[at]];
  const hasRoom =
    before &&
    after.from - before.to >= soundsBetween(before.word + 1, after.word);
  return (
    takes.find(take => take.word === word) ??
    (hasRoom ? {word, from: before.to + 1, to: after.from - 1} : undefined)
  );
}

function holdsMore(
  ayah: Ayah,
  {from, to}: Stretch,
  frames: readonly Frame[],
): boolean {
  const picker = new SoundPicker();
  const sure = frames
    .flatMap(frame => picker.hear(frame))
    .filter(({certainty}) => certainty > 0.5);
  return (
    sure.filter(({frame}) => frame < from).length >
      MOST_STRAY[ayah.number === 1 ? 'opening' : 'usual'] ||
    sure.filter(({frame}) => frame >= to).length > MOST_STRAY.usual
  );
}

/** The last sound is held from its mark until the voice stops or the next word starts. */
function spanOf(
  {from, to}: Stretch,
  takes: readonly Take[],
  frames: readonly Frame[],
): Span {
  const next = takes.find(take => take.from > from && take.to > to);
  const latest = next ? next.from - MARK_LAG : frames.length;
  const held = stopIn(frames.slice(to, latest)) ?? Infinity;
  const start = Math.max(0, from - MARK_LAG);
  const early = Math.max(0, start - MARGIN);
  const followsSilence =
    frames.slice(early, start).filter(isVoiced).length <= 1;
  return [
    toSeconds(followsSilence ? early : start),
    toSeconds(Math.min(latest, to + held + MARGIN)),
  ];
}

function toSeconds(frame: number): number {
  return Number((frame * FRAME_SECONDS).toFixed(2));
}

/** The times of the ayah and its words, or why these frames are not that ayah. */
export function timeAyah(
  id: AyahId,
  frames: readonly Frame[],
): AyahTimes | string {
  const ayah = getAyah(id);
  const {firstWord, wordCount} = ayah;
  const {takes, statuses} = examine(ayah, frames);
  const [green, red] = ['green', 'red'].map(
    colour => statuses.filter(status => status === colour).length,
  );
  const words = Array.from({length: wordCount}, (_, i) =>
    takeOf(firstWord + i, takes),
  ).filter(take => take !== undefined);
  if (
    words.length < wordCount ||
    green < LEAST_GREEN_SHARE * wordCount ||
    red > MOST_RED_SHARE * wordCount
  ) {
    return `only ${green} of its ayah's ${wordCount} words were heard`;
  }
  const whole = {from: takes[0].from, to: takes[takes.length - 1].to};
  if (holdsMore(ayah, whole, frames)) {
    return 'it holds more than its ayah';
  }
  return {
    whole: spanOf(whole, takes, frames),
    words: words.map(take => spanOf(take, takes, frames)),
  };
}
