import type {Microphone, OpenMicrophone} from '../../ports/Microphone';

/** Counted in ticks, so that one long stall of the app's own isn't blamed on the microphone. */
const TICK_MS = 1000;
const MUTE_TICKS = 4;

export interface WatchedListener {
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** The first real sound has come. */
  onAlive(): void;
  onTrouble(problem: 'busy' | 'mute'): void;
}

/**
 * Opens the microphone and notices when it dies without saying so: even the
 * stillest room is never all zeros. Nothing is reported once it is closed.
 */
export async function openWatched(
  microphone: Microphone,
  listener: WatchedListener,
): Promise<OpenMicrophone> {
  let closed = false;
  let alive = false;
  let muteTicks = 0;

  const opened = await microphone.open({
    onSamples(samples, sampleRate) {
      if (closed) {
        return;
      }
      if (samples.some(Boolean)) {
        muteTicks = 0;
        if (!alive) {
          alive = true;
          listener.onAlive();
        }
      }
      if (alive) {
        listener.onSamples(samples, sampleRate);
      }
    },
    onLost() {
      if (!closed) {
        listener.onTrouble('busy');
      }
    },
  });

  const watch = setInterval(() => {
    if (++muteTicks >= MUTE_TICKS) {
      listener.onTrouble('mute');
    }
  }, TICK_MS);

  return {
    async close() {
      closed = true;
      clearInterval(watch);
      // A recorder that the system has already torn down may refuse to close.
      await opened.close().catch(() => {});
    },
  };
}
