import type {Frame} from '../../model/audio/frame';
import {SOUND_COUNT} from '../../model/pronunciation/sounds';
import type {Files} from '../../ports/Files';
import {removeAllBut} from '../removeAllBut';

const FOLDER = 'checks';

/** A frame on the disk: its sounds and then its voice, as 32-bit floats. */
const ROW = SOUND_COUNT + 1;
const ROW_BYTES = ROW * Float32Array.BYTES_PER_ELEMENT;

/** Another layout takes another name, and so begins afresh. */
const framesPath = (id: string): string => `${FOLDER}/${id}.v1.frames`;
/** One byte for each try. */
const triesPath = (id: string): string => `${FOLDER}/${id}.tries`;

function encode(frames: readonly Frame[]): Uint8Array {
  const rows = new Float32Array(frames.length * ROW);
  frames.forEach(({sounds, voice}, i) => {
    rows.set(sounds, i * ROW);
    rows[i * ROW + SOUND_COUNT] = voice;
  });
  return new Uint8Array(rows.buffer);
}

function decode(bytes: Uint8Array): Frame[] {
  // The copy aligns the bytes, which may start anywhere in their buffer.
  const rows = new Float32Array(new Uint8Array(bytes).buffer);
  return Array.from({length: rows.length / ROW}, (_, i) => ({
    sounds: rows.subarray(i * ROW, i * ROW + SOUND_COUNT),
    voice: rows[i * ROW + SOUND_COUNT],
  }));
}

/** What the checker has heard of one recording, kept on the disk so that a check goes on where it was cut. */
export class Progress {
  private readonly files: Files;
  private readonly id: string;
  private bytes: number;

  private constructor(files: Files, id: string, bytes: number) {
    this.files = files;
    this.id = id;
    this.bytes = bytes;
  }

  static async open(files: Files, id: string): Promise<Progress> {
    return new Progress(files, id, (await files.size(framesPath(id))) ?? 0);
  }

  static async removeAllBut(files: Files, ids: string[]): Promise<void> {
    const kept = [...ids.map(framesPath), ...ids.map(triesPath)];
    await removeAllBut(files, FOLDER, kept);
  }

  get frameCount(): number {
    return Math.floor(this.bytes / ROW_BYTES);
  }

  /** Keeps what is new of the frames from number `first`, to the byte: a kill may have left half a frame. */
  async add(first: number, frames: readonly Frame[]): Promise<void> {
    const fresh = encode(frames).slice(this.bytes - first * ROW_BYTES);
    if (fresh.length > 0) {
      await this.files.append(framesPath(this.id), fresh);
      this.bytes += fresh.length;
    }
  }

  read(first: number, count: number): Promise<Frame[]> {
    return this.files
      .read(framesPath(this.id), first * ROW_BYTES, count * ROW_BYTES)
      .then(decode);
  }

  /** Counts one more try, and gives the count. */
  async countTry(): Promise<number> {
    await this.files.append(triesPath(this.id), new Uint8Array(1));
    return (await this.files.size(triesPath(this.id))) ?? 0;
  }

  forgetTries(): Promise<void> {
    return this.files.remove(triesPath(this.id));
  }
}
