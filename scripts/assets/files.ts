import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const GENERATED = path.join(ROOT, 'src/assets/generated');

/** A path inside a package. The sources don't export their data and fonts. */
export function packageFile(file: string): string {
  return path.join(ROOT, 'node_modules', file);
}

/** Writes by renaming, so that a command running beside this one never reads half a file. */
export function writeGenerated(name: string, data: string | Uint8Array): void {
  const target = path.join(GENERATED, name);
  const draft = path.join(GENERATED, `.draft-${process.pid}`);
  mkdirSync(path.dirname(target), {recursive: true});
  writeFileSync(draft, data);
  renameSync(draft, target);
}
