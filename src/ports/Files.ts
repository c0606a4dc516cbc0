/** The app's own folder, which the system doesn't back up. Paths are relative to it. */
export interface Files {
  /** Creates the file and its folder if they are missing. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Gives fewer bytes at the file's end. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names of a folder's files; none when the folder is missing. */
  list(folder: string): Promise<string[]>;
  /** Removing a missing file succeeds. */
  remove(path: string): Promise<void>;
  /** In lower-case hexadecimal. */
  sha256(path: string): Promise<string>;
  /** The name by which the platform's own libraries open the file. */
  locate(path: string): Promise<string>;
}
