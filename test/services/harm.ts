import type {FakePorts} from '../standins/ports';
import {launch, portsWithEngine} from './reciting';

export const A_DAY = 24 * 3_600_000;

export const sampledPhone = async () => ({
  ...(await portsWithEngine()),
  random: () => 0,
});

/** What the user has been shown as done. */
export const nothingYet = () => ({
  kept: [] as string[],
  deleted: [] as string[],
  withdrawn: false,
});
export type Promised = ReturnType<typeof nothingYet>;

/** Launches the app on what is on the disk, gives it a day on Wi-Fi, and names what is then wrong. */
export async function findHarm(ports: FakePorts, promised: Promised) {
  await ports.backend.engine.publish(new Uint8Array(100));
  const app = await launch(ports);
  await jest.advanceTimersByTimeAsync(A_DAY);

  const {entries} = app.records.store.getState();
  const listed = entries.map(({id}) => id);
  const sessions = [...ports.storage.items]
    .filter(([key]) => /^(prayer|recitation)\//.test(key))
    .map(([, text]) => JSON.parse(text).data);
  const needed = entries
    .filter(({kind}) => kind === 'recitation')
    .map(({id}) => `recordings/${id}.pcm`);
  const reached = sessions.map(({khatmaUpdate}) => khatmaUpdate?.to.ayah ?? 1);
  const harm = {
    lost: promised.kept.some(id => !listed.includes(id)),
    undeleted: promised.deleted.some(id => listed.includes(id)),
    unlisted: sessions.length !== listed.length,
    unfinished: sessions.some(({state}) => state !== 'final'),
    strayFile: [...ports.files.pieces.keys()].some(
      path => !needed.includes(path) && !path.startsWith('engine/'),
    ),
    khatmaAstray:
      app.khatmas.store.getState().tarawih.nextAyah !== Math.max(1, ...reached),
    noEngine: (await app.engine.locate()) === null,
    sentUnasked: promised.withdrawn && ports.backend.uploads.calls.length > 0,
  };
  return Object.keys(harm).filter(name => harm[name]);
}
