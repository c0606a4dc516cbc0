import {createStore, type StoreApi} from 'zustand/vanilla';
import {isPrayer, type Session} from '../../model/records/entry';
import type {Device} from '../../ports/Device';
import type {UploadClient} from '../../ports/UploadClient';
import type {Listening} from '../listening';
import {recordingPath, type Recordings} from '../recording';
import type {Records} from '../records';
import type {Documents} from '../storage';
import {createTransferWindow} from '../transferWindow';
import type {Consent} from './consent';
import {JOBS_FORMAT, MOST_AUDIO_BYTES, type UploadJob} from './jobs';
import {
  prayersOverAllowance,
  settlePrayer,
  settleStranded,
} from './prayerAudio';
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
  recordings: Recordings;
  listening: Pick<Listening, 'store'>;
  documents: Documents;
  device: Device;
  client: UploadClient | null;
}

export function createSharing(deps: SharingDeps): Sharing {
  const {consent, records, recordings, documents, device, client} = deps;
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
    onSettled: (id, uploaded) => settlePrayer(deps, id, uploaded),
  });

  async function send(
    job: UploadJob,
    signal: AbortSignal,
  ): Promise<'sent' | 'failed'> {
    const {sessionId, remoteKey} = job;
    const bytes = await recordings.bytes(sessionId);
    if (!bytes || bytes > MOST_AUDIO_BYTES) {
      return 'failed';
    }
    const session =
      (await records.get('prayer', sessionId)) ??
      (await records.get('recitation', sessionId));
    // What is sent under an install ID that isn't on the disk might never be deleted.
    const saved = await documents.flush();
    // Nothing is awaited between this last look at the consent and the call.
    const allowed = saved && !signal.aborted && consent.shares(job);
    if (!session || !client || !allowed) {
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
        audioPath: recordingPath(sessionId),
        phoneModel: device.model,
        ...recognised,
      },
      signal,
    );
    return 'sent';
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
      const surplus = await prayersOverAllowance(deps);
      await cancelQueued(job => surplus.includes(job.sessionId));
    } else {
      await settlePrayer(deps, session.id, false);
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
      // It waits for the whole record, which launch doesn't.
      settleStranded(deps, () => store.getState().jobs);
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
