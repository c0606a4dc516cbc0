/** Only a worker can append in place. On the page, each append would copy the whole file. */
import {expose} from 'comlink';
import type {Files} from '../../src/ports/Files';
import {createSerial} from '../../src/services/serial';
import {fileAt, openFile, openFolder, openParent} from './privateFolder';

/** What TypeScript's DOM library leaves out. */
interface WorkerFile extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: {at: number}): number;
    close(): void;
  }>;
}

const ifMissing =
  <T>(value: T) =>
  (error: Error): T => {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
    return value;
  };

async function append(path: string, bytes: Uint8Array): Promise<void> {
  const access = await (
    (await openFile(path, true)) as WorkerFile
  ).createSyncAccessHandle();
  try {
    access.write(bytes, {at: access.getSize()});
  } finally {
    access.close();
  }
}

async function read(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const file = await fileAt(path);
  return new Uint8Array(
    await file.slice(offset, offset + length).arrayBuffer(),
  );
}

async function list(path: string): Promise<string[]> {
  const names: string[] = [];
  for await (const entry of (await openFolder(path)).values()) {
    if (entry.kind === 'file') {
      names.push(entry.name);
    }
  }
  return names;
}

async function remove(path: string): Promise<void> {
  const [folder, name] = await openParent(path);
  await folder.removeEntry(name);
}

async function sha256(path: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await (await fileAt(path)).arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

// A file is locked while it is written, so the calls take turns.
const inTurn = createSerial();

const files: Files = {
  append: (path, bytes) => inTurn(() => append(path, bytes)),
  read: (path, offset, length) => inTurn(() => read(path, offset, length)),
  size: path =>
    inTurn(() => fileAt(path).then(file => file.size, ifMissing(null))),
  list: path => inTurn(() => list(path).catch(ifMissing([]))),
  remove: path => inTurn(() => remove(path).catch(ifMissing(undefined))),
  sha256: path => inTurn(() => sha256(path)),
  locate: async path => path,
};

expose(files);
