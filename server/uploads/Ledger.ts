import {createHash} from 'node:crypto';
import type {ClientBase, Pool} from 'pg';
import {inTransaction} from '../database/database';
import {Presence} from '../database/Presence';
import {LIMITS, megabytes} from '../limits';
import {Refusal} from '../Refusal';
import type {UploadFields} from './form';

/** An upload whose audio is yet to be stored. */
export interface Arrival {
  file: string;
  fields: UploadFields;
  bodyBytes: number;
  /** When its request began, by `performance.now()`. */
  beganAt: number;
}

const keyTaken = (): Refusal =>
  new Refusal(409, 'remoteKey: belongs to another install');
const cancelled = (): Refusal =>
  new Refusal(410, 'The upload was cancelled while it arrived.');
const hashOf = (installId: string): Buffer =>
  createHash('sha256').update(installId).digest();

/**
 * The database's account of UPLOAD_DIR. Each file is either an upload's or loose, and
 * passes from one to the other in a transaction. Only a loose file is ever removed.
 */
export class Ledger {
  private readonly presence: Presence;

  constructor(private readonly pool: Pool) {
    this.presence = new Presence(pool);
  }

  /** Lists the file as loose, unless the upload would be refused anyway. */
  async admit({file, fields, bodyBytes, beganAt}: Arrival): Promise<void> {
    const {remoteKey, installId} = fields;
    const writer = await this.presence.key();
    await this.forInstall(installId, async db => {
      const {rows} = await db.query<{
        taken: boolean;
        deleted: boolean;
        used: string | null;
      }>(
        `SELECT
           EXISTS (SELECT FROM uploads WHERE remote_key = $1 AND install_id <> $2) AS taken,
           EXISTS (SELECT FROM deletions WHERE install_hash = $3
                   AND deleted_at >= statement_timestamp() - $4 * interval '1 ms') AS deleted,
           (SELECT sum(bytes) FROM (
              SELECT bytes FROM uploads WHERE install_id = $2 AND remote_key <> $1
              UNION ALL SELECT reserved_bytes FROM loose_files WHERE install_id = $2
            ) AS held) AS used`,
        [remoteKey, installId, hashOf(installId), performance.now() - beganAt],
      );
      const [{taken, deleted, used}] = rows;
      if (taken) {
        throw keyTaken();
      }
      if (deleted) {
        throw cancelled();
      }
      if (Number(used) + bodyBytes > LIMITS.installBytes) {
        const limit = megabytes(LIMITS.installBytes);
        throw new Refusal(
          413,
          `installId: would pass the limit of ${limit} for one install`,
        );
      }
      await db.query(
        'INSERT INTO loose_files (file, install_id, writer, reserved_bytes) VALUES ($1, $2, $3, $4)',
        [file, installId, writer, bodyBytes],
      );
    });
  }

  /** Makes the written file the upload's. Gives the file that it replaces, now loose, if any. */
  keep({file, fields}: Arrival, bytes: number): Promise<string[]> {
    const {remoteKey, installId, recognisedText, passages, phoneModel} = fields;
    return this.forInstall(installId, async db => {
      const claimed = await db.query(
        'DELETE FROM loose_files WHERE file = $1 AND reserved_bytes IS NOT NULL',
        [file],
      );
      if (!claimed.rowCount) {
        throw cancelled();
      }
      const replaced = await loosenUploads(db, installId, remoteKey);
      const inserted = await db.query(
        `INSERT INTO uploads
           (remote_key, install_id, recognised_text, passages, phone_model, file, bytes)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
        [
          remoteKey,
          installId,
          recognisedText,
          JSON.stringify(passages),
          phoneModel,
          file,
          bytes,
        ],
      );
      if (!inserted.rowCount) {
        throw keyTaken();
      }
      return replaced;
    });
  }

  /** Drops the install's uploads, cancels those that are arriving, and gives all their files. */
  dropInstall(installId: string): Promise<string[]> {
    return this.forInstall(installId, async db => {
      await db.query(
        `INSERT INTO deletions (install_hash, deleted_at) VALUES ($1, clock_timestamp())
         ON CONFLICT (install_hash) DO UPDATE SET deleted_at = excluded.deleted_at`,
        [hashOf(installId)],
      );
      await loosenUploads(db, installId, null);
      return files(
        db,
        'UPDATE loose_files SET reserved_bytes = NULL WHERE install_id = $1 RETURNING file',
        [installId],
      );
    });
  }

  /** Gives the loose files that no living instance is writing, and those of `abandoned`. */
  condemn(abandoned: string[]): Promise<string[]> {
    return files(
      this.pool,
      `UPDATE loose_files SET writer = NULL, reserved_bytes = NULL
       WHERE file IN (
         SELECT file FROM loose_files
         WHERE writer IS NULL OR file = ANY($1) OR pg_try_advisory_xact_lock_shared(writer)
         ORDER BY file FOR UPDATE
       ) RETURNING file`,
      [abandoned],
    );
  }

  /** Strikes off removed files. One with a writer stays listed: it may yet be created. */
  async forget(removed: string[]): Promise<void> {
    await this.pool.query(
      `DELETE FROM loose_files WHERE file IN (
         SELECT file FROM loose_files WHERE file = ANY($1) AND writer IS NULL
         FOR UPDATE SKIP LOCKED
       )`,
      [removed],
    );
  }

  /** No request lasts long enough to have begun before these. */
  async forgetOldDeletions(): Promise<void> {
    await this.pool.query(
      "DELETE FROM deletions WHERE deleted_at < now() - $1 * interval '1 hour'",
      [LIMITS.requestHours + 1],
    );
  }

  async check(): Promise<void> {
    await this.pool.query('SELECT FROM uploads LIMIT 0');
  }

  async close(): Promise<void> {
    await this.presence.close();
    await this.pool.end();
  }

  /** One install's changes take turns, across all instances. */
  private forInstall<T>(
    installId: string,
    work: (db: ClientBase) => Promise<T>,
  ): Promise<T> {
    return inTransaction(this.pool, async db => {
      await db.query('SELECT pg_advisory_xact_lock(0, $1)', [
        hashOf(installId).readInt32BE(),
      ]);
      return work(db);
    });
  }
}

async function files(
  db: Pool | ClientBase,
  sql: string,
  values: unknown[],
): Promise<string[]> {
  const {rows} = await db.query<{file: string}>(sql, values);
  return rows.map(row => row.file);
}

/** Drops one of the install's uploads, or with no key all of them, and lists the files as loose. */
function loosenUploads(
  db: ClientBase,
  installId: string,
  key: string | null,
): Promise<string[]> {
  return files(
    db,
    `WITH dropped AS (
       DELETE FROM uploads WHERE install_id = $1 AND remote_key = coalesce($2, remote_key)
       RETURNING file, install_id
     ) INSERT INTO loose_files (file, install_id) SELECT * FROM dropped RETURNING file`,
    [installId, key],
  );
}
