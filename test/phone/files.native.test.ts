import './support/natives';
import {readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import {createFiles} from '../../phone/files';
import {notBackedUp} from './support/nativeFiles';

const files = createFiles();
const bytes = (...values: number[]) => Uint8Array.from(values);

it('appends views of a buffer, and reads up to the end and past it', async () => {
  await files.append('a/one', bytes(9, 1, 2, 9).subarray(1, 3));
  await files.append('a/one', bytes(3, 255));
  expect(await files.size('a/one')).toBe(4);
  expect(await files.read('a/one', 0, 3)).toEqual(bytes(1, 2, 3));
  expect(await files.read('a/one', 2, 100)).toEqual(bytes(3, 255));
  expect(await files.read('a/one', 4, 100)).toEqual(bytes());
  expect(await files.read('a/one', 1, 0)).toEqual(bytes());
});

it('takes missing files and folders calmly, but fails to read one', async () => {
  expect(await files.size('none/file')).toBeNull();
  expect(await files.list('none')).toEqual([]);
  await expect(files.remove('none/file')).resolves.toBeUndefined();
  await expect(files.read('none/file', 0, 1)).rejects.toThrow();
});

it('makes nested folders, lists only files, and removes', async () => {
  await files.append('b/ready/whole', bytes(1));
  expect(await files.list('b')).toEqual([]);
  expect(await files.list('b/ready')).toEqual(['whole']);
  await Promise.all([
    files.remove('b/ready/whole'),
    files.remove('b/ready/whole'),
  ]);
  expect(await files.list('b/ready')).toEqual([]);
});

it('hashes a file, names it by URI and keeps its folder out of backups', async () => {
  await files.append('c/abc', bytes(97, 98, 99));
  expect(await files.sha256('c/abc')).toMatch(/^ba7816bf.{48}f20015ad$/);
  const path = fileURLToPath(await files.locate('c/abc'));
  expect(readFileSync(path, 'utf8')).toBe('abc');
  expect(notBackedUp).toContain(dirname(path));
});
