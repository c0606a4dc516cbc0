import {BLANK, SOUND_COUNT, isVowel, toSounds} from '../pronunciation';

/** Sounds that a listener takes for one another. */
const ALIKE = [
  ...['نمN', 'لنر', 'يN', 'وN', 'مبو', 'ءعه', 'حهخ', 'غرخ'],
  ...['تطكق', 'دضبج', 'دت', 'ذظضز', 'سصزش', 'ثفس', 'ثذ'],
];

/** How often each sound is the next one in Arabic speech, given its kind. */
const RARE = 0.03;
const COMMON: Record<string, number> = {
  a: 0.42,
  iuA: 0.18,
  لنم: 0.11,
  ءوهيرIU: 0.06,
};

/** A vowel's length depends on the pace, so a wrong one says little. */
const LENGTHS = ['aA', 'iI', 'uU'].map(toSounds);

const HEARD_RIGHT = 0.85;
const HEARD_OTHER_LENGTH = 0.2;
const ALIKE_ODDS = 0.3;
const OTHER_ODDS = 0.05;
const OTHER_KIND_ODDS = 0.01;

const CHANCE = new Float32Array(SOUND_COUNT).fill(RARE);
for (const [symbols, chance] of Object.entries(COMMON)) {
  toSounds(symbols).forEach(sound => (CHANCE[sound] = chance));
}

const alike = ALIKE.map(toSounds);

/** `ODDS[heard][said]`: how many times likelier than by chance one sound is heard for another. */
export const ODDS = Array.from({length: SOUND_COUNT}, (_, heard) =>
  Float32Array.from({length: SOUND_COUNT}, (__, said) => {
    if (said === BLANK) {
      return 0;
    }
    if (said === heard) {
      return HEARD_RIGHT / CHANCE[heard];
    }
    const hasBoth = (group: number[]): boolean =>
      group.includes(heard) && group.includes(said);
    if (LENGTHS.some(hasBoth)) {
      return HEARD_OTHER_LENGTH / CHANCE[heard];
    }
    if (alike.some(hasBoth)) {
      return ALIKE_ODDS;
    }
    const sameKind = isVowel(heard) === isVowel(said);
    return sameKind ? OTHER_ODDS : OTHER_KIND_ODDS;
  }),
);
