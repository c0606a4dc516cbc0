/** A process that answers the jobs that main.ts sends it, one at a time. */
import {parseAyahKey} from '../../src/model/quran';
import {hearFiles} from '../../scripts/hearing';
import type {Job} from './jobs';
import {replayPrayer} from './prayer';
import {replayRecite} from './recite';

export type Answer = {id: Job['id']; error?: string};

async function answer(job: Job): Promise<object> {
  return job.mode === 'recite'
    ? replayRecite(job, model => hearFiles([job.audio], model))
    : replayPrayer(
        hearFiles([job.audio]),
        job.khatma ? parseAyahKey(job.khatma) : null,
      );
}

process.on('message', async (job: Job) => {
  const result = await answer(job).catch((error: Error) => ({
    error: error.message,
  }));
  process.send!({id: job.id, ...result});
});
