/** Google Play takes 200 MB in an app's base module. This leaves the rest for the app. */
export const MOST_PACK_BYTES = 140e6;
/** For the indexes, Ogg's pages and the encoder's overshoot. */
const OVERHEAD = 1.1;
const BITS_PER_SECOND = {least: 8000, most: 32000};

/** The best bit rate at which this much audio fits in so many bytes. */
export function bitRateFor(seconds: number, mostBytes: number): number {
  const bits = (8 * mostBytes) / OVERHEAD;
  if (bits / seconds < BITS_PER_SECOND.least) {
    const hours = Math.floor(bits / BITS_PER_SECOND.least / 3600);
    throw new Error(
      `The recordings last ${(seconds / 3600).toFixed(1)} hours, and a pack holds at most ${hours}. Choose a quicker reciter or fewer surahs.`,
    );
  }
  return Math.floor(Math.min(BITS_PER_SECOND.most, bits / seconds));
}
