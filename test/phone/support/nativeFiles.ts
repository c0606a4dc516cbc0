import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const root = fs.mkdtempSync(join(tmpdir(), 'masma-phone-'));
afterAll(() => fs.rmSync(root, {recursive: true}));

export const DOCUMENTS = join(root, 'Documents');
/** iOS's main bundle, and Android's assets. */
export const BUNDLE = join(root, 'Masma.app');
fs.mkdirSync(DOCUMENTS);
fs.mkdirSync(join(BUNDLE, 'reciter'), {recursive: true});

export const notBackedUp = new Set<string>();

export const ReactNativeFs = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENTS,
    MainBundlePath: BUNDLE,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  async mkdir(path: string, options: {NSURLIsExcludedFromBackupKey?: boolean}) {
    fs.mkdirSync(path, {recursive: true});
    if (options.NSURLIsExcludedFromBackupKey) {
      notBackedUp.add(path);
    }
  },
  async read(path: string, length: number, position: number) {
    const bytes = fs.readFileSync(path);
    if (position >= bytes.length) {
      throw new Error('Android encodes -1 bytes');
    }
    return bytes
      .subarray(position, length > 0 ? position + length : undefined)
      .toString('base64');
  },
  appendFile: async (path: string, data: string) =>
    fs.appendFileSync(path, data, 'base64'),
  readFile: async (path: string) => fs.readFileSync(path, 'base64'),
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => ({size: fs.statSync(path).size}),
  readDir: async (path: string) =>
    fs
      .readdirSync(path, {withFileTypes: true})
      .map(entry => ({name: entry.name, type: entry.isFile() ? '0' : '1'})),
  uploadFiles: jest.fn(),
  stopUpload: jest.fn(),
  unlink: async (path: string) => fs.unlinkSync(path),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  existsAssets: async (name: string) => fs.existsSync(join(BUNDLE, name)),
  readFileAssets: async (name: string) =>
    fs.readFileSync(join(BUNDLE, name), 'base64'),
  copyFileAssets: jest.fn(async (name: string, to: string) =>
    fs.copyFileSync(join(BUNDLE, name), to),
  ),
};
