import {refOf, type AyahRef, type Rakah, type Segment} from '../prayer/rakah';
import {ayahId, getSurah, type AyahId} from '../quran';

/** Both ends belong to it. */
interface Run {
  first: AyahId;
  last: AyahId;
}

/** As many ayahs as a slip or a late resumption leaves out of a running passage. */
const WIDEST_GAP = 3;

function ayahsIn({first, last}: Run): number {
  return last - first + 1;
}

/** What the rak'ahs hold, in reading order, joined over gaps of so many ayahs. */
function runsOf(rakahs: Rakah[], gap: number): Run[] {
  const sorted = rakahs
    .flatMap(({segments}) => segments)
    .map(({surah, fromAyah, toAyah}) => ({
      first: ayahId(surah, fromAyah),
      last: ayahId(surah, toAyah),
    }))
    .sort((a, b) => a.first - b.first);
  const runs: Run[] = [];
  for (const next of sorted) {
    const run = runs.at(-1);
    if (run && next.first <= run.last + gap + 1) {
      run.last = Math.max(run.last, next.last);
    } else {
      runs.push(next);
    }
  }
  return runs;
}

/** The longest run, by which a prayer is named: its part in its first surah, and its end if that is in a later one. */
export function mainPassage(rakahs: Rakah[]): {
  passage: Segment | null;
  until?: AyahRef;
} {
  const [run] = runsOf(rakahs, WIDEST_GAP).sort(
    (a, b) => ayahsIn(b) - ayahsIn(a),
  );
  if (!run) {
    return {passage: null};
  }
  const [{surah, ayah: fromAyah}, until] = [refOf(run.first), refOf(run.last)];
  return until.surah === surah
    ? {passage: {surah, fromAyah, toAyah: until.ayah}}
    : {passage: {surah, fromAyah, toAyah: getSurah(surah).ayahCount}, until};
}

/** The different ayahs recited after al-Fatiha. */
export function countAyahs(rakahs: Rakah[]): number {
  return runsOf(rakahs, 0).reduce((sum, run) => sum + ayahsIn(run), 0);
}
