import type {Backend} from '../../src/ports';
import type {EngineSource} from '../../src/ports/EngineSource';
import type {UploadClient} from '../../src/ports/UploadClient';
import {releaseSchema} from '../../src/services/engine/release';
import {type Call, type Caller, createCaller} from './caller';

/** A file as FormData takes it: React Native's opens the `uri` natively. */
export type AudioPart = Blob | {uri: string; name: string; type: string};

export interface Form {
  fields: Record<string, string>;
  /** In `Files`. The recording is the form's last part, named `audio`. */
  audioPath: string;
}

export type PutForm = (
  url: string,
  form: Form,
  signal: AbortSignal,
) => Promise<Response>;

/** Refers to a recording, given its path in `Files`, without reading it. */
type FindAudio = (path: string) => Promise<AudioPart>;

/** A platform whose `fetch` can't stream a file sends the form itself. */
export type BackendOptions = {address: string} & (
  {audioPart: FindAudio} | {putForm: PutForm}
);

async function toFormData(form: Form, audioPart: FindAudio): Promise<FormData> {
  const body = new FormData();
  for (const [name, value] of Object.entries(form.fields)) {
    body.append(name, value);
  }
  body.append('audio', (await audioPart(form.audioPath)) as Blob);
  return body;
}

function createUploadClient(
  call: Caller,
  options: BackendOptions,
): UploadClient {
  async function carry(form: Form): Promise<Pick<Call, 'body' | 'send'>> {
    return 'putForm' in options
      ? {send: (url, {signal}) => options.putForm(url, form, signal)}
      : {body: await toFormData(form, options.audioPart)};
  }

  return {
    async send(upload, signal) {
      const form = await carry({
        fields: {
          installId: upload.installId,
          recognisedText: upload.recognisedText,
          passages: JSON.stringify(upload.passages),
          phoneModel: upload.phoneModel,
        },
        audioPath: upload.audioPath,
      });
      await call(
        `/uploads/${encodeURIComponent(upload.remoteKey)}`,
        {method: 'PUT', ...form, signal, expect: [200, 201], seconds: 2 * 3600},
        expectNoBody,
      );
    },

    deleteAll: installId =>
      call(
        `/uploads?installId=${encodeURIComponent(installId)}`,
        {method: 'DELETE', expect: [204], seconds: 20},
        expectNoBody,
      ),
  };
}

/** A web host at a wrong address answers anything with 200 and a page. */
async function expectNoBody(response: Response): Promise<void> {
  if (await response.text()) {
    throw new Error("The answer isn't from Masma's server");
  }
}

function createEngineSource(call: Caller): EngineSource {
  return {
    latest: signal =>
      call('/engine', {signal, expect: [200], seconds: 20}, async response =>
        releaseSchema.parse(await response.json()),
      ),

    read: (release, offset, length, signal) =>
      call(
        `/engine/${release.sha256}`,
        {
          headers: {Range: `bytes=${offset}-${offset + length - 1}`},
          signal,
          expect: [206],
          seconds: 60,
        },
        async response => new Uint8Array(await response.arrayBuffer()),
      ),
  };
}

/** The app's side of the server. It runs on React Native, in a browser and on Node. */
export function createBackend(options: BackendOptions): Backend {
  const call = createCaller(options.address);
  return {
    uploads: createUploadClient(call, options),
    engine: createEngineSource(call),
  };
}
