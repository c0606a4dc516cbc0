import type {EngineRelease, EngineSource} from '../../ports/EngineSource';
import type {Files} from '../../ports/Files';
import {removeAllBut} from '../removeAllBut';

const FOLDER = 'engine';

/** A piece crosses React Native's JavaScript thread as base64, so it is kept small. */
export const PIECE_BYTES = 256 * 1024;

/** Each release has a file of its own, so a download never touches the engine in use. */
export function enginePath({sha256}: EngineRelease): string {
  return `${FOLDER}/${sha256}.onnx`;
}

/** Rejects when the disk fails, which says nothing of the file. */
export async function isIntact(
  files: Files,
  release: EngineRelease,
): Promise<boolean> {
  const path = enginePath(release);
  return (
    (await files.size(path)) === release.bytes &&
    (await files.sha256(path)) === release.sha256
  );
}

export function removeEnginesBut(
  files: Files,
  kept: (EngineRelease | null)[],
): Promise<void> {
  return removeAllBut(
    files,
    FOLDER,
    kept.filter(release => release !== null).map(enginePath),
  );
}

/** Fetches what the release's file still lacks. It resolves only if the file is then intact. */
export async function download(
  {files, source}: {files: Files; source: EngineSource},
  release: EngineRelease,
  signal: AbortSignal,
  onProgress: (bytes: number) => void,
): Promise<void> {
  const path = enginePath(release);
  let bytes = (await files.size(path)) ?? 0;
  while (bytes < release.bytes) {
    onProgress(bytes);
    const length = Math.min(PIECE_BYTES, release.bytes - bytes);
    const piece = await source.read(release, bytes, length, signal);
    if (piece.length !== length) {
      throw new Error(
        `A piece of the engine has ${piece.length} bytes, not ${length}`,
      );
    }
    await files.append(path, piece).catch(async error => {
      // It has filled the disk, and sessions need the room more.
      await files.remove(path);
      throw error;
    });
    bytes += length;
  }
  onProgress(release.bytes);
  if (!(await isIntact(files, release))) {
    await files.remove(path);
    throw new Error("The engine doesn't match its SHA-256");
  }
}
