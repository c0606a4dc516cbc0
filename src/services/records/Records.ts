import {createStore} from 'zustand/vanilla';
import {
  entryOf,
  kindOf,
  newestFirst,
  type Entry,
  type Session,
  type SessionKind,
  type Sessions,
} from '../../model/records/entry';
import type {Recordings} from '../recording';
import {createSerial} from '../serial';
import type {Documents} from '../storage';
import {Catalogue} from './Catalogue';
import {Hooks, type Hook} from './Hooks';
import {sessionDocument, sessionsAmong} from './sessionKeys';

export interface RecordsState {
  /** The finished sessions, newest first. While `loading`, only the newest. */
  entries: Entry[];
  status: 'loading' | 'ready' | 'failed';
}

/** A kill between a session's write and its entry's leaves the entry missing, or checking for ever. */
function isUnsettled(entry: Entry | undefined): boolean {
  return !entry || (entry.kind === 'recitation' && entry.checking);
}

/**
 * Prayers and recitations, one key each. A session's own key is the truth, and is
 * written or removed first: each launch brings the catalogue and the audio into line.
 */
export class Records {
  readonly store = createStore<RecordsState>(() => ({
    entries: [],
    status: 'loading',
  }));
  private readonly documents: Documents;
  private readonly recordings: Recordings;
  private readonly inTurn = createSerial();
  private readonly hooks = {
    saved: new Hooks<Session>(),
    finished: new Hooks<Session>(),
    deleted: new Hooks<string>(),
  };
  /** A late save, such as a second pass's, must not bring these back. */
  private readonly deleted = new Set<string>();
  private readonly leftLive = new Map<string, Session>();
  /** Gives null when the storage can't be listed, and the next use tries again. */
  private catalogue: Promise<Catalogue | null> | undefined;
  /** Only these can be orphans: a running session's audio may come before its first save. */
  private recordedAtLaunch: Promise<string[]> | undefined;

  constructor(documents: Documents, recordings: Recordings) {
    this.documents = documents;
    this.recordings = recordings;
  }

  /** Resolves once the newest entries are in the store. The rest follow by themselves. */
  load(): Promise<void> {
    return new Promise(resolve => this.open(resolve).then(() => resolve()));
  }

  /** Every entry of one kind, newest first. */
  async entries<Kind extends SessionKind>(
    kind: Kind,
  ): Promise<Extract<Entry, {kind: Kind}>[]> {
    await this.open();
    return this.store
      .getState()
      .entries.filter(
        (entry): entry is Extract<Entry, {kind: Kind}> => entry.kind === kind,
      );
  }

  /** The sessions that were live when the app was last killed. Their owner saves or deletes them. */
  async interrupted<Kind extends SessionKind>(
    kind: Kind,
  ): Promise<Sessions[Kind][]> {
    await this.open();
    return [...this.leftLive.values()].filter(
      (session): session is Sessions[Kind] => kindOf(session) === kind,
    );
  }

  /** Null when it is gone or can't be read. */
  get<Kind extends SessionKind>(
    kind: Kind,
    id: string,
  ): Promise<Sessions[Kind] | null> {
    return sessionDocument(this.documents, kind, id).read();
  }

  /** A session is listed once its state isn't `live`. False while it isn't on the disk. */
  async save(session: Session): Promise<boolean> {
    if (this.deleted.has(session.id)) {
      return false;
    }
    this.open();
    this.leftLive.delete(session.id);
    const saving = sessionDocument(
      this.documents,
      kindOf(session),
      session.id,
    ).write(session);
    this.hooks.saved.call(session);
    const saved = await saving;
    if (session.state !== 'live') {
      await this.list(session);
    }
    return saved;
  }

  /** Reads, changes and saves with no other update between. Null when there is no such session. */
  update<Kind extends SessionKind>(
    kind: Kind,
    id: string,
    change: (session: Sessions[Kind]) => Sessions[Kind],
  ): Promise<Sessions[Kind] | null> {
    return this.inTurn(async () => {
      const session = await this.get(kind, id);
      const changed = session && change(session);
      return {changed, saving: changed && this.save(changed)};
    }).then(async ({changed, saving}) => {
      await saving;
      return changed;
    });
  }

