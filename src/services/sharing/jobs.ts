import {z} from 'zod';
import {SAMPLE_RATE} from '../../model/audio/frame';
import {BYTES_PER_SAMPLE} from '../../model/audio/pcm';
import type {Format} from '../storage';

/** Four hours. The server refuses little more than that. */
export const MOST_AUDIO_BYTES = 4 * 3600 * SAMPLE_RATE * BYTES_PER_SAMPLE;

export const FIRST_WAIT_MS = 15_000;
export const LONGEST_WAIT_MS = 6 * 3_600_000;

/** Keeps the list far below what one stored value can hold. The oldest go first. */
export const MOST_JOBS = 5000;

const jobSchema = z.object({
  sessionId: z.string(),
  /** `failed`: there is nothing fit to send. Trouble with the server leaves a job `queued`. */
  state: z.enum(['queued', 'sent', 'failed']),
  remoteKey: z.uuid(),
  isChild: z.boolean(),
  attempts: z.int().min(0),
  /** When the last attempt was made, in milliseconds since 1970. */
  triedAt: z.number(),
});

export type UploadJob = z.infer<typeof jobSchema>;

export const JOBS_FORMAT: Format<UploadJob[]> = {
  version: 1,
  schema: z.array(jobSchema),
};

/** The time until the job's next attempt. It doubles with each failure. */
export function waitOf({attempts, triedAt}: UploadJob, now: number): number {
  const clockWasSetBack = now < triedAt;
  if (attempts === 0 || clockWasSetBack) {
    return 0;
  }
  const backoff = Math.min(
    FIRST_WAIT_MS * 2 ** (attempts - 1),
    LONGEST_WAIT_MS,
  );
  return Math.max(0, triedAt + backoff - now);
}
