import {createHash} from 'node:crypto';
import type {UploadFields} from './uploads/form';

/** Training aligns nothing longer. */
const LONGEST_SECONDS = 300;
const LONGEST_FILE_NAME = 255;

/** Training needs to tell voices apart, but must not hold the key to deleting them. */
export function voiceOf({installId}: UploadFields): string {
  return createHash('sha256')
    .update(`voice ${installId}`)
    .digest('hex')
    .slice(0, 16);
}

function ayahKey(surah: number, ayah: number): string {
  return String(surah * 1000 + ayah).padStart(6, '0');
}

/** Training reads the ayahs and the speaker from the name: 112001-112004.voice.take.wav. */
export function exportName(upload: UploadFields, seconds: number): string {
  const take = `${voiceOf(upload)}.${upload.remoteKey}.wav`;
  const spans = upload.passages.map(
    ({surah, fromAyah, toAyah}) =>
      `${ayahKey(surah, fromAyah)}-${ayahKey(surah, toAyah)}`,
  );
  const name = `${spans.join('+')}.${take}`;
  return seconds <= LONGEST_SECONDS && name.length <= LONGEST_FILE_NAME
    ? `ordinary/shared/${name}`
    : `long/${take}`;
}
