import {
  FRAME_SAMPLES,
  isVoiced,
  SAMPLE_RATE,
  type Frame,
} from '../../src/model/audio/frame';
import type {Cue} from './Dubbing';

/** Something to play into the microphone, at 16 kHz. */
export interface Act {
  name: string;
  frameCount: number;
  /** A script's piece has cues. A recording's has only its sound. */
  piece(
    fromFrame: number,
    toFrame: number,
  ): {samples: Float32Array; cues?: Cue[]};
}

const ROOM_LEVEL = 0.0005;
const VOICE_LEVEL = 0.12;
const LARGEST_FILE_MB = 100;

export function noise(
  length: number,
  level: number = ROOM_LEVEL,
): Float32Array {
  const samples = new Float32Array(length);
  for (let i = 0; i < length; i++) {
    samples[i] = (2 * Math.random() - 1) * level;
  }
  return samples;
}

/** Its sound is noise as loud as a voice, which moves the app's sound level. */
export function scriptAct(
  name: string,
  frames: Frame[],
  secondPass: Frame[] = frames,
): Act {
  return {
    name,
    frameCount: frames.length,
    piece(from, to) {
      const piece = frames.slice(from, to);
      const level = piece.some(isVoiced)
        ? VOICE_LEVEL * (0.5 + Math.random())
        : ROOM_LEVEL;
      return {
        samples: noise(piece.length * FRAME_SAMPLES, level),
        cues: piece.map((live, index) => ({
          live,
          checked: secondPass[from + index] ?? live,
        })),
      };
    },
  };
}

function toMono(audio: AudioBuffer): Float32Array {
  const mono = new Float32Array(audio.length);
  const channels = audio.numberOfChannels;
  for (let channel = 0; channel < channels; channel++) {
    audio.getChannelData(channel).forEach((sample, index) => {
      mono[index] += sample / channels;
    });
  }
  return mono;
}

/** Rejects with a message that names the file. */
export async function recordingAct(file: File): Promise<Act> {
  if (file.size > LARGEST_FILE_MB * 1e6) {
    throw new Error(
      `${file.name} is over ${LARGEST_FILE_MB} MB. Use npm run replay for it.`,
    );
  }
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const samples = await file
    .arrayBuffer()
    .then(bytes => decoder.decodeAudioData(bytes))
    .then(toMono, () => {
      throw new Error(
        `${file.name} isn't audio that this browser can read. Choose an mp3, m4a, wav or opus file.`,
      );
    });
  return {
    name: file.name,
    frameCount: Math.ceil(samples.length / FRAME_SAMPLES),
    piece: (from, to) => ({
      samples: samples.slice(from * FRAME_SAMPLES, to * FRAME_SAMPLES),
    }),
  };
}
