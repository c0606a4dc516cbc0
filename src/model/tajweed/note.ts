import {z} from 'zod';

/** One bare Arabic letter. */
export const letter = z.string().length(1);
/** A length in the reciter's own short syllables, to the nearest half. */
const counts = z.number().nonnegative();
const vowel = z.enum(['fatha', 'kasra', 'damma']);

function note<
  Rule extends string,
  Code extends string,
  Values extends z.ZodRawShape,
>(rule: Rule, code: Code, values: Values) {
  return z.object({rule: z.literal(rule), code: z.literal(code), ...values});
}

/** Stored with a session as codes and values, so that it follows the interface's language. */
export const tajweedNoteSchema = z.discriminatedUnion('code', [
  /** A noon or tanween was said clearly where it merges into `letter`. */
  note('idgham', 'noonNotMerged', {letter}),
  /** A meem was passed over quickly where it merges into the next and is held. */
  note('idgham', 'meemNotMerged', {}),
  note('madd', 'maddShort', {counts, expected: counts}),
  note('ghunnah', 'ghunnahShort', {letter}),
  note('harakat', 'vowelChanged', {letter, expected: vowel, heard: vowel}),
  note('tafkhim', 'heavyMadeLight', {letter, heard: letter}),
  note('tafkhim', 'lightMadeHeavy', {letter, heard: letter}),
  note('qalqalah', 'noBounce', {letter}),
  /** The reciter stopped but kept the word's last vowel. */
  note('waqf', 'vowelKeptAtStop', {}),
  /** The reciter read on through a compulsory stop. */
  note('waqf', 'stopMissed', {}),
]);

export type TajweedNote = z.infer<typeof tajweedNoteSchema>;
