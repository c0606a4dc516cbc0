import type {Recordings} from '../recording';
import type {Records} from '../records';
import type {UploadJob} from './jobs';

/** About nine hours. A Ramadan without Wi-Fi would take five times as much. */
export const MOST_WAITING_BYTES = 1e9;

interface PrayerAudioDeps {
  records: Records;
  recordings: Recordings;
}

/** What can't be removed now is stranded, and found at the next launch. */
const ignore = (): void => {};

/** Newest first. */
async function recordedPrayers({
  records,
  recordings,
}: PrayerAudioDeps): Promise<string[]> {
  const prayers = await records.entries('prayer');
  const recorded = new Set(await recordings.sessionIds().catch(() => []));
  return prayers.map(({id}) => id).filter(id => recorded.has(id));
}

/** A prayer's audio is only there to be sent, and a night of it is hundreds of megabytes. */
export async function settlePrayer(
  {records, recordings}: PrayerAudioDeps,
  id: string,
  uploaded: boolean,
): Promise<void> {
  const settled = await records.update('prayer', id, prayer => ({
    ...prayer,
    uploaded,
    audioPath: null,
  }));
  if (settled) {
    await recordings.remove(id).catch(ignore);
  }
}

/** A kill between a prayer's write and its job's leaves audio that no job would send or remove. */
export async function settleStranded(
  deps: PrayerAudioDeps,
  jobs: () => UploadJob[],
): Promise<void> {
  for (const id of await recordedPrayers(deps)) {
    const state = jobs().find(job => job.sessionId === id)?.state;
    if (state !== 'queued') {
      await settlePrayer(deps, id, state === 'sent');
    }
  }
}

/** The oldest prayers, whose audio doesn't fit beside the newer ones'. */
export async function prayersOverAllowance(
  deps: PrayerAudioDeps,
): Promise<string[]> {
  const ids = await recordedPrayers(deps);
  const sizes = await Promise.all(ids.map(deps.recordings.bytes));
  let total = 0;
  return ids.filter((_, i) => (total += sizes[i]) > MOST_WAITING_BYTES);
}
