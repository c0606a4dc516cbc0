import type {Recordings} from '.';
import type {Records} from '../records';

/** The audio that no check is waiting for, which the user may remove to free space. */
export interface RecitationAudio {
  bytes(): Promise<number>;
  /** The certificates stay. */
  remove(): Promise<void>;
}

export function createRecitationAudio({
  records,
  recordings,
}: {
  records: Records;
  recordings: Recordings;
}): RecitationAudio {
  async function spareIds(): Promise<string[]> {
    const recorded = new Set(await recordings.sessionIds());
    return (await records.entries('recitation'))
      .filter(({id, checking}) => recorded.has(id) && !checking)
      .map(({id}) => id);
  }

  return {
    async bytes() {
      const sizes = await Promise.all((await spareIds()).map(recordings.bytes));
      return sizes.reduce((sum, size) => sum + size, 0);
    },
    async remove() {
      for (const id of await spareIds()) {
        await recordings.remove(id);
        await records.update('recitation', id, session => ({
          ...session,
          audioPath: null,
        }));
      }
    },
  };
}
