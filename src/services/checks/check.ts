import {FRAME_SAMPLES, framesIn, type Frame} from '../../model/audio/frame';
import {SecondPass} from '../../model/memorisation/SecondPass';
import type {
  Outcome,
  RecitationSession,
} from '../../model/memorisation/session';
import type {Checker} from '../../ports/Checker';
import type {Files} from '../../ports/Files';
import type {FrameStream} from '../../ports/Recogniser';
import type {Engine} from '../engine/engine';
import type {Recordings} from '../recording';
import {Progress} from './Progress';

/**
 * The work between two reads of the disk, which is well under one frame of the screen.
 * The reads are what lets the interface run: timers stop in the background.
 */
const STEP = framesIn(1);
/** A check that is taken up again gives the model this much of what came before. */
const RUN_UP = framesIn(2);
/** An engine that takes the app down with it mustn't do so at every launch. */
export const MOST_TRIES = 3;
/** Roughly the model's share of a check's time. */
const HEARING_SHARE = 0.9;

export interface CheckDeps {
  checker: Checker;
  engine: Pick<Engine, 'locate'>;
  files: Files;
  recordings: Recordings;
}

/** Is told the share that is done before each step. It stops the check by throwing. */
export type OnStep = (share: number) => void;

interface Job {
  frameCount: number;
  progress: Progress;
  audioAt(frame: number): Promise<Float32Array>;
  onStep: OnStep;
}

async function openChecker(
  {checker, engine}: CheckDeps,
  progress: Progress,
): Promise<FrameStream> {
  const located = await engine.locate();
  if (located === null || (await progress.countTry()) > MOST_TRIES) {
    throw new Error('There is no engine that runs');
  }
  return checker.open(located);
}

async function hear(
  stream: FrameStream,
  {frameCount, progress, audioAt, onStep}: Job,
): Promise<void> {
  const start = Math.max(0, progress.frameCount - RUN_UP);
  let given = start;
  let last: Frame[];
  try {
    for (let at = start; at < frameCount; at += STEP) {
      onStep((HEARING_SHARE * at) / frameCount);
      const frames = await stream.hear(await audioAt(at));
      if (given === start && frames.length > 0) {
        await progress.forgetTries();
      }
      await progress.add(given, frames);
      given += frames.length;
    }
  } finally {
    last = await stream.finish();
  }
  await progress.add(given, last);
}

async function judge(
  session: RecitationSession,
  {frameCount, progress, audioAt, onStep}: Job,
): Promise<Outcome> {
  const pass = new SecondPass(session);
  for (let at = 0; at < frameCount; at += STEP) {
    onStep(HEARING_SHARE + ((1 - HEARING_SHARE) * at) / frameCount);
    pass.hear(...(await Promise.all([audioAt(at), progress.read(at, STEP)])));
  }
  return pass.finish();
}

/** The second pass over one recording: the checker hears what it hasn't yet, and then the whole is judged. */
export async function check(
  deps: CheckDeps,
  session: RecitationSession,
  onStep: OnStep,
): Promise<Outcome> {
  const {files, recordings} = deps;
  const samples = await recordings.length(session.id);
  if (!samples) {
    throw new Error('The recording is gone');
  }
  const frameCount = Math.floor(samples / FRAME_SAMPLES);
  const progress = await Progress.open(files, session.id);
  const audioAt = (frame: number): Promise<Float32Array> =>
    recordings.read(
      session.id,
      frame * FRAME_SAMPLES,
      Math.min(STEP, frameCount - frame) * FRAME_SAMPLES,
    );
  const job = {frameCount, progress, audioAt, onStep};

  if (progress.frameCount < frameCount) {
    const stream = await openChecker(deps, progress);
    await hear(stream, job).finally(() => progress.forgetTries());
  }
  return judge(session, job);
}
