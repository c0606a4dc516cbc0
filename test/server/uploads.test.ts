import {randomBytes, randomUUID} from 'node:crypto';
import {renameSync} from 'node:fs';
import {LIMITS} from '../../server/limits';
import {MOST_AUDIO_BYTES} from '../../src/services/sharing/jobs';
import {eventually} from './support/eventually';
import {type Instance, Site} from './support/site';
import {
  anUpload,
  clientOf,
  formOf,
  halfSent,
  send,
  slowUpload,
} from './support/uploads';

let site: Site;
let server: Instance;
let second: Instance;

beforeAll(async () => {
  site = await Site.create();
  // Both meet an empty database, and migrate it at the same time.
  [server, second] = await Promise.all([site.start(), site.start()]);
});

afterEach(async () => {
  await eventually(async () => expect(await site.orphans()).toEqual([]));
  for (const row of await site.query(
    'SELECT DISTINCT install_id FROM uploads',
  )) {
    await deleteAll(row.install_id);
  }
});

afterAll(() => site.destroy());

const deleteAll = (installId: string) =>
  clientOf(second).uploads.deleteAll(installId);

async function put(key: string, init: RequestInit) {
  const response = await fetch(`${server.address}/uploads/${key}`, {
    method: 'PUT',
    ...init,
  });
  return {status: response.status, body: await response.text()};
}

describe('PUT /uploads/{remoteKey}', () => {
  it('stores the audio and the shared fields, and nothing else', async () => {
    const upload = anUpload({phoneModel: `Abu 'Umar's "phone"; -- $1`});
    await send(server, upload);
    const [{audio, ...row}] = await site.uploads();
    expect(row).toEqual({
      remote_key: upload.remoteKey,
      install_id: upload.installId,
      recognised_text: upload.recognisedText,
      passages: upload.passages,
      phone_model: upload.phoneModel,
      file: expect.any(String),
      bytes: String(upload.audio.length),
    });
    expect(audio.equals(upload.audio)).toBe(true);
  });

  it('keeps one copy of an upload that is repeated, at once and on two instances', async () => {
    const upload = anUpload();
    await Promise.all(
      [server, second, server, second].map(to => send(to, upload)),
    );
    await send(server, {
      ...upload,
      remoteKey: upload.remoteKey.toUpperCase(),
      installId: upload.installId.toUpperCase(),
    });
    expect(
      (await site.uploads()).map(({audio}) => audio.equals(upload.audio)),
    ).toEqual([true]);
    expect(site.files()).toHaveLength(1);
  });

  it("can't overwrite another install's upload, even one that overtakes it", async () => {
    const first = anUpload();
    const late = await halfSent(
      site,
      server,
      anUpload({remoteKey: first.remoteKey}),
    );
    await send(second, first);
    expect((await late.finish()).status).toBe(409);
    await expect(
      send(server, anUpload({remoteKey: first.remoteKey})),
    ).rejects.toThrow(/409.*remoteKey/);
    const [row] = await site.uploads();
    expect([row.install_id, row.audio.equals(first.audio)]).toEqual([
      first.installId,
      true,
    ]);
  });

  it('keeps the stored copy, and no other file, when a repeat breaks off', async () => {
    const upload = anUpload();
    await send(server, upload);
    (await halfSent(site, server, upload)).hangUp();
    await eventually(() => expect(site.files()).toHaveLength(1));
    expect((await site.uploads())[0].audio.equals(upload.audio)).toBe(true);
  });

  it('says that it is unavailable while its folder is gone, and then recovers', async () => {
    renameSync(site.uploadDir, `${site.uploadDir}-unmounted`);
    const refused = await send(server, anUpload()).catch(
      error => error.message,
    );
    const health = await (await fetch(`${server.address}/health`)).json();
    renameSync(`${site.uploadDir}-unmounted`, site.uploadDir);
    expect(refused).toMatch(/503/);
    expect(health).toEqual({error: "The upload folder can't be written."});
    await send(server, anUpload());
  });
});

