/** The reference reciter's pack: one Opus file an ayah, and one index a surah. */
import {z} from 'zod';
import {ayahOfWord, getAyah, type AyahId, type WordId} from '../quran';

export const PACK_VERSION = 1;

const seconds = z.number().nonnegative();
const span = z.tuple([seconds, seconds]);

const ayahTimesSchema = z.object({
  /** The ayah without the silence or the basmala before it. */
  whole: span,
  words: z.array(span),
});

export const surahIndexSchema = z.object({
  version: z.literal(PACK_VERSION),
  /** By the ayah's number. An ayah without audio has no entry. */
  ayahs: z.record(z.string(), ayahTimesSchema),
});

export type Span = z.infer<typeof span>;
export type AyahTimes = z.infer<typeof ayahTimesSchema>;
export type SurahIndex = z.infer<typeof surahIndexSchema>;

/** The arguments of `Player.play`. */
export interface Clip {
  file: string;
  fromSeconds: number;
  toSeconds: number;
}

export interface Clips {
  word: Clip;
  ayah: Clip;
}

function threeDigits(value: number): string {
  return String(value).padStart(3, '0');
}

export function indexFile(surah: number): string {
  return `${threeDigits(surah)}.json`;
}

export function audioFile(ayah: AyahId): string {
  const {surah, number} = getAyah(ayah);
  return `${threeDigits(surah)}${threeDigits(number)}.opus`;
}

/**
 * Where the pack has a word and its ayah, given the text of their surah's
 * index. Null when it lacks them; throws when the index is damaged.
 */
export function clipsOf(indexText: string | null, word: WordId): Clips | null {
  if (indexText === null) {
    return null;
  }
  const id = ayahOfWord(word);
  const {number, firstWord} = getAyah(id);
  const times = surahIndexSchema.parse(JSON.parse(indexText)).ayahs[number];
  const wordSpan = times?.words[word - firstWord];
  const clip = ([fromSeconds, toSeconds]: Span): Clip => ({
    file: audioFile(id),
    fromSeconds,
    toSeconds,
  });
  return wordSpan ? {word: clip(wordSpan), ayah: clip(times.whole)} : null;
}
