import {
  SOUND_COUNT,
  toSounds,
  toSymbols,
  usualReading,
  type Sound,
} from '../pronunciation';

const CHUNK = 8192;

let text: string | undefined;

/** One character a sound, so that the engine's own search does the work. */
function asText(sounds: ArrayLike<Sound>): string {
  return String.fromCharCode.apply(null, sounds as Sound[]);
}

/** The whole Quran, with each word's first sound raised by `SOUND_COUNT`. */
function wholeText(): string {
  if (text === undefined) {
    const {sounds, wordStarts} = usualReading();
    const marked = sounds.slice();
    for (let word = wordStarts.length - 2; word >= 0; word--) {
      marked[wordStarts[word]] += SOUND_COUNT;
    }
    text = '';
    for (let at = 0; at < marked.length; at += CHUNK) {
      text += asText(marked.subarray(at, at + CHUNK));
    }
  }
  return text;
}

/** What a word's case, a pause or the next word may put at its end. */
const ENDING = '(?:[aiuAIU]?(?:[نN]|نi)?|[aiu][موي]|[IU]نa)';
const AT_END = new RegExp(`^(.{2,}?)${ENDING}$`);
const ONLY_ENDING = new RegExp(`^${ENDING}$`);

function standsInText(stem: string): boolean {
  const [first, ...rest] = toSounds(stem);
  const sought = asText([first + SOUND_COUNT, ...rest]);
  const whole = wholeText();
  for (
    let at = whole.indexOf(sought);
    at >= 0;
    at = whole.indexOf(sought, at)
  ) {
    const end = (at += sought.length);
    while (whole.charCodeAt(at) < SOUND_COUNT) {
      at++;
    }
    if (ONLY_ENDING.test(toSymbols(usualReading().sounds.subarray(end, at)))) {
      return true;
    }
  }
  return false;
}

/** Whether the Quran has this word, give or take its ending and how it joins on. */
export function isWord(sounds: readonly Sound[]): boolean {
  const stem = AT_END.exec(toSymbols(sounds))?.[1];
  if (!stem) {
    return false;
  }
  const joined = stem.replace(/^ء[aiu](?=[^aiuAIU]{2})|^(.)(?=\1)/, '');
  return standsInText(stem) || (joined !== stem && standsInText(joined));
}
