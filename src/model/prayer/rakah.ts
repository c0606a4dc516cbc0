import {z} from 'zod';
import {getAyah, isAyah, type AyahId} from '../quran';

export const ayahRefSchema = z
  .object({surah: z.int(), ayah: z.int()})
  .refine(({surah, ayah}) => isAyah(surah, ayah));

export const segmentSchema = z.object({
  surah: z.int(),
  fromAyah: z.int(),
  toAyah: z.int(),
});

const slipSchema = z.object({
  /** The ayah that turned red. */
  at: ayahRefSchema,
  wentTo: ayahRefSchema,
  returned: z.boolean(),
});

export const rakahSchema = z.object({
  /** From 1. */
  index: z.int(),
  fatihaComplete: z.boolean(),
  segments: z.array(segmentSchema),
  offTrackEvents: z.int(),
  slips: z.array(slipSchema),
  /** Only its tasmi' was heard. */
  silent: z.boolean(),
  /** Listening began after its opening. */
  joinedLate: z.boolean(),
  /** Up to three ayahs left out between the previous rak'ah's stop and this one. */
  passedOver: z.array(segmentSchema),
});

export type AyahRef = z.infer<typeof ayahRefSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type Slip = z.infer<typeof slipSchema>;
export type Rakah = z.infer<typeof rakahSchema>;

export function refOf(id: AyahId): AyahRef {
  const {surah, number} = getAyah(id);
  return {surah, ayah: number};
}
