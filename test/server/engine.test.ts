import {createHash, randomBytes} from 'node:crypto';
import {readFileSync, renameSync, writeFileSync} from 'node:fs';
import {LIMITS} from '../../server/limits';
import {type Instance, Site} from './support/site';
import {clientOf} from './support/uploads';

const {signal} = new AbortController();

let site: Site;
let server: Instance;

beforeAll(async () => {
  site = await Site.create();
  server = await site.start({TRUST_PROXY: '127.0.0.1'});
});

afterAll(() => site.destroy());

it('describes the engine, and serves it whole or in ranges', async () => {
  const {engine} = clientOf(server);
  const file = readFileSync(site.engineFile);
  const sha256 = createHash('sha256').update(file).digest('hex');
  const release = await engine.latest(signal);
  expect(release).toEqual({
    version: sha256.slice(0, 8),
    bytes: file.length,
    sha256,
  });

  expect(
    file
      .subarray(5000, 5300)
      .equals(await engine.read(release, 5000, 300, signal)),
  ).toBe(true);
  await expect(engine.read(release, file.length, 1, signal)).rejects.toThrow(
    /416/,
  );
  const whole = await fetch(`${server.address}/engine/${sha256}`);
  expect(file.equals(Buffer.from(await whole.arrayBuffer()))).toBe(true);
});

it("serves a replaced file as a new release, and none of it under the old one's hash", async () => {
  const {engine} = clientOf(server);
  const old = await engine.latest(signal);
  writeFileSync(`${site.engineFile}.new`, randomBytes(old.bytes));
  renameSync(`${site.engineFile}.new`, site.engineFile);
  await expect(engine.read(old, 0, 100, signal)).rejects.toThrow(/404/);
  expect((await engine.latest(signal)).version).not.toBe(old.version);
});

it("limits each caller's rate behind a proxy, and logs no forwarded address", async () => {
  const ask = (caller: string) =>
    fetch(`${server.address}/uploads`, {
      method: 'DELETE',
      headers: {'x-forwarded-for': caller},
    });
  for (let i = 0; i < LIMITS.requestsAMinute; i++) {
    expect(await (await ask('192.0.2.1')).text()).toContain('installId');
  }
  const refused = await ask('192.0.2.1');
  expect([refused.status, refused.headers.has('retry-after')]).toEqual([
    429,
    true,
  ]);
  expect(await refused.text()).toMatch(/rate limit/i);
  expect((await ask('192.0.2.2')).status).toBe(400);
  expect(server.output).not.toContain('192.0.2.');
});
