import type {Background, Notice} from '../../src/ports/Background';
import type {
  Device,
  Network,
  Orientation,
  Watched,
} from '../../src/ports/Device';
import type {Notifier} from '../../src/ports/Notifier';
import type {Player} from '../../src/ports/Player';

export class FakeWatched<T> implements Watched<T> {
  private value: T;
  private readonly watchers = new Set<(value: T) => void>();

  constructor(value: T) {
    this.value = value;
  }

  get = () => this.value;

  subscribe = (onChange: (value: T) => void) => {
    this.watchers.add(onChange);
    return () => {
      this.watchers.delete(onChange);
    };
  };

  set(value: T) {
    if (value !== this.value) {
      this.value = value;
      [...this.watchers].forEach(watcher => watcher(value));
    }
  }
}

export class FakeDevice implements Device {
  model = 'Test phone';
  language: Device['language'] = 'en';
  memory = 8 * 1024 ** 3;
  network = new FakeWatched<Network>('wifi');
  charging = new FakeWatched(false);
  foreground = new FakeWatched(true);
  awake = false;
  orientation: Orientation = 'auto';
  settingsOpened = 0;

  memoryBytes = () => this.memory;

  keepAwake = (on: boolean) => {
    this.awake = on;
  };

  setOrientation = (orientation: Orientation) => {
    this.orientation = orientation;
  };

  openSettings = async () => {
    this.settingsOpened++;
  };
}

export class FakePlayer implements Player {
  /** The pack's text files, by name. */
  readonly texts = new Map<string, string>();
  readonly played: {file: string; fromSeconds: number; toSeconds: number}[] =
    [];
  stops = 0;

  async readText(file: string) {
    return this.texts.get(file) ?? null;
  }

  async play(file: string, fromSeconds: number, toSeconds: number) {
    this.played.push({file, fromSeconds, toSeconds});
  }

  stop() {
    this.stops++;
  }
}

export class FakeNotifier implements Notifier {
  asked = 0;
  readonly posted: {notice: Notice; sessionId: string}[] = [];
  private readonly openers = new Set<(sessionId: string) => void>();

  async askPermission() {
    this.asked++;
  }

  async post(notice: Notice, sessionId: string) {
    this.posted.push({notice, sessionId});
  }

  onOpened(open: (sessionId: string) => void) {
    this.openers.add(open);
    return () => {
      this.openers.delete(open);
    };
  }

  tap(sessionId: string) {
    this.openers.forEach(open => open(sessionId));
  }
}

export class FakeBackground implements Background {
  /** The notices of the jobs being kept alive now. */
  readonly alive = new Set<Notice>();
  /** Call it to play the system waking the app on the charger. */
  chargingJob: (() => Promise<void>) | null = null;

  async keepAlive(notice: Notice, job: () => Promise<void>) {
    this.alive.add(notice);
    await job().finally(() => this.alive.delete(notice));
  }

  async whenCharging(job: (() => Promise<void>) | null) {
    this.chargingJob = job;
  }
}
