import {z} from 'zod';
import {isAyah} from '../quran';

export const KHATMA_KINDS = ['tarawih', 'qiyam'] as const;

const placeSchema = z
  .object({surah: z.int(), ayah: z.int()})
  .refine(({surah, ayah}) => isAyah(surah, ayah));

export const khatmaSchema = z
  .object({
    id: z.string(),
    kind: z.enum(KHATMA_KINDS),
    locked: z.boolean(),
    nextSurah: z.int(),
    nextAyah: z.int(),
    updatedAt: z.iso.datetime(),
    /** How many times it has reached 114:6. */
    completions: z.int().min(0),
    /** The prayer that put it where it is. Only that prayer's update can be undone. */
    movedBy: z.string().nullable(),
  })
  .refine(({nextSurah, nextAyah}) => isAyah(nextSurah, nextAyah));

/** What one prayer did to the locked khatma. */
export const khatmaUpdateSchema = z.object({
  kind: z.enum(KHATMA_KINDS),
  from: placeSchema,
  to: placeSchema,
  completed: z.boolean(),
  /** Where the night's passage began, when that wasn't `from`. */
  jumpedTo: placeSchema.nullable(),
  undone: z.boolean(),
});

export type KhatmaKind = (typeof KHATMA_KINDS)[number];
export type Khatma = z.infer<typeof khatmaSchema>;
export type KhatmaUpdate = z.infer<typeof khatmaUpdateSchema>;
