import {FRAME_SAMPLES, type Frame} from '../../src/model/audio/frame';
import {fromPcm, toPcm} from '../../src/model/audio/pcm';
import type {FrameStream} from '../../src/ports/Recogniser';

/** What each model is to hear in one frame of a script. */
export interface Cue {
  live: Frame;
  checked: Frame;
}

/** A script's sound is random, so a frame's first samples tell it from every other. */
const TELLING_SAMPLES = 16;

function dub(
  stream: FrameStream,
  scripted: (audio: Float32Array) => Frame | undefined,
): FrameStream {
  const waiting: (Frame | undefined)[] = [];
  const replace = (frames: Frame[]) =>
    frames.map(frame => waiting.shift() ?? frame);
  return {
    hear(samples) {
      for (let start = 0; start < samples.length; start += FRAME_SAMPLES) {
        waiting.push(
          scripted(samples.subarray(start, start + TELLING_SAMPLES)),
        );
      }
      return stream.hear(samples).then(replace);
    },
    finish: () => stream.finish().then(replace),
  };
}

/**
 * A script has frames but no voice. This puts its frames in place of a model's, and
 * remembers the audio that they stood for, so that the second pass hears the script too.
 */
export class Dubbing {
  private cues: Cue[] = [];
  private readonly remembered = new Map<string, Frame>();

  cue(cues: Cue[]): void {
    this.cues.push(...cues);
  }

  live(stream: FrameStream): FrameStream {
    this.cues = [];
    return dub(stream, audio => {
      const cue = this.cues.shift();
      if (cue) {
        const asSaved = fromPcm(toPcm(audio));
        this.remembered.set(asSaved.join(), cue.checked);
      }
      return cue?.live;
    });
  }

  /** Frees what was kept for the second pass. */
  forget(): void {
    this.remembered.clear();
  }

  checked(stream: FrameStream): FrameStream {
    return dub(stream, audio => this.remembered.get(audio.join()));
  }
}
