import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readAudio} from '../../scripts/audio';
import {wavHeader} from '../../server/wav';
import {toPcm} from '../../src/model/audio/pcm';

const folder = mkdtempSync(join(tmpdir(), 'masma-audio-'));
afterAll(() => rmSync(folder, {recursive: true}));

test('a WAV of the app’s own samples is read back in blocks, with too loud ones clipped', async () => {
  const file = join(folder, 'saved.wav');
  const pcm = toPcm(Float32Array.of(0, 0.5, -0.25, -3, 3));
  writeFileSync(file, Buffer.concat([wavHeader(5), pcm]));
  const blocks = [];
  for await (const block of readAudio(file, 2)) {
    blocks.push([...block]);
  }
  expect(blocks).toEqual([[0, 0.5], [-0.25, -1], [32767 / 32768]]);
});
