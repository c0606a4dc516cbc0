import {eventually} from './support/eventually';
import {Cluster, hasPostgresPrograms} from './support/postgres';
import {type Instance, Site} from './support/site';
import {
  anUpload,
  clientOf,
  halfSent,
  send,
  type TestUpload,
} from './support/uploads';

let site: Site;

afterEach(() => site.destroy());

/** Eight phones send without a pause, so that the kill finds uploads at every stage. */
async function uploadUntilKilled(
  server: Instance,
  kill: () => Promise<unknown>,
) {
  const [tried, acknowledged]: TestUpload[][] = [[], []];
  let killing: Promise<unknown> | undefined;
  async function phone() {
    while (!killing) {
      const upload = anUpload();
      tried.push(upload);
      await send(server, upload);
      if (acknowledged.push(upload) >= 20) {
        killing ??= kill();
      }
    }
  }
  await Promise.allSettled(Array.from({length: 8}, phone));
  await killing;
  return {tried, acknowledged};
}

async function expectNothingLostOrLeft({
  tried,
  acknowledged,
}: Record<string, TestUpload[]>) {
  await eventually(async () => expect(await site.orphans()).toEqual([]));
  const stored = await site.uploads();
  const keys = acknowledged.map(upload => upload.remoteKey);
  expect(keys.length).toBeGreaterThanOrEqual(20);
  expect(stored.map(row => row.remote_key)).toEqual(
    expect.arrayContaining(keys),
  );
  for (const row of stored) {
    expect(
      tried
        .find(upload => upload.remoteKey === row.remote_key)!
        .audio.equals(row.audio),
    ).toBe(true);
  }
}

it('loses no acknowledged upload and leaves no orphan when the server is killed', async () => {
  site = await Site.create();
  const server = await site.start();
  const cutOff = await halfSent(site, server);
  const uploads = await uploadUntilKilled(server, () => server.kill());
  expect(await cutOff.answer).toEqual({});
  expect(await site.orphans()).not.toEqual([]);

  await site.start();
  expect(await site.orphans()).toEqual([]);
  await expectNothingLostOrLeft(uploads);
});

it("clears up after a killed instance, and leaves a living one's upload alone", async () => {
  site = await Site.create();
  const [doomed, living] = await Promise.all([site.start(), site.start()]);
  const upload = anUpload();
  await halfSent(site, doomed);
  const slow = await halfSent(site, living, upload);
  await doomed.kill();
  await eventually(() => expect(site.files()).toHaveLength(1));

  expect((await slow.finish()).status).toBe(201);
  expect((await site.uploads())[0].audio.equals(upload.audio)).toBe(true);
  expect(await site.orphans()).toEqual([]);
});

// The database that is killed is always one of the test's own, never TEST_DATABASE_URL's.
const withOwnCluster = hasPostgresPrograms || process.env.CI ? it : it.skip;

withOwnCluster(
  'loses no acknowledged upload and leaves no orphan when the database is killed',
  async () => {
    const cluster = new Cluster();
    site = new Site(cluster);
    await cluster.start();
    const server = await site.start();
    const cutOff = await halfSent(site, server);
    const uploads = await uploadUntilKilled(server, () => cluster.kill());

    expect((await cutOff.finish()).status).toBe(503);
    await expect(
      clientOf(server).uploads.deleteAll(anUpload().installId),
    ).rejects.toThrow(/503/);
    const health = () =>
      fetch(`${server.address}/health`).then(response => response.json());
    expect(await health()).toEqual({error: "The database can't be reached."});

    await cluster.start();
    await expectNothingLostOrLeft(uploads);
    expect(await health()).toEqual({status: 'ok'});
    await Promise.all(uploads.tried.map(upload => send(server, upload)));
    expect(site.files()).toHaveLength(uploads.tried.length);
  },
);
