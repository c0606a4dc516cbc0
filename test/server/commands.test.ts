import {cpSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {exportName} from '../../server/exportName';
import {readSettings} from '../../server/settings';
import {type Instance, Site} from './support/site';
import {anUpload, clientOf, halfSent} from './support/uploads';

/** Two uploads, a deletion and an upload cut off by a kill, as 1.0.0 left them. Never regenerate it. */
const FIXTURE = join(__dirname, 'fixtures/1.0.0');
const INSTALL_ID = '11111111-1111-4111-8111-111111111111';

let site: Site;
let server: Instance;

beforeAll(async () => {
  site = await Site.create();
  await site.query(readFileSync(join(FIXTURE, 'database.sql'), 'utf8'));
  cpSync(join(FIXTURE, 'uploads'), site.uploadDir, {recursive: true});
  server = await site.start();
});

afterAll(() => site.destroy());

describe('npm run server', () => {
  it('names each setting that is missing or wrong', () => {
    expect(() =>
      readSettings({DATABASE_URL: '', PORT: 'http', TRUST_PROXY: 'true'}),
    ).toThrow(/^DATABASE_URL .*\nUPLOAD_DIR .*\nPORT .*\nTRUST_PROXY .*$/);
  });

  it('listens on this machine alone unless it is told otherwise', () => {
    const settings = readSettings({
      DATABASE_URL: ' postgresql://db/masma\r',
      UPLOAD_DIR: '/audio/',
      PORT: '',
      TRUST_PROXY: '::1, 10.0.0.0/8,',
    });
    expect(settings).toMatchObject({
      databaseUrl: 'postgresql://db/masma',
      uploadDir: '/audio',
      host: '127.0.0.1',
      port: 8080,
      trustProxy: ['::1', '10.0.0.0/8'],
    });
  });

  it("says when the folder, the database or the port can't be used, and shows no password", async () => {
    const nowhere = join(site.folder, 'nowhere');
    const results = await Promise.all(
      [
        {UPLOAD_DIR: nowhere},
        {
          DATABASE_URL: `postgres://masma:secret@localhost/masma?host=${nowhere}`,
        },
        {PORT: new URL(server.address).port},
      ].map(env => site.run(['server/main.ts'], env)),
    );
    expect(results).toEqual(
      [
        /^UPLOAD_DIR must be an existing folder.*nowhere.*\n$/,
        /^The database at DATABASE_URL can't be used: .*\n$/,
        /^Can't listen on HOST and PORT: .*in use.*\n$/,
      ].map(message => ({exitCode: 1, output: expect.stringMatching(message)})),
    );
    expect(results[1].output).not.toContain('secret');
  });
});

describe("release 1.0.0's data", () => {
  const runExport = (name: string) =>
    site.run(['server/export.ts', name], {INIT_CWD: site.folder});
  const readExport = (...path: string[]) =>
    readFileSync(join(site.folder, ...path));
  const manifestOf = (name: string) =>
    readExport(name, 'manifest.jsonl')
      .toString()
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line));

  it('opens, and loses only the upload that was cut off', async () => {
    expect((await site.uploads()).map(row => row.audio.length)).toEqual([
      3200, 1601,
    ]);
    expect(await site.orphans()).toEqual([]);
  });

  it('is exported as WAV files and a manifest, without install IDs', async () => {
    expect(await runExport('out')).toEqual({
      exitCode: 0,
      output: expect.stringContaining('2 of 2'),
    });
    const [first, second] = manifestOf('out');
    expect(first).toEqual({
      audio: `ordinary/shared/112001-112001.${first.voice}.aaaaaaaa-0000-4000-8000-000000000001.wav`,
      voice: expect.stringMatching(/^[0-9a-f]{16}$/),
      seconds: 0.1,
      passages: [{surah: 112, fromAyah: 1, toAyah: 1}],
      text: 'قُلۡ هُوَ ٱللَّهُ أَحَدٌ',
      phoneModel: 'Pixel 8',
    });
    expect(second).toMatchObject({seconds: 0.05, phoneModel: 'iPhone 13'});
    expect(second.audio).toContain('/001002-001002+103001-103001.');
    expect(second.voice).not.toBe(first.voice);

    const wav = readExport('out', first.audio);
    expect([
      wav.toString('latin1', 0, 4),
      wav.readUInt32LE(24),
      wav.readUInt32LE(40),
    ]).toEqual(['RIFF', 16000, 3200]);
    expect(wav.subarray(44).equals((await site.uploads())[0].audio)).toBe(true);
  });

  it("isn't exported over an earlier export", async () => {
    expect(await runExport('out')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('must be empty'),
    });
    expect(await runExport('out/manifest.jsonl')).toEqual({
      exitCode: 1,
      output: expect.stringContaining("can't be made a folder"),
    });
    expect(manifestOf('out')).toHaveLength(2);
  });

  it('can be deleted by its install, and an export names audio that has been lost', async () => {
    await clientOf(server).uploads.deleteAll(INSTALL_ID);
    expect(site.files()).toHaveLength(1);
    rmSync(join(site.uploadDir, site.files()[0]));
    const output = expect.stringContaining(
      'Left out aaaaaaaa-0000-4000-8000-000000000002',
    );
    expect(await runExport('later')).toEqual({exitCode: 1, output});
    expect(manifestOf('later')).toEqual([]);
  });
});

it('exports apart what is too long for training or for a file name', () => {
  const upload = anUpload();
  const night = {...upload, passages: Array(40).fill(upload.passages[0])};
  expect(exportName(upload, 301)).toMatch(/^long\//);
  expect(exportName(night, 60)).toMatch(/^long\//);
});

it("stops on SIGTERM in the middle of an upload, and removes that upload's file", async () => {
  const before = site.files();
  await halfSent(site, server);
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(site.files()).toEqual(before);
});
