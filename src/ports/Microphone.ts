export interface MicrophoneListener {
  /** Mono samples of any length. The rate may change from one call to the next. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** A call, an alarm or a fault took the microphone. Close it and open it again. */
  onLost(): void;
}

export interface OpenMicrophone {
  close(): Promise<void>;
}

export interface Microphone {
  /** Asks for permission if it hasn't been decided. Rejects with a `MicrophoneError`. */
  open(listener: MicrophoneListener): Promise<OpenMicrophone>;
}

export type MicrophoneFault = 'denied' | 'missing' | 'busy';

export class MicrophoneError extends Error {
  readonly fault: MicrophoneFault;

  constructor(fault: MicrophoneFault) {
    super(`The microphone is ${fault}`);
    this.fault = fault;
  }
}
