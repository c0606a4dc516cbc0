import {z} from 'zod';
import {ayahRefSchema} from '../prayer/rakah';
import {isPassage, rangeOf, type Passage} from './range';
import {wordResultSchema, type WordResult} from './result';

export const STRICTNESSES = ['easy', 'normal', 'strict'] as const;
export type Strictness = (typeof STRICTNESSES)[number];

const setup = {
  surah: z.int(),
  fromAyah: z.int(),
  toAyah: z.int(),
  strictness: z.enum(STRICTNESSES),
  blockUntilCorrected: z.boolean(),
  isChild: z.boolean(),
};

function resultsFitRange(session: Passage & {results: WordResult[]}): boolean {
  const {first, last} = rangeOf(session);
  return session.results.every(
    ({wordId}, i) => wordId === first + i && wordId <= last,
  );
}

export const recitationSetupSchema = z.object(setup).refine(isPassage);

export const recitationSessionSchema = z
  .object({
    ...setup,
    id: z.string(),
    startedAt: z.iso.datetime(),
    state: z.enum(['live', 'checking', 'final']),
    audioPath: z.string().nullable(),
    /** The length of its audio. */
    seconds: z.number(),
    /** One for each word from the range's first, as far as the student came. */
    results: z.array(wordResultSchema),
    score: z.number().nullable(),
    /** The last passage outside the range that the student went to. */
    elsewhere: ayahRefSchema.nullable(),
    /** The second pass has been merged in. */
    checked: z.boolean(),
    /** The app was killed while listening, and this is what had been saved. */
    recovered: z.boolean(),
  })
  .refine(session => isPassage(session) && resultsFitRange(session));

export type RecitationSetup = z.infer<typeof recitationSetupSchema>;
export type RecitationSession = z.infer<typeof recitationSessionSchema>;

/** The part of a session that comes from listening to it. */
export type Outcome = Pick<
  RecitationSession,
  'results' | 'score' | 'elsewhere' | 'seconds'
>;

export function beginSession(
  chosen: RecitationSetup,
  identity: Pick<RecitationSession, 'id' | 'startedAt' | 'audioPath'>,
): RecitationSession {
  return {
    ...chosen,
    ...identity,
    state: 'live',
    seconds: 0,
    results: [],
    score: null,
    elsewhere: null,
    checked: false,
    recovered: false,
  };
}
