import type {Network} from '../../src/ports/Device';
import type {MicrophoneFault} from '../../src/ports/Microphone';

/** The phone that the browser pretends to be. */
export interface Conditions {
  memoryGb: number;
  network: Network;
  charging: boolean;
  foreground: boolean;
  sampled: boolean;
  /**
   * What is heard while nothing is played. In a `quiet` room the audio's clock runs on.
   * In a `still` one it stands, so that a slow test never meets a hint for silence.
   */
  microphone: 'browser' | 'quiet' | 'still' | MicrophoneFault;
  /** A `scripted` model hears scripts and nothing else. A `real` one hears sound too. */
  recogniser: 'real' | 'scripted';
  checker: 'real' | 'scripted';
  /** `standin` keeps uploads in memory and downloads the real engine. `tiny` has a made-up engine too. */
  backend: 'real' | 'standin' | 'tiny' | 'none';
}

/** The conditions last as long as the tab, under this key of its session storage. */
export const CONDITIONS_KEY = 'rehearsal';
