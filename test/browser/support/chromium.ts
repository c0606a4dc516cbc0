import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or else the one on the PATH. Without either, Playwright uses its own. */
export function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    )
  );
}

/** For `test.use`: Chromium's own microphone plays a WAV file, once. */
export function fakeMicrophone(wavFile: string) {
  return {
    permissions: ['microphone'],
    launchOptions: {
      executablePath: chromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${wavFile}%noloop`,
      ],
    },
  };
}
