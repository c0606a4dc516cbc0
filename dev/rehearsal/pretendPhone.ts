import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Ports} from '../../src/ports';
import type {Notice} from '../../src/ports/Background';
import type {Orientation} from '../../src/ports/Device';
import {
  FakeBackground,
  FakeNotifier,
  FakeWatched,
} from '../../test/standins/device';
import type {Conditions} from './conditions';

/** What the app has asked of the phone's system. */
export interface SystemState {
  awake: boolean;
  orientation: Orientation;
  settingsOpened: boolean;
  notifications: {notice: Notice; sessionId: string}[];
}

export interface PretendPhone {
  ports: Pick<Ports, 'device' | 'notifier' | 'background'>;
  store: StoreApi<SystemState>;
  tapNotification(sessionId: string): void;
}

function browserLanguage(): 'ar' | 'en' {
  return navigator.languages
    .find(tag => /^(ar|en)\b/.test(tag))
    ?.startsWith('ar')
    ? 'ar'
    : 'en';
}

export function createPretendPhone(
  conditions: StoreApi<Conditions>,
): PretendPhone {
  const store = createStore<SystemState>(() => ({
    awake: false,
    orientation: 'auto',
    settingsOpened: false,
    notifications: [],
  }));
  const network = new FakeWatched(conditions.getState().network);
  const charging = new FakeWatched(conditions.getState().charging);
  const foreground = new FakeWatched(conditions.getState().foreground);
  const background = new FakeBackground();
  const taps = new FakeNotifier();

  function update(): void {
    const now = conditions.getState();
    network.set(now.network);
    charging.set(now.charging);
    foreground.set(now.foreground && !document.hidden);
  }
  conditions.subscribe(update);
  document.addEventListener('visibilitychange', update);
  charging.subscribe(on => on && background.chargingJob?.());

  let wakeLock: Promise<WakeLockSentinel | null> | null = null;
  function keepAwake(awake: boolean): void {
    store.setState({awake});
    wakeLock?.then(lock => lock?.release());
    // A browser that is saving its battery refuses.
    wakeLock = awake ? navigator.wakeLock.request().catch(() => null) : null;
  }

  const without = (id: string) =>
    store.getState().notifications.filter(({sessionId}) => sessionId !== id);

  return {
    store,
    tapNotification(sessionId) {
      store.setState({notifications: without(sessionId)});
      conditions.setState({foreground: true});
      taps.tap(sessionId);
    },
    ports: {
      background,
      device: {
        model: 'Browser',
        language: browserLanguage(),
        network,
        charging,
        foreground,
        memoryBytes: () => conditions.getState().memoryGb * 1024 ** 3,
        keepAwake,
        setOrientation: orientation => store.setState({orientation}),
        openSettings: async () => store.setState({settingsOpened: true}),
      },
      notifier: {
        askPermission: () => taps.askPermission(),
        onOpened: open => taps.onOpened(open),
        post: async (notice, sessionId) =>
          store.setState({
            notifications: [...without(sessionId), {notice, sessionId}],
          }),
      },
    },
  };
}
