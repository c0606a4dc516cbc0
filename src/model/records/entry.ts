import {z} from 'zod';
import {mistakenWords} from '../memorisation/mistakes';
import {isPassage} from '../memorisation/range';
import type {RecitationSession} from '../memorisation/session';
import {ayahRefSchema, segmentSchema} from '../prayer/rakah';
import {WORD_COUNT} from '../quran';
import {mainPassage} from './passages';
import type {PrayerSession} from './prayerSession';

export interface Sessions {
  prayer: PrayerSession;
  recitation: RecitationSession;
}

export type SessionKind = keyof Sessions;
export type Session = Sessions[SessionKind];

export function isPrayer(session: Session): session is PrayerSession {
  return 'rakahs' in session;
}

export function kindOf(session: Session): SessionKind {
  return isPrayer(session) ? 'prayer' : 'recitation';
}

const passageSchema = segmentSchema.refine(isPassage);
const common = {id: z.string(), startedAt: z.iso.datetime()};

/** What a list needs of a finished session, so that no list opens sessions. */
export const entrySchema = z.discriminatedUnion('kind', [
  z.object({
    ...common,
    kind: z.literal('prayer'),
    passage: passageSchema.nullable(),
    /** Where the passage ends, when that is in a later surah. */
    until: ayahRefSchema.optional(),
    rakahs: z.int(),
  }),
  z.object({
    ...common,
    kind: z.literal('recitation'),
    passage: passageSchema,
    checking: z.boolean(),
    score: z.number().nullable(),
    mistakes: z.array(z.int().min(0).lt(WORD_COUNT)),
  }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type PrayerEntry = Extract<Entry, {kind: 'prayer'}>;

export function entryOf(session: Session): Entry {
  const {id, startedAt} = session;
  if (isPrayer(session)) {
    const {rakahs} = session;
    return {
      id,
      startedAt,
      kind: 'prayer',
      ...mainPassage(rakahs),
      rakahs: rakahs.length,
    };
  }
  const {surah, fromAyah, toAyah, state, score} = session;
  return {
    id,
    startedAt,
    kind: 'recitation',
    passage: {surah, fromAyah, toAyah},
    checking: state === 'checking',
    score,
    mistakes: mistakenWords(session),
  };
}

export function newestFirst(a: Entry, b: Entry): number {
  return a.startedAt < b.startedAt ? 1 : a.startedAt > b.startedAt ? -1 : 0;
}

/** Stops as soon as it has enough, so a long record costs no more than a short one. */
export function latestPrayers(entries: Entry[], count: number): Entry[] {
  const prayers: Entry[] = [];
  for (const entry of entries) {
    if (entry.kind === 'prayer' && prayers.push(entry) === count) {
      break;
    }
  }
  return prayers;
}
