import {maxHeaderSize} from 'node:http';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import {LIMITS} from './limits';
import {Refusal} from './Refusal';

/** Fastify's own lines hold the caller's address and the URL, and so the install ID. */
class AnonymousLog extends LogController {
  override incomingRequest(): void {}

  override replyAlreadySent(): void {}

  override requestCompleted(
    _: unknown,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}

const serializers = {
  req: ({method}: FastifyRequest) => ({method}),
  // PostgreSQL's errors quote rows in their other properties.
  err: ({name, code, message, stack = ''}: FastifyError) => ({
    type: name,
    code,
    message,
    stack,
  }),
};

/** A phone reads no answer until it has sent its whole body, so the rest is let go by. */
function dropBody({raw, headers}: FastifyRequest, reply: FastifyReply): void {
  raw.unpipe().resume();
  if (
    headers['transfer-encoding'] ||
    Number(headers['content-length']) > LIMITS.uploadBytes
  ) {
    reply.header('connection', 'close');
  }
}

function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  dropBody(request, reply);
  const {statusCode = 500} = error;
  if (error instanceof Refusal || statusCode < 500) {
    reply.code(statusCode).send({error: error.message});
  } else {
    request.log.error({err: error}, 'A request failed');
    reply
      .code(503)
      .send({error: "The server can't reach its storage. Try again later."});
  }
}

/** A server without routes: its log, limits and way of answering errors. */
export async function createHttp(options: {
  logLevel: 'info' | 'warn';
  trustProxy?: string[];
}): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {level: options.logLevel, serializers},
    logController: new AnonymousLog(),
    trustProxy: options.trustProxy,
    // A key of any length reaches its route, which refuses it by name.
    routerOptions: {maxParamLength: maxHeaderSize},
    connectionTimeout: LIMITS.idleSeconds * 1000,
    requestTimeout: LIMITS.requestHours * 3_600_000,
    // An upload may take an hour. The app sends a broken one again.
    forceCloseConnections: true,
  });
  await app.register(rateLimit, {
    max: LIMITS.requestsAMinute,
    timeWindow: '1 minute',
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler({preHandler: app.rateLimit()}, () => {
    throw new Refusal(404, 'There is no such route.');
  });
  app.addHook('onSend', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
  return app;
}
