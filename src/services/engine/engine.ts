import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device} from '../../ports/Device';
import type {EngineRelease, EngineSource} from '../../ports/EngineSource';
import type {Files} from '../../ports/Files';
import type {Listening} from '../listening';
import type {Documents} from '../storage';
import {createTransferWindow} from '../transferWindow';
import {download, enginePath, isIntact, removeEnginesBut} from './engineFiles';
import {releaseSchema} from './release';

/** A "4 GB" Android phone reports about 3.6 GB, and a "3 GB" one at most 3.22. */
export const LEAST_MEMORY_BYTES = 3.4e9;

export interface EngineState {
  /** `absent`: this build has no backend to fetch it from. */
  status: 'absent' | 'ineligible' | 'downloading' | 'ready' | 'failed';
  /** What an `ineligible` phone lacks. */
  lacks: 'memory' | 'wifi' | null;
  bytes: number;
  /** 0, and the version empty, until the server has been asked. */
  totalBytes: number;
  version: string;
}

export interface Engine {
  store: StoreApi<EngineState>;
  /** Starts the download if one is due, and doesn't wait for it. */
  load(): Promise<void>;
  retry(): void;
  /**
   * The engine's name for `Checker.open`, verified just now. Null when there is no
   * sound engine. Rejects when the disk does.
   */
  locate(): Promise<string | null>;
}

export interface EngineDeps {
  listening: Pick<Listening, 'store'>;
  documents: Documents;
  files: Files;
  device: Device;
  source: EngineSource | null;
}

export function createEngine({
  listening,
  documents,
  files,
  device,
  source,
}: EngineDeps): Engine {
  const document = documents.at('engine', {version: 1, schema: releaseSchema});
  const transferWindow = createTransferWindow(device, listening);
  /** The release in use. Changing it, in one write, is what replaces the engine. */
  let installed: EngineRelease | null = null;
  let progress = {version: '', bytes: 0, totalBytes: 0};
  /** Each launch asks the server once. */
  let update: 'due' | 'done' | 'failed' = 'due';
  let running: AbortController | undefined;

  const store = createStore(describe);

  function hasMemory(): boolean {
    return device.memoryBytes() >= LEAST_MEMORY_BYTES;
  }

  function describe(): EngineState {
    if (!source && !installed) {
      return {...progress, status: 'absent', lacks: null};
    }
    if (!hasMemory()) {
      return {...progress, status: 'ineligible', lacks: 'memory'};
    }
    if (installed) {
      const {version, bytes} = installed;
      return {version, bytes, totalBytes: bytes, status: 'ready', lacks: null};
    }
    if (device.network.get() !== 'wifi') {
      return {...progress, status: 'ineligible', lacks: 'wifi'};
    }
    return {
      ...progress,
      status: update === 'due' ? 'downloading' : 'failed',
      lacks: null,
    };
  }

  async function install(
    from: EngineSource,
    signal: AbortSignal,
  ): Promise<void> {
    const release = await from.latest(signal);
    // A replaced engine stays until here, the next launch: a check may have it open.
    await removeEnginesBut(files, [installed, release]);
    if (release.sha256 !== installed?.sha256) {
      await download({files, source: from}, release, signal, bytes => {
        progress = {version: release.version, bytes, totalBytes: release.bytes};
        store.setState(describe());
      });
      await document.write(release);
      installed = release;
    }
  }

  async function run(from: EngineSource): Promise<void> {
    const {signal} = (running = new AbortController());
    update = await install(from, signal).then(
      () => 'done',
      () => (signal.aborted ? 'due' : 'failed'),
    );
    running = undefined;
    reconcile();
  }

  function reconcile(): void {
    if (!transferWindow.get() || !hasMemory()) {
      running?.abort();
    } else if (source && update === 'due' && !running) {
      run(source);
    }
    store.setState(describe());
  }

  function retry(): void {
    if (!installed) {
      update = 'due';
    }
    reconcile();
  }

  /** The background cuts a request, which may not fail until after the app is back. */
  function restart(): void {
    running?.abort();
    retry();
  }

  return {
    store,
    retry,

    async load() {
      const release = await document.read();
      const bytes =
        release && (await files.size(enginePath(release)).catch(() => null));
      installed = release?.bytes === bytes ? release : null;
      // A request fails a moment before the phone says that Wi-Fi has gone.
      device.network.subscribe(retry);
      device.foreground.subscribe(inFront => inFront && restart());
      transferWindow.subscribe(reconcile);
      reconcile();
    },

    async locate() {
      const release = hasMemory() ? installed : null;
      if (release && (await isIntact(files, release))) {
        return files.locate(enginePath(release));
      }
      if (release && release === installed) {
        await files.remove(enginePath(release)).catch(() => {});
        installed = null;
        await document.remove();
      }
      reconcile();
      return null;
    },
  };
}
