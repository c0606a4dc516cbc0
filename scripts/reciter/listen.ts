import {FRAME_SAMPLES, type Frame} from '../../src/model/audio/frame';
import type {AyahId} from '../../src/model/quran';
import type {AyahTimes} from '../../src/model/reciter/pack';
import {openModel, type Model} from '../hearing';
import {timeAyah} from './timing';

/** Each clip's frames. They are heard in one stream, since the checker is slow to open. */
export async function hearClips(
  clips: readonly Float32Array[],
  model: Model,
): Promise<Frame[][]> {
  const counts = clips.map(({length}) => Math.floor(length / FRAME_SAMPLES));
  const stream = await openModel(model);
  const heard: Frame[][] = [];
  for (const [i, clip] of clips.entries()) {
    heard.push(await stream.hear(clip.subarray(0, counts[i] * FRAME_SAMPLES)));
  }
  const frames = [...heard, await stream.finish()].flat();
  return counts.map(count => frames.splice(0, count));
}

/** As `timeAyah`. The checker is asked only about what the quicker listener doubts. */
export async function listen(
  ayah: AyahId,
  samples: Float32Array,
): Promise<AyahTimes | string> {
  const timeWith = async (model: Model) =>
    timeAyah(ayah, (await hearClips([samples], model))[0]);
  const times = await timeWith('listener');
  return typeof times === 'string' ? timeWith('checker') : times;
}
