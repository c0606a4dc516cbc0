import type {
  PrayerEvent,
  PrayerStatus,
  PrayerView,
} from '../../src/model/prayer/events';
import {PrayerFollower} from '../../src/model/prayer/PrayerFollower';
import type {Rakah} from '../../src/model/prayer/rakah';
import {ayahKey, wordKey, type AyahId} from '../../src/model/quran';
import type {HeardBlock} from '../../scripts/hearing';

type Change =
  | {page: number}
  | {status: PrayerStatus}
  | {green: string}
  | {red: string}
  | {cleared: string};

export type ScreenEvent = Change & {at: number};

export interface PrayerReplay {
  events: ScreenEvent[];
  rakahs: Rakah[];
  khatma?: string;
}

/** What the screen would have shown, and when. */
export async function replayPrayer(
  blocks: AsyncIterable<HeardBlock>,
  khatma: AyahId | null,
): Promise<PrayerReplay> {
  const follower = new PrayerFollower({khatma});
  let shown: PrayerView | undefined;
  const changesOf = (event: PrayerEvent): Change[] => {
    switch (event.type) {
      case 'green':
        return [{green: wordKey(event.word)}];
      case 'red':
        return [{red: ayahKey(event.ayah)}];
      case 'cleared':
        return [{cleared: ayahKey(event.ayah)}];
      case 'view': {
        const before = shown;
        const {page, status} = (shown = event.view);
        return [
          ...(page !== null && page !== before?.page ? [{page}] : []),
          ...(status !== before?.status ? [{status}] : []),
        ];
      }
      default:
        return [];
    }
  };
  const events: ScreenEvent[] = [];
  const note = (at: number, happened: PrayerEvent[]): number =>
    events.push(
      ...happened.flatMap(changesOf).map(change => ({at, ...change})),
    );

  note(0, [{type: 'view', view: follower.view}]);
  for await (const {frames, at} of blocks) {
    note(at, follower.hear(frames));
  }
  const outcome = follower.outcome();
  const next = outcome.khatma?.next ?? khatma;
  return {
    events,
    rakahs: outcome.rakahs,
    khatma: next === null ? undefined : ayahKey(next),
  };
}
