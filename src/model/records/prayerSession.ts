import {z} from 'zod';
import {isPassage} from '../memorisation/range';
import {rakahSchema, type Rakah} from '../prayer/rakah';
import {khatmaUpdateSchema} from './khatma';

function namesRealAyahs({segments, passedOver}: Rakah): boolean {
  return [...segments, ...passedOver].every(isPassage);
}

export const prayerSessionSchema = z.object({
  id: z.string(),
  state: z.enum(['live', 'final']),
  startedAt: z.iso.datetime(),
  /** While it is live, the time of its last save. */
  endedAt: z.iso.datetime(),
  rakahs: z.array(rakahSchema.refine(namesRealAyahs)),
  khatmaId: z.string().nullable(),
  khatmaUpdate: khatmaUpdateSchema.nullable(),
  /** Null unless it was recorded for sharing. */
  audioPath: z.string().nullable(),
  uploaded: z.boolean(),
  /** The app was killed while listening, and this is what had been saved. */
  recovered: z.boolean(),
});

export type PrayerSession = z.infer<typeof prayerSessionSchema>;
