/** Runs on the audio thread, and posts the microphone's samples in buffers of a phone's size. */
declare class AudioWorkletProcessor {
  port: MessagePort;
}
declare function registerProcessor(
  name: string,
  processor: typeof AudioWorkletProcessor,
): void;

const BUFFER_SAMPLES = 1024;

class Capture extends AudioWorkletProcessor {
  private readonly buffer = new Float32Array(BUFFER_SAMPLES);
  private filled = 0;

  process([[samples]]: (Float32Array | undefined)[][]): boolean {
    for (const sample of samples ?? []) {
      this.buffer[this.filled++] = sample;
      if (this.filled === BUFFER_SAMPLES) {
        this.port.postMessage(this.buffer);
        this.filled = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', Capture);

export {};
