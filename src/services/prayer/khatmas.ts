import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AyahRef} from '../../model/prayer/rakah';
import {
  ayahAt,
  changesFor,
  khatmaSchema,
  newKhatma,
  positionOf,
  type Khatma,
  type KhatmaKind,
  type KhatmaUpdate,
} from '../../model/records/khatma';
import type {Documents} from '../storage';

const schema = z.object({tarawih: khatmaSchema, qiyam: khatmaSchema});

export type KhatmasState = Record<KhatmaKind, Khatma>;

export interface Khatmas {
  store: StoreApi<KhatmasState>;
  load(): Promise<void>;
  /** One is locked at a time. Null unlocks both. */
  lock(kind: KhatmaKind | null): Promise<void>;
  /** Rejects when there is no such ayah. */
  setPosition(kind: KhatmaKind, place: AyahRef): Promise<void>;
  /** Applies a prayer's update once, however often it is asked to. */
  advance(prayerId: string, update: KhatmaUpdate): Promise<void>;
  /** Follows an update that has just been undone, or done again. */
  revise(update: KhatmaUpdate): Promise<void>;
}

export function lockedKhatma(khatmas: KhatmasState): Khatma | null {
  return Object.values(khatmas).find(khatma => khatma.locked) ?? null;
}

export function createKhatmas({documents}: {documents: Documents}): Khatmas {
  const document = documents.at('khatmas', {version: 1, schema});
  const now = () => new Date().toISOString();
  const store = createStore<KhatmasState>(() => ({
    tarawih: newKhatma(uuid(), 'tarawih', now()),
    qiyam: newKhatma(uuid(), 'qiyam', now()),
  }));

  async function save(changes: Partial<KhatmasState>): Promise<void> {
    store.setState(changes);
    await document.write(store.getState());
  }

  function move(khatma: Khatma, changes: Partial<Khatma>): Promise<void> {
    return save({
      [khatma.kind]: khatmaSchema.parse({
        ...khatma,
        ...changes,
        updatedAt: now(),
      }),
    });
  }

  return {
    store,

    async load() {
      store.setState((await document.read()) ?? {});
    },

    lock(kind) {
      const {tarawih, qiyam} = store.getState();
      return save({
        tarawih: {...tarawih, locked: kind === 'tarawih'},
        qiyam: {...qiyam, locked: kind === 'qiyam'},
      });
    },

    async setPosition(kind, {surah, ayah}) {
      await move(store.getState()[kind], {
        nextSurah: surah,
        nextAyah: ayah,
        movedBy: null,
      });
    },

    async advance(prayerId, update) {
      const khatma = store.getState()[update.kind];
      if (
        khatma.movedBy !== prayerId &&
        positionOf(khatma) === ayahAt(update.from)
      ) {
        await move(khatma, {...changesFor(khatma, update), movedBy: prayerId});
      }
    },

    revise(update) {
      const khatma = store.getState()[update.kind];
      return move(khatma, changesFor(khatma, update));
    },
  };
}
