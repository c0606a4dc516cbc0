import {createStore} from 'zustand/vanilla';
import {
  BLOCK_SAMPLES,
  FRAME_SAMPLES,
  FRAME_SECONDS,
  SAMPLE_RATE,
} from '../../src/model/audio/frame';
import {
  MicrophoneError,
  type Microphone,
  type MicrophoneListener,
  type OpenMicrophone,
} from '../../src/ports/Microphone';
import type {FrameStream} from '../../src/ports/Recogniser';
import {browserMicrophone} from '../ports/microphone';
import {noise, type Act} from './acts';
import type {Conditions} from './conditions';
import {Dubbing} from './Dubbing';
import {createSpeaker} from './speaker';

const BLOCK_FRAMES = BLOCK_SAMPLES / FRAME_SAMPLES;
const BLOCK_MS = BLOCK_FRAMES * FRAME_SECONDS * 1000;
const MOST_BLOCKS_AT_ONCE = 8;

export interface StageState {
  listening: boolean;
  playing: {name: string; seconds: number; length: number} | null;
  /** Times real time. At Infinity, acts go as fast as the app takes them in. */
  speed: number;
  aloud: boolean;
}

const sleep = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

function emptyRoom(samplesPerBlock: number): Microphone {
  return {
    async open(listener) {
      const timer = setInterval(
        () => listener.onSamples(noise(samplesPerBlock), SAMPLE_RATE),
        BLOCK_MS,
      );
      return {close: async () => clearInterval(timer)};
    },
  };
}

const ROOMS = {
  browser: browserMicrophone,
  quiet: emptyRoom(BLOCK_SAMPLES),
  still: emptyRoom(1),
};

/** What the app's microphone hears: an act while one is playing, and otherwise the room. */
export class Stage {
  readonly store = createStore<StageState>(() => ({
    listening: false,
    playing: null,
    speed: 1,
    aloud: true,
  }));
  readonly dubbing = new Dubbing();
  private readonly speak = createSpeaker();
  private listener: MicrophoneListener | null = null;
  private model: 'closed' | 'ready' | 'busy' = 'closed';
  private programme: Act[] | null = null;

  async openMicrophone(
    wanted: Conditions['microphone'],
    listener: MicrophoneListener,
  ): Promise<OpenMicrophone> {
    // An act needs no real microphone, so it plays on a computer that has none.
    const kind = wanted === 'browser' && this.programme ? 'quiet' : wanted;
    const room = await this.openRoom(kind, listener);
    this.setListener(listener);
    return {
      close: () => {
        if (this.listener === listener) {
          this.setListener(null);
        }
        return room.close();
      },
    };
  }

  /** Watches the recogniser's stream, so that an act never runs ahead of it. */
  pace(heard: FrameStream): FrameStream {
    const stream = this.dubbing.live(heard);
    this.model = 'ready';
    return {
      hear: samples => {
        this.model = 'busy';
        return stream.hear(samples).finally(() => (this.model = 'ready'));
      },
      finish: () => {
        this.model = 'closed';
        this.stop();
        return stream.finish();
      },
    };
  }

  /** Waits until the app listens. Resolves when all has been heard, or the session has ended. */
  async play(acts: Act[]): Promise<void> {
    this.programme = acts;
    const isOn = () => this.programme === acts;
    for (const act of acts) {
      await this.perform(act, isOn);
    }
    if (await this.appIsReady(isOn)) {
      // The app holds back a block until it is whole.
      this.listener?.onSamples(noise(BLOCK_SAMPLES), SAMPLE_RATE);
    }
    if (await this.appIsReady(isOn)) {
      this.stop();
    }
  }

  stop(): void {
    this.programme = null;
    this.store.setState({playing: null});
  }

  /** A call or an alarm takes the microphone. */
  interrupt(): void {
    this.listener?.onLost();
  }

  private async openRoom(
    kind: Conditions['microphone'],
    listener: MicrophoneListener,
  ): Promise<OpenMicrophone> {
    if (kind === 'denied' || kind === 'missing' || kind === 'busy') {
      throw new MicrophoneError(kind);
    }
    return ROOMS[kind].open({
      onLost: () => listener.onLost(),
      onSamples: (samples, rate) => {
        if (!this.programme) {
          listener.onSamples(samples, rate);
        }
      },
    });
  }

  private setListener(listener: MicrophoneListener | null): void {
    this.listener = listener;
    this.store.setState({listening: listener !== null});
  }

  private async appIsReady(isOn: () => boolean): Promise<boolean> {
    while (isOn() && !(this.listener && this.model === 'ready')) {
      await sleep(this.model === 'busy' ? 2 : 50);
    }
    return isOn();
  }

  private async perform(
    {name, frameCount, piece}: Act,
    isOn: () => boolean,
  ): Promise<void> {
    let due = performance.now();
    for (let frame = 0; frame < frameCount && isOn();) {
      this.store.setState({
        playing: {
          name,
          seconds: frame * FRAME_SECONDS,
          length: frameCount * FRAME_SECONDS,
        },
      });
      if (!(await this.appIsReady(isOn))) {
        return;
      }
      const {speed, aloud} = this.store.getState();
      const end = Math.min(
        frameCount,
        frame + BLOCK_FRAMES * Math.min(speed, MOST_BLOCKS_AT_ONCE),
      );
      const {samples, cues} = piece(frame, end);
      if (cues) {
        this.dubbing.cue(cues);
      } else if (aloud && speed === 1) {
        this.speak(samples);
      }
      this.listener?.onSamples(samples, SAMPLE_RATE);
      // A late timer is made up for, but a wait for the app isn't.
      due =
        Math.max(due, performance.now() - BLOCK_MS) +
        ((end - frame) * FRAME_SECONDS * 1000) / speed;
      frame = end;
      await sleep(due - performance.now());
    }
  }
}