describe('a bad upload is refused by name and leaves no file', () => {
  const set = (name: string, value: string | Blob) => (form: FormData) =>
    form.set(name, value);
  const beforeAudio = (name: string, value: string) => (form: FormData) => {
    const audio = form.get('audio')!;
    form.delete('audio');
    form.append(name, value);
    form.append('audio', audio);
  };

  async function expectRefusal(
    answer: Promise<object>,
    status: number,
    name: string,
  ) {
    expect(await answer).toEqual({status, body: expect.stringContaining(name)});
    expect(site.files()).toEqual([]);
    expect(await site.uploads()).toEqual([]);
  }

  it.each<[string, number, string, (form: FormData) => void]>([
    ['a malformed install ID', 400, 'installId', set('installId', 'me')],
    ['a missing field', 400, 'phoneModel', form => form.delete('phoneModel')],
    [
      'a long phone model',
      400,
      'phoneModel',
      set('phoneModel', 'x'.repeat(201)),
    ],
    ['a NUL in the text', 400, 'recognisedText', set('recognisedText', 'a\0b')],
    [
      'too much text',
      413,
      'recognisedText',
      set('recognisedText', 'x'.repeat(LIMITS.fieldBytes + 1)),
    ],
    ["passages that aren't JSON", 400, 'passages', set('passages', '112:1')],
    ['no passages', 400, 'passages', set('passages', '[]')],
    [
      'surah 115',
      400,
      'passages.0.surah',
      set('passages', '[{"surah":115,"fromAyah":1,"toAyah":1}]'),
    ],
    [
      'a backward passage',
      400,
      'fromAyah',
      set('passages', '[{"surah":2,"fromAyah":9,"toAyah":1}]'),
    ],
    ['an unknown field', 400, 'email', beforeAudio('email', 'me@example.org')],
    [
      'a field given twice',
      400,
      'installId',
      beforeAudio('installId', randomUUID()),
    ],
    ['a field after the audio', 400, 'email', set('email', 'me@example.org')],
    [
      'a second file',
      400,
      'photo',
      set('photo', new Blob([randomBytes(200_000)])),
    ],
    ['no audio', 400, 'audio', form => form.delete('audio')],
    ['empty audio', 400, 'audio', set('audio', new Blob())],
  ])('%s', async (_, status, name, spoil) => {
    const body = formOf(anUpload());
    spoil(body);
    await expectRefusal(put(randomUUID(), {body}), status, name);
  });

  it.each(['recording-1', '..%2F..%2Fengine.onnx', 'k'.repeat(101)])(
    'the key %s',
    async key => {
      await expectRefusal(
        put(key, {body: formOf(anUpload())}),
        400,
        'remoteKey',
      );
    },
  );

  it("a body that isn't a form", async () => {
    const init = {body: '{}', headers: {'content-type': 'application/json'}};
    await expectRefusal(put(randomUUID(), init), 415, 'multipart/form-data');
  });

  it('a form without a boundary', async () => {
    const init = {
      body: 'audio',
      headers: {'content-type': 'multipart/form-data'},
    };
    await expectRefusal(put(randomUUID(), init), 400, 'body');
  });

  it.each([300, 2000, 200_000])(
    'a form cut off after %d bytes',
    async bytes => {
      const whole = new Response(formOf(anUpload()));
      const body = (await whole.arrayBuffer()).slice(0, bytes);
      await expectRefusal(
        put(randomUUID(), {body, headers: whole.headers}),
        400,
        'body',
      );
    },
  );

  it('a body over the limit, before any of it is sent', async () => {
    const slow = await slowUpload(server, anUpload(), {
      'content-length': LIMITS.uploadBytes + 1,
    });
    await expectRefusal(slow.answer, 413, '500 MB');
  });
});

