// The files that the native builds add to the app. Android keeps them inside its archive.
import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {toByteArray} from 'react-native-quick-base64';

const inIosBundle = (name: string): string => `${fs.MainBundlePath}/${name}`;

const isBundled = (name: string): Promise<boolean> =>
  Platform.OS === 'android'
    ? fs.existsAssets(name)
    : fs.exists(inIosBundle(name));

const read = (name: string, encoding: 'utf8' | 'base64'): Promise<string> =>
  Platform.OS === 'android'
    ? fs.readFileAssets(name, encoding)
    : fs.readFile(inIosBundle(name), encoding);

export async function readBundledText(name: string): Promise<string | null> {
  return (await isBundled(name)) ? read(name, 'utf8') : null;
}

export async function readBundledBytes(name: string): Promise<ArrayBuffer> {
  return toByteArray(await read(name, 'base64')).buffer as ArrayBuffer;
}

/** A path that native code can open. Android's copy is made anew, so no update leaves it stale. */
export async function unpackBundled(name: string): Promise<string> {
  if (Platform.OS !== 'android') {
    return inIosBundle(name);
  }
  const copy = `${fs.DocumentDirectoryPath}/${name}`;
  await fs.copyFileAssets(name, copy);
  return copy;
}
