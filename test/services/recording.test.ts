import {createRecordings, recordingPath} from '../../src/services/recording';
import {settle, tone} from '../standins/microphone';
import {FakeFiles} from '../standins/storage';

function open() {
  const files = new FakeFiles();
  const recordings = createRecordings(files);
  return {files, recordings, recorder: recordings.record('a')};
}

test('audio is read back from any sample', async () => {
  const {recordings, recorder} = open();
  const samples = tone(5, {amplitude: 0.5});
  recorder.add(samples.subarray(0, 1001));
  recorder.add(samples.subarray(1001));
  expect(await recorder.close()).toBe(true);
  expect(await recordings.length('a')).toBe(80000);
  const read = await recordings.read('a', 31999, 99999);
  expect(read).toHaveLength(80000 - 31999);
  expect(
    read.every((sample, i) => Math.abs(sample - samples[31999 + i]) < 1e-4),
  ).toBe(true);
});

test('the file is little-endian 16-bit, and an overload clips without wrapping', async () => {
  const {files, recorder} = open();
  recorder.add(new Float32Array([0, 1.5, -1.5]));
  await recorder.close();
  expect([...files.bytes(recordingPath('a'))]).toEqual([
    0, 0, 0xff, 0x7f, 0x00, 0x80,
  ]);
});

test('a killed app leaves all but its last two seconds, even if it dies inside a sample', async () => {
  const {files, recordings, recorder} = open();
  recorder.add(tone(5));
  await settle();
  await files.append(recordingPath('a'), new Uint8Array(1));
  expect(await recordings.length('a')).toBe(64000);
  expect(await recordings.read('a', 63990, 100)).toHaveLength(10);
});

test('after a full disk the file has no hole in it', async () => {
  const {files, recordings, recorder} = open();
  for (const fault of [null, 'full', null] as const) {
    files.fault = fault;
    recorder.add(tone(2));
    await settle();
  }
  expect(await recorder.close()).toBe(false);
  expect(await recordings.length('a')).toBe(32000);
});
