import {createHash} from 'node:crypto';
import type {Files} from '../../src/ports/Files';
import type {Storage} from '../../src/ports/Storage';

const LARGEST_VALUE = 2 * 1024 * 1024;

/** `full` refuses what needs space. `broken` refuses everything. */
export type DiskFault = 'full' | 'broken' | null;

class Disk {
  fault: DiskFault = null;

  protected use(needsSpace = false) {
    if (this.fault === 'broken' || (this.fault === 'full' && needsSpace)) {
      throw new Error(`The disk is ${this.fault}`);
    }
  }
}

export class FakeStorage extends Disk implements Storage {
  readonly items: Map<string, string>;

  constructor(items: Iterable<[string, string]> = []) {
    super();
    this.items = new Map(items);
  }

  async getItem(key: string) {
    this.use();
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.use(true);
    if (Buffer.byteLength(value) > LARGEST_VALUE) {
      throw new Error(`${key} is larger than Android can read back`);
    }
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.use();
    this.items.delete(key);
  }

  async getAllKeys() {
    this.use();
    return [...this.items.keys()];
  }
}

export class FakeFiles extends Disk implements Files {
  /** Each file's pieces, as they were appended. */
  readonly pieces: Map<string, Uint8Array[]>;

  constructor(pieces: Iterable<[string, Uint8Array[]]> = []) {
    super();
    this.pieces = new Map(
      [...pieces].map(([path, parts]) => [path, [...parts]]),
    );
  }

  bytes(path: string): Uint8Array {
    const parts = this.pieces.get(path);
    if (!parts) {
      throw new Error(`There is no file ${path}`);
    }
    if (parts.length > 1) {
      parts.splice(0, parts.length, Buffer.concat(parts));
    }
    return parts[0];
  }

  async append(path: string, bytes: Uint8Array) {
    this.use(true);
    const parts = this.pieces.get(path) ?? [];
    parts.push(new Uint8Array(bytes));
    this.pieces.set(path, parts);
  }

  async read(path: string, offset: number, length: number) {
    this.use();
    return new Uint8Array(this.bytes(path).subarray(offset, offset + length));
  }

  async size(path: string) {
    this.use();
    return (
      this.pieces.get(path)?.reduce((sum, part) => sum + part.length, 0) ?? null
    );
  }

  async list(folder: string) {
    this.use();
    return [...this.pieces.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1))
      .filter(name => !name.includes('/'));
  }

  async remove(path: string) {
    this.use();
    this.pieces.delete(path);
  }

  async sha256(path: string) {
    this.use();
    return createHash('sha256').update(this.bytes(path)).digest('hex');
  }

  async locate(path: string) {
    return `/app/${path}`;
  }
}
