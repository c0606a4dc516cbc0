import {createReadStream, createWriteStream} from 'node:fs';
import {appendFile, mkdir, readdir, stat, writeFile} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {SAMPLE_RATE} from '../src/model/audio/frame';
import {BYTES_PER_SAMPLE} from '../src/model/audio/pcm';
import {runCommand} from './command';
import {openDatabase} from './database/database';
import {exportName, voiceOf} from './exportName';
import {readSettings} from './settings';
import {AudioFolder} from './uploads/AudioFolder';
import type {UploadFields} from './uploads/form';
import {wavHeader} from './wav';

type Row = UploadFields & {file: string; bytes: number};

async function readRows(databaseUrl: string): Promise<Row[]> {
  const pool = await openDatabase(databaseUrl);
  const {rows} = await pool
    .query<Row>(
      `SELECT remote_key AS "remoteKey", install_id AS "installId", passages, file, bytes::int,
         recognised_text AS "recognisedText", phone_model AS "phoneModel"
       FROM uploads ORDER BY install_id, remote_key`,
    )
    .finally(() => pool.end());
  return rows;
}

async function makeEmptyFolder(path: string): Promise<void> {
  await mkdir(path, {recursive: true, mode: 0o750}).catch(cause => {
    throw new Error(`${path} can't be made a folder (${cause.code}).`, {cause});
  });
  if ((await readdir(path)).length > 0) {
    throw new Error(
      `${path} must be empty, so that no recording outlives its deletion there.`,
    );
  }
}

/** Writes the recording, and gives its line of the manifest. */
async function exportRecording(
  row: Row,
  source: string,
  target: string,
): Promise<object> {
  const samples = Math.floor(row.bytes / BYTES_PER_SAMPLE);
  const seconds = samples / SAMPLE_RATE;
  const audio = exportName(row, seconds);
  await mkdir(dirname(join(target, audio)), {recursive: true});
  const wav = createWriteStream(join(target, audio));
  wav.write(wavHeader(samples));
  await pipeline(createReadStream(source), wav);
  const {passages, recognisedText: text, phoneModel} = row;
  return {audio, voice: voiceOf(row), seconds, passages, text, phoneModel};
}

runCommand(async () => {
  const [typed, ...extra] = process.argv.slice(2);
  if (!typed || typed.startsWith('-') || extra.length > 0) {
    throw new Error('Usage: npm run server:export -- FOLDER');
  }
  const settings = readSettings(process.env);
  const folder = new AudioFolder(settings.uploadDir);
  await folder.check();
  const rows = await readRows(settings.databaseUrl);

  // npm runs a script in the project's root, where recordings mustn't land by accident.
  const target = resolve(process.env.INIT_CWD ?? '.', typed);
  await makeEmptyFolder(target);
  const manifest = join(target, 'manifest.jsonl');
  await writeFile(manifest, '');
  let exported = 0;
  for (const row of rows) {
    const source = folder.path(row.file);
    if ((await stat(source).catch(() => null))?.size === row.bytes) {
      await appendFile(
        manifest,
        `${JSON.stringify(await exportRecording(row, source, target))}\n`,
      );
      exported++;
    } else {
      console.error(
        `Left out ${row.remoteKey}: ${source} is missing or of the wrong size.`,
      );
      process.exitCode = 1;
    }
  }
  console.log(`Exported ${exported} of ${rows.length} recordings to ${target}`);
});
