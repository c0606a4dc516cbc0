import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import {join, parse} from 'node:path';
import {buildSync, type BuildOptions} from 'esbuild';

/** As deep in the project as scripts/, so that a path from `__dirname` holds in a bundle too. */
const FOLDER = join(__dirname, '../build');

/**
 * Bundles a program for plain Node, and gives its path. Under tsx every use of an
 * import is a call, which slows a hot loop, and tsx doesn't start with `--jitless`.
 */
export function bundled(entry: string, options?: BuildOptions): string {
  const {outputFiles} = buildSync({
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    external: ['onnxruntime-node'],
    ...options,
    write: false,
  });
  const file = join(FOLDER, `${parse(entry).name}.js`);
  // Renamed into place, since another run may be reading it.
  const draft = `${file}.${process.pid}`;
  mkdirSync(FOLDER, {recursive: true});
  writeFileSync(draft, outputFiles[0].contents);
  renameSync(draft, file);
  return file;
}
