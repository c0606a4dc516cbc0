import {hasMoved} from '../../model/records/khatma';
import type {PrayerSession} from '../../model/records/prayerSession';
import type {Records} from '../records';
import type {Khatmas} from './khatmas';

/** The khatma moves first: a kill between the two writes leaves a live prayer, which is concluded again. */
export async function conclude(
  {khatmas, records}: {khatmas: Khatmas; records: Records},
  live: PrayerSession,
): Promise<PrayerSession> {
  if (live.khatmaUpdate && hasMoved(live.khatmaUpdate)) {
    await khatmas.advance(live.id, live.khatmaUpdate);
  }
  const session: PrayerSession = {...live, state: 'final'};
  await records.save(session);
  return session;
}