  /** Removes the session, its results and its audio. It needs no free space. */
  async delete(kind: SessionKind, id: string): Promise<void> {
    this.deleted.add(id);
    this.leftLive.delete(id);
    this.store.setState(({entries}) => ({
      entries: entries.filter(entry => entry.id !== id),
    }));
    await Promise.all([
      sessionDocument(this.documents, kind, id).remove(),
      this.hooks.deleted.call(id),
    ]);
    await Promise.allSettled([
      this.recordings.remove(id),
      this.open().then(catalogue => catalogue?.remove(id)),
    ]);
  }

  /** Gives the session as it is stored, and again each time that it is saved. */
  watch<Kind extends SessionKind>(
    kind: Kind,
    id: string,
    show: Hook<Sessions[Kind] | null>,
  ): () => void {
    let overtaken = false;
    this.get(kind, id).then(session => overtaken || show(session));
    const unhook = this.hooks.saved.add(session => {
      if (session.id === id) {
        overtaken = true;
        show(session as Sessions[Kind]);
      }
    });
    return () => {
      overtaken = true;
      unhook();
    };
  }

  /** Called once for each session, when it is first saved in a state other than `live`. */
  onFinished(hook: Hook<Session>): () => void {
    return this.hooks.finished.add(hook);
  }

  /** The session's audio is removed once the hook has ended. */
  onDeleted(hook: Hook<string>): () => void {
    return this.hooks.deleted.add(hook);
  }

  private async list(session: Session): Promise<void> {
    const catalogue = await this.open();
    if (this.deleted.has(session.id)) {
      return;
    }
    const entry = entryOf(session);
    const {entries} = this.store.getState();
    const others = entries.filter(({id}) => id !== entry.id);
    this.store.setState({entries: [entry, ...others].sort(newestFirst)});
    await Promise.all([
      catalogue?.put(entry),
      others.length === entries.length && this.hooks.finished.call(session),
    ]);
  }

  private open(onNewest?: () => void): Promise<Catalogue | null> {
    this.catalogue ??= this.audit(onNewest).catch(() => {
      this.catalogue = undefined;
      this.store.setState({status: 'failed'});
      return null;
    });
    return this.catalogue;
  }

  private async audit(onNewest?: () => void): Promise<Catalogue> {
    this.recordedAtLaunch ??= this.recordings.sessionIds().catch(() => []);
    const [keys, recorded] = await Promise.all([
      this.documents.keys(),
      this.recordedAtLaunch,
    ]);
    const catalogue = new Catalogue(this.documents);
    await catalogue.load(keys, () => {
      this.show(catalogue, 'loading');
      onNewest?.();
    });

    const stored = sessionsAmong(keys);
    for (const [id, kind] of stored) {
      if (isUnsettled(catalogue.get(id))) {
        await this.adopt(catalogue, kind, id);
      }
    }
    await Promise.allSettled([
      ...catalogue
        .entries()
        .filter(({id}) => !stored.has(id))
        .map(({id}) => catalogue.remove(id)),
      ...recorded
        .filter(id => !stored.has(id))
        .map(id => this.recordings.remove(id)),
    ]);
    this.show(catalogue, 'ready');
    return catalogue;
  }

  private async adopt(
    catalogue: Catalogue,
    kind: SessionKind,
    id: string,
  ): Promise<void> {
    const session = await this.get(kind, id);
    if (session?.state === 'live') {
      this.leftLive.set(id, session);
    } else if (session) {
      await catalogue.put(entryOf(session));
    }
  }

  private show(catalogue: Catalogue, status: RecordsState['status']): void {
    const entries = catalogue.entries().filter(({id}) => !this.deleted.has(id));
    this.store.setState({entries: entries.sort(newestFirst), status});
  }
}
