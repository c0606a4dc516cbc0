import type {Ports} from '../../src/ports';
import {createFakeBackend} from './backend';
import {FakeBackground, FakeDevice, FakeNotifier, FakePlayer} from './device';
import {FakeMicrophone} from './microphone';
import {ScriptedRecogniser} from './scriptedRecogniser';
import {FakeFiles, FakeStorage} from './storage';

export type FakePorts = ReturnType<typeof createFakePorts>;

/** Every port, in memory. */
export function createFakePorts() {
  return {
    microphone: new FakeMicrophone(),
    recogniser: new ScriptedRecogniser(),
    checker: new ScriptedRecogniser(),
    storage: new FakeStorage(),
    files: new FakeFiles(),
    device: new FakeDevice(),
    player: new FakePlayer(),
    notifier: new FakeNotifier(),
    background: new FakeBackground(),
    backend: createFakeBackend(),
    random: (): number => 0.5,
  } satisfies Ports;
}

/** The next launch's ports, had the app been killed now: it has a copy of the disk and no more. */
export function afterKill({
  storage,
  files,
}: Pick<FakePorts, 'storage' | 'files'>): FakePorts {
  return {
    ...createFakePorts(),
    storage: new FakeStorage(storage.items),
    files: new FakeFiles(files.pieces),
  };
}
