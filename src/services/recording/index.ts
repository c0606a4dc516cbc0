import {SAMPLE_RATE} from '../../model/audio/frame';
import {BYTES_PER_SAMPLE, fromPcm, toPcm} from '../../model/audio/pcm';
import type {Files} from '../../ports/Files';

const FOLDER = 'recordings';
const EXTENSION = '.pcm';

/** One write, and so the most that a killed app loses: two seconds. */
const CHUNK_BYTES = 2 * SAMPLE_RATE * BYTES_PER_SAMPLE;

/** A disk that is a minute behind has failed. */
const MOST_WAITING_CHUNKS = 30;

export interface Recorder {
  add(samples: Float32Array): void;
  /** False when a write failed. The file then holds the audio up to there, with no hole in it. */
  close(): Promise<boolean>;
}

/** Each session's audio: 16 kHz mono 16-bit PCM with no header, so any beginning of it is whole. */
export interface Recordings {
  record(sessionId: string): Recorder;
  /** In samples. Null when the session has no audio. */
  length(sessionId: string): Promise<number | null>;
  /** 0 when the session has no audio. */
  bytes(sessionId: string): Promise<number>;
  /** Gives fewer samples at the end. */
  read(sessionId: string, from: number, count: number): Promise<Float32Array>;
  remove(sessionId: string): Promise<void>;
  sessionIds(): Promise<string[]>;
}

export function recordingPath(sessionId: string): string {
  return `${FOLDER}/${sessionId}${EXTENSION}`;
}

function createRecorder(files: Files, path: string): Recorder {
  const chunk = new Uint8Array(CHUNK_BYTES);
  let filled = 0;
  let waiting = 0;
  let whole = true;
  let writing = Promise.resolve();

  async function append(bytes: Uint8Array): Promise<void> {
    try {
      if (whole) {
        await files.append(path, bytes);
      }
    } catch {
      whole = false;
    }
    waiting--;
  }

  function flush(): void {
    whole &&= waiting < MOST_WAITING_CHUNKS;
    if (whole && filled > 0) {
      const bytes = chunk.slice(0, filled);
      waiting++;
      writing = writing.then(() => append(bytes));
    }
    filled = 0;
  }

  return {
    add(samples) {
      let bytes = toPcm(samples);
      while (bytes.length > 0) {
        const part = bytes.subarray(0, CHUNK_BYTES - filled);
        chunk.set(part, filled);
        filled += part.length;
        bytes = bytes.subarray(part.length);
        if (filled === CHUNK_BYTES) {
          flush();
        }
      }
    },
    async close() {
      flush();
      await writing;
      return whole;
    },
  };
}

export function createRecordings(files: Files): Recordings {
  return {
    record: id => createRecorder(files, recordingPath(id)),
    async length(id) {
      const bytes = await files.size(recordingPath(id));
      return bytes === null ? null : Math.floor(bytes / BYTES_PER_SAMPLE);
    },
    bytes: async id => (await files.size(recordingPath(id))) ?? 0,
    read: (id, from, count) =>
      files
        .read(
          recordingPath(id),
          from * BYTES_PER_SAMPLE,
          count * BYTES_PER_SAMPLE,
        )
        .then(fromPcm),
    remove: id => files.remove(recordingPath(id)),
    async sessionIds() {
      const names = await files.list(FOLDER);
      return names
        .filter(name => name.endsWith(EXTENSION))
        .map(name => name.slice(0, -EXTENSION.length));
    },
  };
}
