import storage from '@react-native-async-storage/async-storage';
import {wrap} from 'comlink';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createBackend} from '../../server/client';
import type {Frame} from '../../src/model/audio/frame';
import type {Backend, Ports} from '../../src/ports';
import type {EngineSource} from '../../src/ports/EngineSource';
import type {Files} from '../../src/ports/Files';
import {
  FakeEngineSource,
  FakeUploadClient,
  setSampled,
} from '../../test/standins/backend';
import {ScriptedRecogniser} from '../../test/standins/scriptedRecogniser';
import FilesWorker from '../ports/files.worker?worker';
import {createPlayer} from '../ports/player';
import {fileAt} from '../ports/privateFolder';
import {createWorkerChecker, createWorkerRecogniser} from '../ports/speech';
import {recordingAct, scriptAct} from './acts';
import {CONDITIONS_KEY, type Conditions} from './conditions';
import {createPretendPhone, type PretendPhone} from './pretendPhone';
import {Stage} from './Stage';

/** The app's ports, and the handles on them that the panel and the browser tests use. */
export interface Rehearsal {
  ports: Ports;
  conditions: StoreApi<Conditions>;
  stage: Stage;
  phone: PretendPhone;
  /** Takes the uploads unless the backend is real. */
  uploads: FakeUploadClient;
  /** The second pass doesn't start until this resolves. */
  checkerGate: Promise<unknown>;
  playScript(
    name: string,
    frames: Frame[],
    secondPass?: Frame[],
  ): Promise<void>;
  /** Plays the files that are audio, and reports each of the others. */
  playFiles(files: File[], onProblem: (message: string) => void): Promise<void>;
  /** Kills and reopens the app, for the conditions that it reads only at launch. */
  restart(changes: Partial<Conditions>): Promise<void>;
}

declare global {
  interface Window {
    rehearsal: Rehearsal;
  }
}

function keptConditions(): StoreApi<Conditions> {
  const usual: Conditions = {
    memoryGb: 8,
    network: 'wifi',
    charging: false,
    foreground: true,
    sampled: false,
    microphone: 'browser',
    recogniser: 'real',
    checker: 'real',
    backend: __TAKES_UPLOADS__ ? 'real' : 'standin',
  };
  const kept: Partial<Conditions> = JSON.parse(
    sessionStorage.getItem(CONDITIONS_KEY) ?? '{}',
  );
  const store = createStore<Conditions>(() => ({
    ...usual,
    ...kept,
    foreground: true,
  }));
  store.subscribe(now => {
    const changed = Object.entries(now).filter(
      ([name, value]) => usual[name as keyof Conditions] !== value,
    );
    sessionStorage.setItem(
      CONDITIONS_KEY,
      JSON.stringify(Object.fromEntries(changed)),
    );
  });
  return store;
}

function tinyEngine(): EngineSource {
  const source = new FakeEngineSource();
  const release = source.publish(new Uint8Array(1e6));
  return {latest: () => release, read: source.read.bind(source)};
}

function chooseBackend(
  kind: Conditions['backend'],
  uploads: FakeUploadClient,
): Backend | null {
  const real = createBackend({
    address: `${location.origin}/api`,
    audioPart: fileAt,
  });
  switch (kind) {
    case 'real':
      return real;
    case 'standin':
      return {uploads, engine: real.engine};
    case 'tiny':
      return {uploads, engine: tinyEngine()};
    case 'none':
      return null;
  }
}

export function createRehearsal(): Rehearsal {
  const conditions = keptConditions();
  const now = conditions.getState;
  const stage = new Stage();
  const phone = createPretendPhone(conditions);
  const uploads = new FakeUploadClient();
  const recognisers = {
    real: createWorkerRecogniser(),
    scripted: new ScriptedRecogniser(),
  };
  const checkers = {
    real: createWorkerChecker(),
    scripted: new ScriptedRecogniser(),
  };

  conditions.subscribe(({microphone}, before) => {
    if (microphone !== before.microphone) {
      stage.interrupt();
    }
  });

  const ports: Ports = {
    ...phone.ports,
    storage,
    files: wrap<Files>(new FilesWorker()),
    player: createPlayer(),
    backend: chooseBackend(now().backend, uploads),
    random: () => (now().sampled ? 0 : 0.99),
    microphone: {
      open: listener => stage.openMicrophone(now().microphone, listener),
    },
    recogniser: {
      open: async () => stage.pace(await recognisers[now().recogniser].open()),
    },
    checker: {
      async open(engine) {
        await rehearsal.checkerGate;
        return stage.dubbing.checked(
          await checkers[now().checker].open(engine),
        );
      },
    },
  };

  const rehearsal: Rehearsal = {
    ports,
    conditions,
    stage,
    phone,
    uploads,
    checkerGate: Promise.resolve(),
    playScript: (name, frames, secondPass) =>
      stage.play([scriptAct(name, frames, secondPass)]),
    async playFiles(files, onProblem) {
      const acts = await Promise.all(
        files.map(file =>
          recordingAct(file).catch((error: Error) => onProblem(error.message)),
        ),
      );
      const playable = acts.filter(act => act !== undefined);
      if (playable.length > 0) {
        await stage.play(playable);
      }
    },
    async restart(changes) {
      conditions.setState(changes);
      await setSampled(storage, now().sampled);
      location.reload();
    },
  };
  return rehearsal;
}