describe('limits', () => {
  it('has room for the longest recording that the app sends', () => {
    expect(MOST_AUDIO_BYTES).toBeGreaterThan(3 * 3600 * 32_000);
    expect(MOST_AUDIO_BYTES + 4 * LIMITS.fieldBytes).toBeLessThan(
      LIMITS.uploadBytes,
    );
  });

  it("counts stored and arriving audio against an install's allowance", async () => {
    const {installId} = anUpload();
    await send(server, anUpload({installId}));
    await site.query('UPDATE uploads SET bytes = $1', [
      LIMITS.installBytes - 500_000,
    ]);
    const fits = anUpload({installId});
    const arriving = await halfSent(site, server, fits);
    await expect(send(second, anUpload({installId}))).rejects.toThrow(
      /413.*one install/,
    );
    expect((await arriving.finish()).status).toBe(201);
    await send(server, fits);
    await send(server, anUpload());
  });
});

describe('DELETE /uploads', () => {
  it("removes one install's rows and files, and lets it share again", async () => {
    const [mine, theirs] = [anUpload(), anUpload()];
    await Promise.all(
      [mine, anUpload({installId: mine.installId}), theirs].map(one =>
        send(server, one),
      ),
    );
    await deleteAll(mine.installId);
    expect((await site.uploads()).map(row => row.install_id)).toEqual([
      theirs.installId,
    ]);
    expect(site.files()).toHaveLength(1);
    await deleteAll(mine.installId);
    await send(server, mine);
  });

  it('wins against an upload whose audio is arriving at another instance', async () => {
    const upload = anUpload();
    const arriving = await halfSent(site, server, upload);
    await deleteAll(upload.installId);
    expect(site.files()).toEqual([]);
    expect((await arriving.finish()).status).toBe(410);
    expect(await site.uploads()).toEqual([]);
  });

  it("wins against an upload that hasn't yet said whose it is", async () => {
    const upload = anUpload();
    const arriving = await slowUpload(server, upload);
    await arriving.sendUpTo(10);
    await (await fetch(`${server.address}/health`)).text();
    await deleteAll(upload.installId);
    expect((await arriving.finish()).status).toBe(410);
    expect(site.files()).toEqual([]);
  });

  it.each(['', '?installId=', '?installId=%25'])(
    'refuses the query "%s"',
    async search => {
      await send(server, anUpload());
      const response = await fetch(`${server.address}/uploads${search}`, {
        method: 'DELETE',
      });
      expect([response.status, await response.json()]).toEqual([
        400,
        {error: 'installId: must be a UUID'},
      ]);
      expect(site.files()).toHaveLength(1);
    },
  );
});

describe('privacy', () => {
  it('has no route that reads or lists recordings', async () => {
    const upload = anUpload();
    await send(server, upload);
    const [file] = site.files();
    for (const path of [
      '/uploads',
      `/uploads?installId=${upload.installId}`,
      `/uploads/${upload.remoteKey}`,
      `/uploads/${file}`,
      `/engine/uploads%2F${file}`,
    ]) {
      const response = await fetch(server.address + path);
      expect([path, response.status]).toEqual([path, 404]);
    }
  });

  it("logs requests and failures without an install ID, a key or the caller's address", async () => {
    const upload = anUpload();
    await site.query(
      "ALTER TABLE uploads ADD CONSTRAINT fault CHECK (phone_model = '')",
    );
    await expect(send(server, upload)).rejects.toThrow(/503/);
    await site.query('ALTER TABLE uploads DROP CONSTRAINT fault');
    await deleteAll(upload.installId);
    await eventually(() => expect(server.output).toContain('check constraint'));
    await eventually(() =>
      expect(second.output).toContain('"method":"DELETE","route":"/uploads"'),
    );
    for (const {output, address} of [server, second]) {
      expect(output.replaceAll(address, '')).not.toContain('127.0.0.1');
      expect(output).not.toMatch(
        /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?!\.pcm)/i,
      );
    }
  });
});
