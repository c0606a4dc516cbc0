import type {Rakah, Segment} from '../prayer/rakah';

function ayahsIn({fromAyah, toAyah}: Segment): number {
  return toAyah - fromAyah + 1;
}

/** As many ayahs as a slip or a late resumption leaves out of a running passage. */
const WIDEST_GAP = 3;

function join(segments: Segment[], gap: number): Segment[] {
  const sorted = [...segments].sort(
    (a, b) => a.surah - b.surah || a.fromAyah - b.fromAyah,
  );
  const joined: Segment[] = [];
  for (const segment of sorted) {
    const last = joined.at(-1);
    if (
      last?.surah === segment.surah &&
      segment.fromAyah <= last.toAyah + gap + 1
    ) {
      last.toAyah = Math.max(last.toAyah, segment.toAyah);
    } else {
      joined.push({...segment});
    }
  }
  return joined;
}

/** The longest stretch of one surah across the rak'ahs, by which a prayer is named. */
export function mainPassage(rakahs: Rakah[]): Segment | null {
  const passages = join(
    rakahs.flatMap(rakah => rakah.segments),
    WIDEST_GAP,
  );
  return passages.sort((a, b) => ayahsIn(b) - ayahsIn(a))[0] ?? null;
}

/** The different ayahs recited after al-Fatiha. */
export function countAyahs(rakahs: Rakah[]): number {
  const passages = join(
    rakahs.flatMap(rakah => rakah.segments),
    0,
  );
  return passages.reduce((sum, passage) => sum + ayahsIn(passage), 0);
}
