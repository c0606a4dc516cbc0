import type {Attempt} from './Judge';

/** What passes for a try at the awaited word, as against a cough or talk. */
const TRY = {fewestSounds: 3, mostSounds: 20, confidence: 0.5};

/** A word that is only begun may be taken up again, which is no mistake. */
export function breaksOff({
  verdict,
  hearing: {form, cutShort, peaks},
}: Attempt): boolean {
  const fewest = verdict.status === 'red' ? TRY.fewestSounds : Infinity;
  return (
    (cutShort && verdict.status !== 'green') ||
    peaks < Math.min(fewest, 0.6 * form.sounds.length)
  );
}

export function isTry(attempt: Attempt): boolean {
  const {peaks, confidence} = attempt.hearing;
  return (
    attempt.verdict.status !== 'grey' &&
    peaks >= TRY.fewestSounds &&
    peaks <= TRY.mostSounds &&
    confidence >= TRY.confidence
  );
}
