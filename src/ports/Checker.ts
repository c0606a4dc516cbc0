import type {FrameStream} from './Recogniser';

/** The second pass's model: it hears seconds ahead, so its frames come late and are surer. */
export interface Checker {
  /** Rejects when the engine, named as `Files.locate` gives it, can't be loaded. */
  open(engine: string): Promise<FrameStream>;
}
