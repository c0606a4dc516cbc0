import {randomUUID} from 'node:crypto';
import {Refusal} from '../Refusal';
import type {AudioFolder} from './AudioFolder';
import type {UploadForm} from './form';
import type {Ledger} from './Ledger';

type Outcome = 'created' | 'replaced';

/** Keeps the folder and the database in step, whichever of them or of the servers dies. */
export class UploadStore {
  /** Files of failed uploads, remembered until the database can be told. */
  private readonly abandoned = new Set<string>();
  private readonly underWay = new Set<Promise<Outcome>>();

  constructor(
    private readonly ledger: Ledger,
    private readonly folder: AudioFolder,
    private readonly onSweepFailed: (error: unknown) => void,
  ) {}

  /** Resolves once the audio and its row are both durable. */
  put(form: UploadForm, beganAt: number): Promise<Outcome> {
    const put = this.receive(form, beganAt);
    this.underWay.add(put);
    return put.finally(() => this.underWay.delete(put));
  }

  /** Resolves once the install's rows and files are gone. */
  async deleteAll(installId: string): Promise<void> {
    await this.remove(await this.ledger.dropInstall(installId));
  }

  /** Removes what failures and crashes left behind. What it can't, the next sweep does. */
  async sweep(): Promise<void> {
    try {
      const abandoned = [...this.abandoned];
      const condemned = await this.ledger.condemn(abandoned);
      abandoned.forEach(file => this.abandoned.delete(file));
      await this.remove(condemned);
      await this.ledger.forgetOldDeletions();
    } catch (error) {
      this.onSweepFailed(error);
    }
  }

  async checkHealth(): Promise<void> {
    await this.folder.check().catch(() => {
      throw new Refusal(503, "The upload folder can't be written.");
    });
    await this.ledger.check().catch(() => {
      throw new Refusal(503, "The database can't be reached.");
    });
  }

  /** Lets the uploads that were broken off remove their files first. */
  async close(): Promise<void> {
    await Promise.allSettled(this.underWay);
    await this.ledger.close();
  }

  private async receive(
    {audio, ...form}: UploadForm,
    beganAt: number,
  ): Promise<Outcome> {
    const arrival = {...form, file: randomUUID(), beganAt};
    try {
      await this.ledger.admit(arrival);
      const bytes = await this.folder.write(arrival.file, audio);
      const replaced = await this.ledger.keep(arrival, bytes);
      await this.remove(replaced).catch(this.onSweepFailed);
      return replaced.length > 0 ? 'replaced' : 'created';
    } catch (error) {
      // A commit that seemed to fail may have gone through. Only the ledger can say.
      this.abandoned.add(arrival.file);
      await this.sweep();
      throw error;
    }
  }

  private async remove(files: string[]): Promise<void> {
    if (files.length > 0) {
      await this.folder.remove(files);
      await this.ledger.forget(files);
    }
  }
}
