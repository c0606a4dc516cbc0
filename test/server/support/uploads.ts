import assert from 'node:assert';
import {randomBytes, randomUUID} from 'node:crypto';
import {request} from 'node:http';
import {text} from 'node:stream/consumers';
import {createBackend} from '../../../server/client';
import {eventually} from './eventually';
import type {Site} from './site';

export function anUpload(changes: object = {}) {
  return {
    remoteKey: randomUUID() as string,
    installId: randomUUID() as string,
    recognisedText: 'قُلۡ هُوَ ٱللَّهُ أَحَدٌ',
    passages: [{surah: 112, fromAyah: 1, toAyah: 1}],
    phoneModel: 'Pixel 8',
    audio: randomBytes(300_000),
    ...changes,
  };
}

export type TestUpload = ReturnType<typeof anUpload>;
type Server = {address: string};

export function clientOf({address}: Server, audio = new Blob()) {
  return createBackend({address, audioPart: async () => audio});
}

/** Through the app's own client. */
export function send(server: Server, {audio, ...upload}: TestUpload) {
  const {uploads} = clientOf(server, new Blob([audio]));
  return uploads.send(
    {...upload, audioPath: 'audio'},
    new AbortController().signal,
  );
}

export function formOf({
  installId,
  recognisedText,
  passages,
  phoneModel,
  audio,
}: TestUpload) {
  const form = new FormData();
  form.set('installId', installId);
  form.set('recognisedText', recognisedText);
  form.set('passages', JSON.stringify(passages));
  form.set('phoneModel', phoneModel);
  form.set('audio', new Blob([audio]));
  return form;
}

/** An upload on a slow line: its headers are sent at once, and its body when it is told. */
export async function slowUpload(
  {address}: Server,
  upload: TestUpload,
  headers: object = {},
) {
  const encoded = new Response(formOf(upload));
  const body = Buffer.from(await encoded.arrayBuffer());
  const put = request(`${address}/uploads/${upload.remoteKey}`, {
    method: 'PUT',
    agent: false,
    headers: {
      'content-type': encoded.headers.get('content-type')!,
      'content-length': body.length,
      connection: 'keep-alive',
      ...headers,
    },
  });
  const answer = new Promise<{status?: number; body?: string}>(resolve => {
    put.on('error', () => resolve({}));
    put.on('response', async response =>
      resolve({status: response.statusCode, body: await text(response)}),
    );
  });
  put.flushHeaders();
  let sent = 0;
  return {
    /** Empty when the connection broke first. */
    answer,
    sendUpTo: (end: number) =>
      new Promise(done => put.write(body.subarray(sent, (sent = end)), done)),
    finish: () => put.end(body.subarray(sent)) && answer,
    hangUp: () => put.destroy(),
  };
}

/** A slow upload whose audio the server has begun to write. */
export async function halfSent(
  site: Site,
  server: Server,
  upload = anUpload(),
) {
  const before = site.files().length;
  const slow = await slowUpload(server, upload);
  await slow.sendUpTo(upload.audio.length / 2);
  await eventually(() => assert.equal(site.files().length, before + 1));
  return slow;
}
