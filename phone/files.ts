import * as fs from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {Files} from '../src/ports/Files';

export const absolute = (path: string): string =>
  `${fs.DocumentDirectoryPath}/masma/${path}`;

/** Android's manifest turns backups off. On iOS each folder has to say so itself. */
function makeFolderFor(file: string): Promise<void> {
  return fs.mkdir(file.slice(0, file.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export function createFiles(): Files {
  return {
    async append(path, bytes) {
      const encoded = fromByteArray(bytes);
      await makeFolderFor(absolute(path));
      await fs.appendFile(absolute(path), encoded, 'base64');
    },

    async read(path, offset, length) {
      // Android fails on a read at the end, and iOS takes a length of 0 for the whole file.
      const {size} = await fs.stat(absolute(path));
      const count = Math.min(length, size - offset);
      return count > 0
        ? toByteArray(await fs.read(absolute(path), count, offset, 'base64'))
        : new Uint8Array(0);
    },

    async size(path) {
      return (await fs.exists(absolute(path)))
        ? (await fs.stat(absolute(path))).size
        : null;
    },

    async list(folder) {
      const entries = (await fs.exists(absolute(folder)))
        ? await fs.readDir(absolute(folder))
        : [];
      return entries.filter(entry => entry.isFile()).map(entry => entry.name);
    },

    async remove(path) {
      try {
        await fs.unlink(absolute(path));
      } catch (error) {
        // Android's error for a missing file has no code to tell it by.
        if (await fs.exists(absolute(path))) {
          throw error;
        }
      }
    },

    sha256: path => fs.hash(absolute(path), 'sha256'),
    locate: async path => `file://${absolute(path)}`,
  };
}
