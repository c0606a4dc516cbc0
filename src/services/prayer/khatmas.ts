import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import type {StoreApi} from 'zustand/vanilla';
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
import {createStoredState, type Documents} from '../storage';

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
  const {store, load, change} = createStoredState(document, {
    tarawih: newKhatma(uuid(), 'tarawih', now()),
    qiyam: newKhatma(uuid(), 'qiyam', now()),
  });

  async function move(
    kind: KhatmaKind,
    changesOf: (khatma: Khatma) => Partial<Khatma> | null,
  ): Promise<void> {
    const updatedAt = now();
    await change(({[kind]: khatma}) => {
      const changes = changesOf(khatma);
      return changes
        ? {[kind]: khatmaSchema.parse({...khatma, ...changes, updatedAt})}
        : {};
    });
  }

  return {
    store,
    load,

    async lock(kind) {
      await change(({tarawih, qiyam}) => ({
        tarawih: {...tarawih, locked: kind === 'tarawih'},
        qiyam: {...qiyam, locked: kind === 'qiyam'},
      }));
    },

    setPosition: (kind, {surah, ayah}) =>
      move(kind, () => ({nextSurah: surah, nextAyah: ayah, movedBy: null})),

    advance: (prayerId, update) =>
      move(update.kind, khatma =>
        khatma.movedBy !== prayerId &&
        positionOf(khatma) === ayahAt(update.from)
          ? {...changesFor(khatma, update), movedBy: prayerId}
          : null,
      ),

    revise: update => move(update.kind, khatma => changesFor(khatma, update)),
  };
}
