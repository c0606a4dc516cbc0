import {rangeOf} from '../../src/model/memorisation/range';
import {MATCHED, MISSED} from '../../src/model/memorisation/result';
import {
  beginSession,
  type RecitationSession,
} from '../../src/model/memorisation/session';
import type {Rakah} from '../../src/model/prayer/rakah';
import type {Session} from '../../src/model/records/entry';
import type {PrayerSession} from '../../src/model/records/prayerSession';
import {createRecordings} from '../../src/services/recording';
import {createRecords} from '../../src/services/records';
import type {Documents} from '../../src/services/storage';
import {FakeFiles} from './storage';

const HOUR = 60 * 60 * 1000;

export const hoursAgo = (hours: number) =>
  new Date(Date.now() - hours * HOUR).toISOString();

/** "67:1-5" or "67:1". */
export function segment(passage: string) {
  const [surah, fromAyah, toAyah = fromAyah] = passage
    .split(/[:-]/)
    .map(Number);
  return {surah, fromAyah, toAyah};
}

/** Each rak'ah is its passages, such as "112:1-4 113:1-5", or whatever differs from a bare Fatiha. */
export function aPrayer(
  id: string,
  rakahs: (string | Partial<Rakah>)[],
  rest: Partial<PrayerSession> = {},
): PrayerSession {
  const startedAt = rest.startedAt ?? hoursAgo(1);
  return {
    id,
    state: 'final',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + HOUR / 2).toISOString(),
    rakahs: rakahs.map((rakah, i) => ({
      index: i + 1,
      fatihaComplete: true,
      segments: [],
      offTrackEvents: 0,
      slips: [],
      silent: false,
      joinedLate: false,
      passedOver: [],
      ...(typeof rakah === 'string'
        ? {segments: rakah.split(' ').map(segment)}
        : rakah),
    })),
    khatmaId: null,
    khatmaUpdate: null,
    audioPath: null,
    uploaded: false,
    recovered: false,
    ...rest,
  };
}

/** `missed` counts words from the passage's first, which is 0. */
export function aRecitation(
  id: string,
  passage: string,
  missed: number[] = [],
  rest: Partial<RecitationSession> = {},
): RecitationSession {
  const setup = {
    ...segment(passage),
    strictness: 'normal' as const,
    blockUntilCorrected: false,
    isChild: false,
  };
  const {first, last} = rangeOf(setup);
  const length = last - first + 1;
  return {
    ...beginSession(setup, {id, startedAt: hoursAgo(1), audioPath: null}),
    state: 'final',
    seconds: length,
    results: Array.from({length}, (_, i) => ({
      wordId: first + i,
      ...(missed.includes(i) ? MISSED : MATCHED),
      retried: false,
      tajweedNotes: [],
    })),
    score: Math.round(100 - (100 * missed.length) / length),
    ...rest,
  };
}

/** Prayers and recitations in turn, two a day, oldest first. */
export function manySessions(count: number): Session[] {
  return Array.from({length: count}, (_, i) => {
    const rest = {startedAt: hoursAgo(12 * (count - i))};
    const from = 1 + (i % 250);
    return i % 2 === 0
      ? aPrayer(
          `p${i}`,
          [`2:${from}-${from + 9}`, `2:${from + 10}-${from + 19}`],
          rest,
        )
      : aRecitation(`r${i}`, `${90 + (i % 25)}:1-3`, [i % 3, 3, 4], rest);
  });
}

export async function storeSessions(documents: Documents, sessions: Session[]) {
  const records = createRecords({
    documents,
    recordings: createRecordings(new FakeFiles()),
  });
  await records.load();
  for (const session of sessions) {
    await records.save(session);
  }
}
