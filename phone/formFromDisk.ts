// On iOS, React Native's fetch holds a form in memory twice over, and a night's prayer is
// hundreds of megabytes. The file library streams one whole file, so the form is written as one.
import * as fs from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import type {Form, PutForm} from '../server/client';
import {throwIfCancelled} from '../server/client/caller';
import type {Files} from '../src/ports/Files';
import {createSerial} from '../src/services/serial';
import {absolute} from './files';

const FORM_PATH = 'outgoing/form';
const PIECE_BYTES = 256 * 1024;

async function writeForm(
  files: Files,
  {fields, audioPath}: Form,
  boundary: string,
  signal: AbortSignal,
): Promise<void> {
  const write = (text: string): Promise<void> =>
    files.append(FORM_PATH, new TextEncoder().encode(text));
  const part = `--${boundary}\r\nContent-Disposition: form-data; name=`;

  for (const [name, value] of Object.entries(fields)) {
    await write(`${part}"${name}"\r\n\r\n${value}\r\n`);
  }
  await write(
    `${part}"audio"; filename="audio"\r\nContent-Type: application/octet-stream\r\n\r\n`,
  );
  let piece: Uint8Array;
  let copied = 0;
  while ((piece = await files.read(audioPath, copied, PIECE_BYTES)).length) {
    throwIfCancelled(signal);
    await files.append(FORM_PATH, piece);
    copied += piece.length;
  }
  await write(`\r\n--${boundary}--\r\n`);
}

async function sendForm(
  url: string,
  boundary: string,
  signal: AbortSignal,
): Promise<Response> {
  throwIfCancelled(signal);
  const {jobId, promise} = fs.uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    files: [
      {
        name: 'form',
        filename: 'form',
        filepath: absolute(FORM_PATH),
        filetype: `multipart/form-data; boundary=${boundary}`,
      },
    ],
  });
  signal.addEventListener('abort', () => fs.stopUpload(jobId));
  // The library resolves without a status when the request failed or was stopped.
  const {statusCode, body} = await promise;
  if (!statusCode) {
    throw new Error("The server didn't answer");
  }
  return new Response(body, {status: statusCode});
}

export function createPutFromDisk(files: Files): PutForm {
  const inTurn = createSerial();
  const removeForm = (): Promise<void> => files.remove(FORM_PATH);
  // A killed app's copy mustn't outlive its recording. Each upload tries this again.
  inTurn(removeForm).catch(() => {});

  return (url, form, signal) =>
    inTurn(async () => {
      const boundary = uuid();
      await removeForm();
      try {
        await writeForm(files, form, boundary, signal);
        return await sendForm(url, boundary, signal);
      } finally {
        await removeForm();
      }
    });
}
