import {z} from 'zod';
import {pastFatiha, type KhatmaMove} from '../prayer/khatmaMove';
import {ayahRefSchema, refOf, type AyahRef} from '../prayer/rakah';
import {ayahId, getAyah, isAyah, WORD_COUNT, type AyahId} from '../quran';

export const KHATMA_KINDS = ['tarawih', 'qiyam'] as const;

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
  from: ayahRefSchema,
  to: ayahRefSchema,
  completed: z.boolean(),
  /** Where the night's passage began, when that wasn't `from`. */
  jumpedTo: ayahRefSchema.nullable(),
  undone: z.boolean(),
});

export type KhatmaKind = (typeof KHATMA_KINDS)[number];
export type Khatma = z.infer<typeof khatmaSchema>;
export type KhatmaUpdate = z.infer<typeof khatmaUpdateSchema>;

const BEGINNING = pastFatiha(0);

export function ayahAt({surah, ayah}: AyahRef): AyahId {
  return ayahId(surah, ayah);
}

export function positionOf({nextSurah, nextAyah}: Khatma): AyahId {
  return ayahId(nextSurah, nextAyah);
}

/** Where the imam is expected after al-Fatiha. */
export function resumesAt(khatma: Khatma): AyahId {
  return pastFatiha(positionOf(khatma));
}

/** The share of the Quran that lies before an ayah, by words, since ayahs differ so in length. */
export function progressAt(ayah: AyahId): number {
  return ayah <= BEGINNING ? 0 : getAyah(ayah).firstWord / WORD_COUNT;
}

export function newKhatma(
  id: string,
  kind: KhatmaKind,
  updatedAt: string,
): Khatma {
  const {surah, ayah} = refOf(BEGINNING);
  return {
    id,
    kind,
    locked: false,
    nextSurah: surah,
    nextAyah: ayah,
    updatedAt,
    completions: 0,
    movedBy: null,
  };
}

export function updateOf(
  khatma: Khatma,
  move: KhatmaMove | null,
): KhatmaUpdate {
  const from = refOf(positionOf(khatma));
  return {
    kind: khatma.kind,
    from,
    to: move ? refOf(pastFatiha(move.next)) : from,
    completed: move?.completed ?? false,
    jumpedTo: move && move.jumpedTo !== null ? refOf(move.jumpedTo) : null,
    undone: false,
  };
}

export function hasMoved({from, to, completed}: KhatmaUpdate): boolean {
  return completed || ayahAt(from) !== ayahAt(to);
}

/** What an update changes in its khatma, or changes back once it is undone. */
export function changesFor(
  {completions}: Khatma,
  {from, to, completed, undone}: KhatmaUpdate,
): Partial<Khatma> {
  const {surah, ayah} = undone ? from : to;
  const step = undone ? -1 : 1;
  return {
    nextSurah: surah,
    nextAyah: ayah,
    completions: Math.max(0, completions + (completed ? step : 0)),
  };
}
