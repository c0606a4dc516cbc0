import {SAMPLE_RATE} from '../../src/model/audio/frame';
import {
  MicrophoneError,
  type Microphone,
  type MicrophoneFault,
  type MicrophoneListener,
} from '../../src/ports/Microphone';

export function tone(
  seconds: number,
  {rate = SAMPLE_RATE, hertz = 440, amplitude = 0.05} = {},
) {
  const samples = new Float32Array(Math.round(seconds * rate));
  for (let i = 0; i < samples.length; i++) {
    samples[i] = amplitude * Math.sin((2 * Math.PI * hertz * i) / rate);
  }
  return samples;
}

/** Lets waiting promises run. It uses no timer, so it works under fake ones too. */
export async function settle(turns = 200) {
  for (let turn = 0; turn < turns; turn++) {
    await undefined;
  }
}

export class FakeMicrophone implements Microphone {
  /** Makes `open` reject. */
  fault: MicrophoneFault | null = null;
  /** `open` waits for this, as it does for a permission dialog. */
  dialog: Promise<void> | null = null;
  attempts = 0;
  readonly listeners = new Set<MicrophoneListener>();

  get isOpen() {
    return this.listeners.size > 0;
  }

  async open(listener: MicrophoneListener) {
    this.attempts++;
    await this.dialog;
    if (this.fault) {
      throw new MicrophoneError(this.fault);
    }
    this.listeners.add(listener);
    return {
      close: async () => {
        this.listeners.delete(listener);
      },
    };
  }

  deliver(samples: Float32Array, rate = SAMPLE_RATE) {
    this.listeners.forEach(listener => listener.onSamples(samples, rate));
  }

  /** Delivers a tone in buffers of 120 ms, and lets the app take in each. */
  async play(seconds: number, {rate = SAMPLE_RATE, amplitude = 0.05} = {}) {
    const buffer = tone(0.12, {rate, amplitude, hertz: 400});
    await settle();
    for (let count = Math.ceil(seconds / 0.12 - 1e-9); count > 0; count--) {
      this.deliver(buffer, rate);
      await settle(20);
    }
    await settle();
  }

  /** A call or an alarm takes the microphone. */
  lose() {
    this.listeners.forEach(listener => listener.onLost());
  }
}
