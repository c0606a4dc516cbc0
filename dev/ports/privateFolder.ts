/** Paths in the browser's private file system, which stands for the app's own folder. */
export async function openFolder(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, {create});
  }
  return folder;
}

export async function openParent(
  path: string,
  create = false,
): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const nameStart = path.lastIndexOf('/') + 1;
  return [
    await openFolder(path.slice(0, nameStart), create),
    path.slice(nameStart),
  ];
}

export async function openFile(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  const [folder, name] = await openParent(path, create);
  return folder.getFileHandle(name, {create});
}

export async function fileAt(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}
