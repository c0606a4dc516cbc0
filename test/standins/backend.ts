import type {EngineRelease, EngineSource} from '../../src/ports/EngineSource';
import type {Storage} from '../../src/ports/Storage';
import type {Upload, UploadClient} from '../../src/ports/UploadClient';
import {consentDocument} from '../../src/services/sharing/consent';
import {createDocuments} from '../../src/services/storage';

/** `hold` keeps each call waiting until `release()` or its signal. */
export type Behaviour = 'ok' | 'fail' | 'refuse' | 'timeout' | 'hold';

export const TIMEOUT_MS = 3000;

const FAULTS = {
  fail: 'Network request failed',
  refuse: 'The server answered 429',
  timeout: 'Timed out',
};

class FakeServer {
  behaviour: Behaviour = 'ok';
  private held: (() => void)[] = [];

  /** Lets the calls that are held now succeed. */
  release(): void {
    this.held.splice(0).forEach(answer => answer());
  }

  protected answer(signal?: AbortSignal): Promise<void> {
    const {behaviour} = this;
    let abort = () => {};
    return new Promise<void>((resolve, reject) => {
      abort = () => reject(new Error('Aborted'));
      signal?.addEventListener('abort', abort);
      if (signal?.aborted) {
        abort();
      } else if (behaviour === 'ok') {
        resolve();
      } else if (behaviour === 'hold') {
        this.held.push(resolve);
      } else if (behaviour === 'timeout') {
        setTimeout(reject, TIMEOUT_MS, new Error(FAULTS.timeout));
      } else {
        reject(new Error(FAULTS[behaviour]));
      }
    }).finally(() => signal?.removeEventListener('abort', abort));
  }
}

/** Records its calls and sends nothing anywhere. */
export class FakeUploadClient extends FakeServer implements UploadClient {
  readonly calls: (
    {call: 'send'; upload: Upload} | {call: 'deleteAll'; installId: string}
  )[] = [];
  /** What a server would hold. */
  sent: Upload[] = [];

  async send(upload: Upload, signal: AbortSignal): Promise<void> {
    this.calls.push({call: 'send', upload});
    await this.answer(signal);
    this.sent = [
      ...this.sent.filter(({remoteKey}) => remoteKey !== upload.remoteKey),
      upload,
    ];
  }

  async deleteAll(installId: string): Promise<void> {
    this.calls.push({call: 'deleteAll', installId});
    await this.answer();
    this.sent = this.sent.filter(upload => upload.installId !== installId);
  }
}

/** Has no engine to give until one is published. */
export class FakeEngineSource extends FakeServer implements EngineSource {
  readonly calls: ({call: 'latest'} | {call: 'read'; offset: number})[] = [];
  /** What `read` serves. Changing it leaves the release's size and hash as they were. */
  file: Uint8Array = new Uint8Array();
  private current: EngineRelease | undefined;

  async publish(file: Uint8Array, version = '1'): Promise<EngineRelease> {
    const digest = new Uint8Array(
      await crypto.subtle.digest('SHA-256', file.slice()),
    );
    const sha256 = Array.from(digest, byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
    this.file = file;
    this.current = {version, bytes: file.length, sha256};
    return this.current;
  }

  async latest(signal: AbortSignal): Promise<EngineRelease> {
    this.calls.push({call: 'latest'});
    await this.answer(signal);
    if (!this.current) {
      throw new Error('The server answered 503');
    }
    return this.current;
  }

  async read(
    _: EngineRelease,
    offset: number,
    length: number,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    this.calls.push({call: 'read', offset});
    await this.answer(signal);
    return this.file.slice(offset, offset + length);
  }
}

export function createFakeBackend(): {
  uploads: FakeUploadClient;
  engine: FakeEngineSource;
} {
  return {uploads: new FakeUploadClient(), engine: new FakeEngineSource()};
}

/** Rewrites the draw of an install that has made it. The app sees it at its next launch. */
export async function setSampled(
  storage: Storage,
  sampled: boolean,
): Promise<void> {
  const document = consentDocument(createDocuments(storage));
  const record = await document.read();
  if (record) {
    await document.write({...record, sampled});
  }
}
