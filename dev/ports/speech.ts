import {releaseProxy, wrap, type Remote} from 'comlink';
import type {Checker} from '../../src/ports/Checker';
import type {FrameStream, Recogniser} from '../../src/ports/Recogniser';
import type {Speech} from './speech.worker';
import SpeechWorker from './speech.worker?worker';

function local(stream: Remote<FrameStream>): FrameStream {
  return {
    hear: samples => stream.hear(samples),
    finish: () => stream.finish().finally(() => stream[releaseProxy]()),
  };
}

/** Each model has a worker of its own, so that a check never holds up listening. */
function workerOnDemand(): () => Remote<Speech> {
  let worker: Remote<Speech> | undefined;
  return () => (worker ??= wrap<Speech>(new SpeechWorker()));
}

export function createWorkerRecogniser(): Recogniser {
  const worker = workerOnDemand();
  return {open: async () => local(await worker().openRecogniser())};
}

export function createWorkerChecker(): Checker {
  const worker = workerOnDemand();
  return {open: async engine => local(await worker().openChecker(engine))};
}
