import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createSerial} from '../serial';
import type {Document, Documents} from '../storage';

/** The share of consenting installs that send anything. */
export const SAMPLED_SHARE = 0.05;

const schema = z.object({
  asked: z.boolean(),
  agreed: z.boolean(),
  childAgreed: z.boolean(),
  installId: z.uuid(),
  sampled: z.boolean(),
  /** When the choices last changed. */
  decidedAt: z.iso.datetime(),
});

export type ConsentRecord = z.infer<typeof schema>;
export type ConsentChoice = Pick<ConsentRecord, 'agreed' | 'childAgreed'>;

const DECLINED: ConsentChoice = {agreed: false, childAgreed: false};

export interface Consent {
  store: StoreApi<ConsentRecord>;
  load(): Promise<void>;
  /** Takes effect even if the disk is full. Declining also withdraws the parent's consent. */
  decide(choice: ConsentChoice): Promise<void>;
  /** Whether such a session may be sent now. */
  shares(session?: {isChild: boolean}): boolean;
}

export function consentDocument(documents: Documents): Document<ConsentRecord> {
  return documents.at('consent', {version: 1, schema});
}

export function createConsent(deps: {
  documents: Documents;
  random(): number;
}): Consent {
  const document = consentDocument(deps.documents);
  // A stored agreement counts only beside its seal. A full disk can't take a
  // withdrawal, but it can still lose the seal.
  const seal = deps.documents.at('consentSeal', {
    version: 1,
    schema: z.literal(true),
  });
  const inTurn = createSerial();
  const store = createStore<ConsentRecord>(() => ({
    ...DECLINED,
    asked: false,
    installId: uuid(),
    sampled: false,
    decidedAt: new Date().toISOString(),
  }));

  /** A read that failed at launch must not cost the install ID, the only key to deletion. */
  function withIdentityOf(missed: ConsentRecord | null): ConsentRecord {
    if (missed) {
      store.setState({installId: missed.installId, sampled: missed.sampled});
    }
    return store.getState();
  }

  async function save(): Promise<void> {
    await seal.remove();
    const record = store.getState();
    if ((await document.write(record, withIdentityOf)) && record.agreed) {
      await seal.write(true);
    }
  }

  return {
    store,

    async load() {
      const [record, sealed] = await Promise.all([
        document.read(),
        seal.read(),
      ]);
      store.setState({...record, ...(sealed ? {} : DECLINED)});
    },

    async decide({agreed, childAgreed}) {
      const {asked, sampled} = store.getState();
      store.setState({
        asked: true,
        sampled: asked ? sampled : deps.random() < SAMPLED_SHARE,
        agreed,
        childAgreed: agreed && childAgreed,
        decidedAt: new Date().toISOString(),
      });
      await inTurn(save);
    },

    shares(session) {
      const {agreed, sampled, childAgreed} = store.getState();
      return agreed && sampled && (childAgreed || !session?.isChild);
    },
  };
}
