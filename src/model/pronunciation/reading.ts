import packed from '../../assets/generated/reading.json';
import {unpack} from './packing';

export interface Reading {
  sounds: Uint8Array;
  /** Word `w` is `sounds` from `wordStarts[w]` up to `wordStarts[w + 1]`. */
  wordStarts: Int32Array;
}

let reading: Reading | undefined;

function load(): Reading {
  const lengths = unpack(packed.wordLengths);
  const wordStarts = new Int32Array(lengths.length + 1);
  let end = 0;
  lengths.forEach((length, word) => {
    end += length;
    wordStarts[word + 1] = end;
  });
  return {sounds: unpack(packed.sounds), wordStarts};
}

/**
 * The whole Quran with each ayah started, joined through and paused at its
 * end. The arrays are shared: don't write to them.
 */
export function usualReading(): Reading {
  reading ??= load();
  return reading;
}
