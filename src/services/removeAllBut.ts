import type {Files} from '../ports/Files';

export async function removeAllBut(
  files: Files,
  folder: string,
  keptPaths: string[],
): Promise<void> {
  const paths = (await files.list(folder)).map(name => `${folder}/${name}`);
  await Promise.all(
    paths
      .filter(path => !keptPaths.includes(path))
      .map(path => files.remove(path)),
  );
}
