import multipart from '@fastify/multipart';
import type {FastifyInstance} from 'fastify';
import {checkHeaders, readForm, readInstallId} from './form';
import type {UploadStore} from './UploadStore';

/** Recordings go in and can be deleted. No route reads or lists them. */
export async function uploadRoutes(
  app: FastifyInstance,
  {store}: {store: UploadStore},
): Promise<void> {
  await app.register(multipart);

  app.put(
    '/uploads/:remoteKey',
    {preParsing: checkHeaders},
    async (request, reply) => {
      const beganAt = performance.now() - reply.elapsedTime;
      const outcome = await store.put(await readForm(request), beganAt);
      return reply.code(outcome === 'created' ? 201 : 200).send();
    },
  );

  // An unknown install gets the same answer, so that the route tells nobody who has shared.
  app.delete('/uploads', async (request, reply) => {
    await store.deleteAll(readInstallId(request));
    return reply.code(204).send();
  });
}
