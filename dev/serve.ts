/** `npm run dev`. With --built it serves a production build, as the browser tests do. */
import {mkdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {readSettings} from '../server/settings';
import {startEngineServer, startServer} from '../server/start';
import {viteConfig, type DevBackend} from './viteConfig';

const UPLOAD_DIR = resolve(__dirname, '../build/uploads');

async function startBackend(): Promise<DevBackend> {
  if (!process.env.DATABASE_URL) {
    const {address} = await startEngineServer();
    console.log(
      'DATABASE_URL is not set: uploads go to a stand-in that sends nothing, and the checking engine is served from speech/weights.',
    );
    return {address, takesUploads: false};
  }
  mkdirSync(UPLOAD_DIR, {recursive: true});
  const settings = readSettings({UPLOAD_DIR, ...process.env});
  const {address} = await startServer(settings);
  console.log(
    `The backend is at ${address} and keeps audio in ${settings.uploadDir}.`,
  );
  return {address, takesUploads: true};
}

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      built: {type: 'boolean'},
      port: {type: 'string'},
    },
  });
  const where = {
    port: Number(values.port ?? 5173),
    strictPort: values.port !== undefined,
  };
  const vite = await import('vite');
  const config = await viteConfig(
    await startBackend(),
    values.built ? 'production' : 'development',
  );

  if (values.built) {
    await vite.build({...config, logLevel: 'warn'});
    (await vite.preview({...config, preview: where})).printUrls();
  } else {
    const server = await vite.createServer(
      vite.mergeConfig(config, {server: where}),
    );
    (await server.listen()).printUrls();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
