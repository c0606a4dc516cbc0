import {z} from 'zod';
import type {Backend} from '../../src/ports';
import type {EngineSource} from '../../src/ports/EngineSource';
import type {UploadClient} from '../../src/ports/UploadClient';
import {type Caller, createCaller} from './caller';

/** A file as FormData takes it: React Native's opens the `uri` natively. */
export type AudioPart = Blob | {uri: string; name: string; type: string};

export interface BackendOptions {
  address: string;
  /** Refers to a recording, given its path in `Files`, without reading it. */
  audioPart(path: string): Promise<AudioPart>;
}

const releaseSchema = z.object({
  version: z.string().min(1).max(64),
  bytes: z.int().positive().max(1e9),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

function createUploadClient(
  call: Caller,
  {audioPart}: BackendOptions,
): UploadClient {
  return {
    async send(upload, signal) {
      const body = new FormData();
      body.append('installId', upload.installId);
      body.append('recognisedText', upload.recognisedText);
      body.append('passages', JSON.stringify(upload.passages));
      body.append('phoneModel', upload.phoneModel);
      body.append('audio', (await audioPart(upload.audioPath)) as Blob);
      await call(
        `/uploads/${encodeURIComponent(upload.remoteKey)}`,
        {method: 'PUT', body, signal, expect: [200, 201], seconds: 2 * 3600},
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
