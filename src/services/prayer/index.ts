import {createSerial} from '../serial';
import {conclude} from './conclude';
import {LivePrayer, type PrayerDeps} from './LivePrayer';

export type {LivePrayer} from './LivePrayer';

export interface Prayer {
  /** Recovers the prayers that a kill cut short. Launch needn't wait for it: `start` does. */
  recover(): Promise<void>;
  start(): Promise<LivePrayer>;
  /** Undoes or redoes a prayer's update of its khatma, unless the khatma has been moved since. */
  setKhatmaUndone(prayerId: string, undone: boolean): Promise<void>;
}

export function createPrayer(deps: PrayerDeps): Prayer {
  const {records, khatmas} = deps;
  const inTurn = createSerial();
  let live: LivePrayer | undefined;

  async function recover(): Promise<void> {
    for (const session of await records.interrupted('prayer')) {
      if (session.rakahs.length > 0) {
        await conclude(deps, {...session, recovered: true});
      } else {
        await records.delete('prayer', session.id);
      }
    }
  }

  async function start(): Promise<LivePrayer> {
    await live?.stop();
    live = new LivePrayer(deps);
    return live;
  }

  async function setKhatmaUndone(id: string, undone: boolean): Promise<void> {
    const update = (await records.get('prayer', id))?.khatmaUpdate;
    if (
      update &&
      update.undone !== undone &&
      khatmas.store.getState()[update.kind].movedBy === id
    ) {
      const khatmaUpdate = {...update, undone};
      await khatmas.revise(khatmaUpdate);
      await records.update('prayer', id, session => ({
        ...session,
        khatmaUpdate,
      }));
    }
  }

  return {
    recover: () => inTurn(recover),
    start: () => inTurn(start),
    setKhatmaUndone: (id, undone) => inTurn(() => setKhatmaUndone(id, undone)),
  };
}
