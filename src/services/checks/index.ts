import type {i18n as I18n} from 'i18next';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {withSecondPass} from '../../model/memorisation/SecondPass';
import type {
  Outcome,
  RecitationSession,
} from '../../model/memorisation/session';
import type {Entry} from '../../model/records/entry';
import type {Ports} from '../../ports';
import type {Engine} from '../engine/engine';
import type {Listening} from '../listening';
import type {Records} from '../records';
import {createSerial} from '../serial';
import {check, type CheckDeps} from './check';
import {noticeOf} from './notices';
import {Progress} from './Progress';

const MOST_SECONDS_ON_BATTERY = 10 * 60;

export interface ChecksState {
  /** The session that is being checked now. */
  id: string | null;
  percent: number;
}

export interface Checks {
  store: StoreApi<ChecksState>;
  /** Takes up the checks that the last launch left, once the records have loaded. Launch needn't wait for it. */
  resume(): Promise<void>;
  /** Saves a session that has ended: as `checking` if it can have a second pass, and else as `final`. */
  submit(session: RecitationSession): Promise<RecitationSession>;
}

export interface ChecksDeps
  extends CheckDeps, Pick<Ports, 'device' | 'notifier' | 'background'> {
  engine: Pick<Engine, 'store' | 'locate'>;
  listening: Pick<Listening, 'store'>;
  records: Records;
  i18n: I18n;
}

export function needsCharger({seconds}: {seconds: number}): boolean {
  return seconds > MOST_SECONDS_ON_BATTERY;
}

const isChecking = (entry: Entry): boolean =>
  entry.kind === 'recitation' && entry.checking;

/** A system that refuses a wake or a notification only makes a check later, or quieter. */
const ignore = (): void => {};

const PUT_OFF = new Error('The check must wait');

export function createChecks(deps: ChecksDeps): Checks {
  const {records, listening, engine, files, i18n} = deps;
  const {device, notifier, background} = deps;
  const store = createStore<ChecksState>(() => ({id: null, percent: 0}));
  const inTurn = createSerial();
  /** The shortest first: someone is looking at that certificate. */
  let queue: {id: string; seconds: number}[] = [];

  function setQueue(next: typeof queue): void {
    queue = next.sort((a, b) => a.seconds - b.seconds);
    background.whenCharging(queue.length > 0 ? wake : null).catch(ignore);
  }

  const allBut = (id: string) => queue.filter(job => job.id !== id);
  const enqueue = ({id, seconds}: RecitationSession): void =>
    setQueue([...allBut(id), {id, seconds}]);

  function due(): string | undefined {
    return listening.store.getState().phase === 'idle'
      ? queue.find(job => !needsCharger(job) || device.charging.get())?.id
      : undefined;
  }

  function onStep(id: string, share: number): void {
    if (due() !== id) {
      throw PUT_OFF;
    }
    store.setState({id, percent: Math.floor(100 * share)});
  }

  /** With no outcome, the first pass stands. */
  async function settle(id: string, outcome: Outcome | null): Promise<void> {
    const final = await records.update('recitation', id, session =>
      outcome ? withSecondPass(session, outcome) : {...session, state: 'final'},
    );
    if (final && needsCharger(final)) {
      await notifier.post(noticeOf(i18n, final), id).catch(ignore);
    }
    setQueue(allBut(id));
  }

  async function attempt(session: RecitationSession): Promise<void> {
    const {id} = session;
    store.setState({id, percent: 0});
    try {
      await settle(id, await check(deps, session, share => onStep(id, share)));
    } catch (error) {
      if (error !== PUT_OFF) {
        await settle(id, null);
      }
    }
    store.setState({id: null});
  }

  async function work(): Promise<void> {
    for (let id = due(); id; id = due()) {
      const session = await records.get('recitation', id);
      if (session?.state === 'checking') {
        await background.keepAlive(noticeOf(i18n, session), () =>
          attempt(session),
        );
      } else {
        setQueue(allBut(id));
      }
    }
    const waiting = queue.map(({id}) => id);
    await Progress.removeAllBut(files, waiting).catch(ignore);
  }

  /** Resolves when no check is left that may run now. */
  function wake(): Promise<void> {
    return inTurn(work);
  }

  async function findWaiting(): Promise<void> {
    const entries = await records.entries('recitation');
    for (const {id} of entries.filter(isChecking)) {
      const session = await records.get('recitation', id);
      if (session) {
        enqueue(session);
      }
    }
    setQueue(queue);
  }

  device.charging.subscribe(wake);
  listening.store.subscribe(({phase}, before) => {
    if (phase === 'idle' && before.phase !== 'idle') {
      wake();
    }
  });
  records.onDeleted(id => {
    setQueue(allBut(id));
    wake();
  });

  return {
    store,

    resume() {
      // A wake on the charger asks for its job as soon as the app has started.
      if (records.store.getState().entries.some(isChecking)) {
        background.whenCharging(wake).catch(ignore);
      }
      inTurn(findWaiting);
      return wake();
    },

    async submit(ended) {
      const checkable =
        engine.store.getState().status === 'ready' &&
        ended.audioPath !== null &&
        ended.results.length > 0;
      const session: RecitationSession = {
        ...ended,
        state: checkable ? 'checking' : 'final',
      };
      await records.save(session);
      if (checkable) {
        enqueue(session);
        wake();
      }
      if (checkable && needsCharger(session) && device.foreground.get()) {
        notifier.askPermission().catch(ignore);
      }
      return session;
    },
  };
}
