import {z} from 'zod';
import {letter, tajweedNoteSchema} from '../tajweed/note';

/** Stored as a code with values, so that it follows the interface's language. */
const reasonSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'matched', // green
      'corrected', // green: put right during the recitation
      'saidAgain', // green: put right with "Say it again slowly"
      'missed', // red: left out
      'skipped', // red: passed with the Skip button
      'hinted', // amber
      'unclear', // grey: heard too poorly to judge
      'interrupted', // grey: it fell where the microphone was off
    ]),
  }),
  /** `close` is green, `different` red; `percent` is the similarity. */
  z.object({code: z.enum(['close', 'different']), percent: z.number()}),
  /** Red, with one letter said for another and the rest right. */
  z.object({code: z.literal('wrongLetter'), expected: letter, heard: letter}),
  /** Red, with another vowel on that letter and the rest right. */
  z.object({code: z.literal('wrongVowel'), letter}),
]);

export const wordResultSchema = z.object({
  wordId: z.number(),
  status: z.enum(['green', 'red', 'amber', 'grey']),
  /** What was said in the word's place, in Arabic letters. A correction keeps it. */
  heard: z.string().nullable(),
  reason: reasonSchema,
  retried: z.boolean(),
  tajweedNotes: z.array(tajweedNoteSchema),
});

export type Reason = z.infer<typeof reasonSchema>;
export type WordResult = z.infer<typeof wordResultSchema>;
export type WordStatus = WordResult['status'];

/** What one attempt at a word deserves. */
export type Verdict = Pick<WordResult, 'status' | 'heard' | 'reason'>;

function plain(status: WordStatus, reason: Reason): Verdict {
  return {status, heard: null, reason};
}

export const MATCHED = plain('green', {code: 'matched'});
export const MISSED = plain('red', {code: 'missed'});
export const SKIPPED = plain('red', {code: 'skipped'});
export const HINTED = plain('amber', {code: 'hinted'});
export const UNCLEAR = plain('grey', {code: 'unclear'});
export const INTERRUPTED = plain('grey', {code: 'interrupted'});

/** Nothing that is heard later changes a hinted or a skipped word. */
export function isFixed({reason}: Verdict): boolean {
  return reason.code === 'hinted' || reason.code === 'skipped';
}
