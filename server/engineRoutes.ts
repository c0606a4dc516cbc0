import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import send from '@fastify/send';
import type {FastifyInstance} from 'fastify';
import type {EngineRelease} from '../src/ports/EngineSource';
import {LIMITS} from './limits';
import {Refusal} from './Refusal';

async function describe(file: string): Promise<EngineRelease> {
  const stream = createReadStream(file);
  const hash = createHash('sha256');
  await pipeline(stream, hash);
  const sha256 = hash.digest('hex');
  return {version: sha256.slice(0, 8), bytes: stream.bytesRead, sha256};
}

/** Hashes the file once, and again when it has been replaced. */
function watchRelease(file: string): () => Promise<EngineRelease> {
  let known: {stamp: string; release: Promise<EngineRelease>} | null = null;
  return async () => {
    try {
      const {ino, size, ctimeMs} = await stat(file);
      const stamp = `${ino} ${size} ${ctimeMs}`;
      if (known?.stamp !== stamp) {
        known = {stamp, release: describe(file)};
      }
      return await known.release;
    } catch (error) {
      known = null;
      throw error;
    }
  };
}

export async function engineRoutes(
  app: FastifyInstance,
  {file}: {file: string},
): Promise<void> {
  const release = watchRelease(file);
  await release().catch(() =>
    app.log.warn(`The engine file ${file} can't be read.`),
  );

  app.get('/engine', release);

  // The hash in the address keeps a resumed download from mixing two releases.
  app.get<{Params: {sha256: string}}>(
    '/engine/:sha256',
    {config: {rateLimit: {max: LIMITS.enginePiecesAMinute}}},
    async (request, reply) => {
      if (request.params.sha256 !== (await release()).sha256) {
        throw new Refusal(
          404,
          "sha256 isn't the current engine's. GET /engine names that.",
        );
      }
      const {statusCode, headers, stream} = await send(
        request.raw,
        encodeURIComponent(file),
      );
      return reply.code(statusCode).headers(headers).send(stream);
    },
  );
}
