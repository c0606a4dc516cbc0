import {createStore, type StoreApi} from 'zustand/vanilla';
import {isPrayer, type Session} from '../../model/records/entry';
import type {Device} from '../../ports/Device';
import type {Files} from '../../ports/Files';
import type {UploadClient} from '../../ports/UploadClient';
import type {Listening} from '../listening';
import {recordingPath} from '../recording';
import type {Records} from '../records';
import type {Documents} from '../storage';
import {createTransferWindow} from '../transferWindow';
import type {Consent} from './consent';
import {JOBS_FORMAT, MOST_AUDIO_BYTES, type UploadJob} from './jobs';
import {recognisedIn} from './recognised';
import {UploadQueue} from './UploadQueue';

const KEY = 'uploads';

export interface SharingState {
  jobs: UploadJob[];
  deletion: 'idle' | 'deleting' | 'deleted' | 'failed';
}

export interface Sharing {
  /** False in a build without a backend address. */
  isSetUp: boolean;
  store: StoreApi<SharingState>;
  /** Call it once the consent has loaded. */
  load(): Promise<void>;
  /** Cancels what is waiting and deletes what was sent. The outcome is in the store. */
  deleteSent(): Promise<void>;
}

export interface SharingDeps {
  consent: Consent;
  records: Records;
  listening: Pick<Listening, 'store'>;
  documents: Documents;
  files: Files;
  device: Device;
  client: UploadClient | null;
}

export function createSharing(deps: SharingDeps): Sharing {
  const {consent, records, documents, files, device, client} = deps;
  const store = createStore<SharingState>(() => ({jobs: [], deletion: 'idle'}));
  const transferWindow = createTransferWindow(device, deps.listening);
  const queue = new UploadQueue({
    document: documents.at(KEY, JOBS_FORMAT),
    mayRun: () =>
      client !== null &&
      consent.shares() &&
      transferWindow.get() &&
      store.getState().deletion !== 'deleting',
    send,
    onChange: jobs => store.setState({jobs}),
    onSettled: settlePrayer,
  });

  async function send(
    job: UploadJob,
    signal: AbortSignal,
  ): Promise<'sent' | 'failed'> {
    const {sessionId, remoteKey} = job;
    const audioPath = recordingPath(sessionId);
    const bytes = await files.size(audioPath);
    if (!bytes || bytes > MOST_AUDIO_BYTES) {
      return 'failed';
    }
    const session =
      (await records.get('prayer', sessionId)) ??
      (await records.get('recitation', sessionId));
    // Nothing is awaited between this last look at the consent and the call.
    if (!session || !client || signal.aborted || !consent.shares(job)) {
      throw new Error("The session can't be sent now");
    }
    const recognised = recognisedIn(session);
    if (recognised.passages.length === 0) {
      return 'failed';
    }
    const {installId} = consent.store.getState();
    await client.send(
      {
        remoteKey,
        installId,
        audioPath,
        phoneModel: device.model,
        ...recognised,
      },
      signal,
    );
    return 'sent';
  }

  /** A prayer's audio is only there to be sent, and a night of it is hundreds of megabytes. */
  async function settlePrayer(id: string, uploaded: boolean): Promise<void> {
    if (
      await records.update('prayer', id, prayer => ({
        ...prayer,
        uploaded,
        audioPath: null,
      }))
    ) {
      await files.remove(recordingPath(id)).catch(() => {});
    }
  }

  async function offer(session: Session): Promise<void> {
    const isChild = !isPrayer(session) && session.isChild;
    const beganUnderConsent =
      session.startedAt >= consent.store.getState().decidedAt;
    if (client && consent.shares({isChild}) && beganUnderConsent) {
      store.setState(({deletion}) => ({
        deletion: deletion === 'deleted' ? 'idle' : deletion,
      }));
      await queue.add(session.id, isChild);
    } else {
      await settlePrayer(session.id, false);
    }
  }

  const cancelQueued = (matches: (job: UploadJob) => boolean): Promise<void> =>
    queue.cancel(job => job.state === 'queued' && matches(job));
  const cancelRevoked = (): Promise<void> =>
    cancelQueued(job => !consent.shares(job));

  async function deleteEverything(from: UploadClient): Promise<boolean> {
    await cancelQueued(() => true);
    await from.deleteAll(consent.store.getState().installId);
    await queue.cancel(job => job.state !== 'queued');
    // Jobs whose cancelling isn't stored would be sent at the next launch.
    return !documents.store.getState().unsaved.includes(KEY);
  }

  records.onFinished(session => session.audioPath && offer(session));
  records.onDeleted(id => cancelQueued(job => job.sessionId === id));

  return {
    isSetUp: client !== null,
    store,

    async load() {
      consent.store.subscribe(cancelRevoked);
      transferWindow.subscribe(() => queue.wake());
      await cancelRevoked();
    },

    async deleteSent() {
      if (client && store.getState().deletion !== 'deleting') {
        store.setState({deletion: 'deleting'});
        const done = await deleteEverything(client).catch(() => false);
        store.setState({deletion: done ? 'deleted' : 'failed'});
        queue.wake();
      }
    },
  };
}
