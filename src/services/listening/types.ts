import type {Frame} from '../../model/audio/frame';
import type {SoundLevel} from '../../model/audio/LevelMeter';
import type {MicrophoneFault} from '../../ports/Microphone';

/** `mute`: the microphone gives nothing, or only zeros. `model`: the recogniser won't run. */
export type ListeningProblem = MicrophoneFault | 'mute' | 'model';

export interface ListeningState extends SoundLevel {
  /**
   * `suspended`: the app or the screen isn't in front. `interrupted`: there is a
   * problem, and it starts again by itself. `failed`: the problem needs the user.
   */
  phase:
    'idle' | 'starting' | 'listening' | 'suspended' | 'interrupted' | 'failed';
  problem: ListeningProblem | null;
}

export interface Listener {
  onFrames(frames: Frame[]): void;
  /** Exactly the 16 kHz samples that the recogniser heard, so a recording lines up with the frames. */
  onAudio?(samples: Float32Array): void;
  /** Audio was lost between the frames before this call and those after it. One gap may be reported twice. */
  onGap?(): void;
}

export interface ListeningRun {
  /** While its screen is hidden, a run releases the microphone and keeps its stream. */
  setVisible(visible: boolean): void;
  /** Releases the microphone, and resolves once the listener has had the last frames. */
  stop(): Promise<void>;
}
