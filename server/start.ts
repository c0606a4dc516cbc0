import type {FastifyInstance} from 'fastify';
import {openDatabase} from './database/database';
import {engineRoutes} from './engineRoutes';
import {createHttp} from './http';
import {DEFAULT_ENGINE_FILE, type Settings} from './settings';
import {AudioFolder} from './uploads/AudioFolder';
import {Ledger} from './uploads/Ledger';
import {uploadRoutes} from './uploads/routes';
import {UploadStore} from './uploads/UploadStore';

const SWEEP_EVERY_MS = 5000;

export interface RunningServer {
  address: string;
  close(): Promise<void>;
}

async function listen(
  app: FastifyInstance,
  host: string,
  port: number,
): Promise<RunningServer> {
  try {
    return {address: await app.listen({host, port}), close: () => app.close()};
  } catch (cause) {
    await app.close();
    throw new Error(
      `Can't listen on HOST and PORT: ${(cause as Error).message}`,
      {cause},
    );
  }
}

/** Rejects with a message for the operator when the folder, database or port can't be used. */
export async function startServer(
  settings: Settings,
  logLevel: 'info' | 'warn' = 'warn',
): Promise<RunningServer> {
  const app = await createHttp({logLevel, trustProxy: settings.trustProxy});
  const folder = new AudioFolder(settings.uploadDir);
  await folder.check();
  const ledger = new Ledger(await openDatabase(settings.databaseUrl));
  const store = new UploadStore(ledger, folder, err =>
    app.log.warn({err}, 'A sweep failed'),
  );

  await store.sweep();
  const sweeper = setInterval(() => store.sweep(), SWEEP_EVERY_MS);
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    await store.close();
  });

  app.get('/health', async () => {
    await store.checkHealth();
    return {status: 'ok'};
  });
  await app.register(uploadRoutes, {store});
  await app.register(engineRoutes, {file: settings.engineFile});
  return listen(app, settings.host, settings.port);
}

/** The engine's routes alone, on a free port of this machine. They need no database. */
export async function startEngineServer(
  file: string = DEFAULT_ENGINE_FILE,
): Promise<RunningServer> {
  const app = await createHttp({logLevel: 'warn'});
  await app.register(engineRoutes, {file});
  return listen(app, '127.0.0.1', 0);
}
