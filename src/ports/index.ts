import type {Background} from './Background';
import type {Checker} from './Checker';
import type {Device} from './Device';
import type {EngineSource} from './EngineSource';
import type {Files} from './Files';
import type {Microphone} from './Microphone';
import type {Notifier} from './Notifier';
import type {Player} from './Player';
import type {Recogniser} from './Recogniser';
import type {Storage} from './Storage';
import type {UploadClient} from './UploadClient';

export interface Backend {
  uploads: UploadClient;
  engine: EngineSource;
}

/** Everything outside the app. An entry point builds these and hands them to `App`. */
export interface Ports {
  microphone: Microphone;
  recogniser: Recogniser;
  checker: Checker;
  storage: Storage;
  files: Files;
  device: Device;
  player: Player;
  notifier: Notifier;
  background: Background;
  /** Null in a build without a backend address. */
  backend: Backend | null;
  /** From 0 up to 1, as `Math.random`. */
  random(): number;
}
