import {LiveRecitation} from '../../src/model/memorisation/LiveRecitation';
import {
  SecondPass,
  withSecondPass,
} from '../../src/model/memorisation/SecondPass';
import {beginSession} from '../../src/model/memorisation/session';
import {wordKey} from '../../src/model/quran';
import type {HeardBlock, Model} from '../../scripts/hearing';
import type {Job} from './jobs';

/** Tests a recording as the app would, with blocking off, and gives each judged word's colour. */
export async function replayRecite(
  job: Extract<Job, {mode: 'recite'}>,
  hear: (model: Model) => AsyncIterable<HeardBlock>,
): Promise<{words: Record<string, string>}> {
  let session = beginSession(
    {...job, blockUntilCorrected: false, isChild: false},
    {
      id: `${job.id}`,
      startedAt: new Date().toISOString(),
      audioPath: job.audio,
    },
  );
  const live = new LiveRecitation(session);
  for await (const {samples, frames} of hear('listener')) {
    live.hearAudio(samples);
    live.hear(frames);
  }
  live.end();
  session = {...session, ...live.outcome()};

  if (job.secondPass) {
    const pass = new SecondPass(session);
    for await (const {samples, frames} of hear('checker')) {
      pass.hear(samples, frames);
    }
    session = withSecondPass(session, pass.finish());
  }
  return {
    words: Object.fromEntries(
      session.results.map(({wordId, status}) => [wordKey(wordId), status]),
    ),
  };
}
