import {access, constants, open, rm, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

/** UPLOAD_DIR. What its methods have done is on the disk when they return. */
export class AudioFolder {
  constructor(private readonly folder: string) {}

  /** It is never created here: a missing folder may be a volume that isn't mounted. */
  async check(): Promise<void> {
    const found = await stat(this.folder).catch(() => null);
    if (!found?.isDirectory()) {
      throw new Error(
        `UPLOAD_DIR must be an existing folder, and ${this.folder} isn't one.`,
      );
    }
    await access(this.folder, constants.W_OK).catch(() => {
      throw new Error(`UPLOAD_DIR must be writable, and ${this.folder} isn't.`);
    });
  }

  path(file: string): string {
    return join(this.folder, `${file}.pcm`);
  }

  /** Gives the number of bytes written. */
  async write(file: string, audio: AsyncIterable<Uint8Array>): Promise<number> {
    const handle = await open(this.path(file), 'wx', 0o640);
    try {
      await writeFile(handle, audio);
      await handle.sync();
      await this.syncNames();
      return (await handle.stat()).size;
    } finally {
      await handle.close();
    }
  }

  async remove(files: string[]): Promise<void> {
    await Promise.all(files.map(file => rm(this.path(file), {force: true})));
    await this.syncNames();
  }

  private async syncNames(): Promise<void> {
    const handle = await open(this.folder);
    await handle.sync().finally(() => handle.close());
  }
}
