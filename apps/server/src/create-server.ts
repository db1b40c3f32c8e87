import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { ProblemError } from '@pergola/domain/problems';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { destination } from 'pino';

import { FEATURES } from './features';
import { logResponse, serializeError } from './http/logging';
import { registerRoutes } from './http/register-routes';
import { setSecurityHeaders } from './http/security-headers';
import { sendConnectionProblem, sendProblem } from './http/send-problem';
import { serveWebApp } from './http/serve-web-app';
import { startJobRunner } from './jobs/start-job-runner';
import type { Services } from './services';

/** Enough for the largest picture at 200 kbit/s. */
const REQUEST_RECEIVE_TIMEOUT_MS = 15 * 60_000;

/** Builds the HTTP server and starts its job runner. The caller listens, and closes the services afterwards. */
export async function createServer(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const server = fastify({
    logger: {
      level: settings.logLevel,
      serializers: { err: serializeError },
      stream: destination({ sync: false }),
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    genReqId: () => randomUUID(),
    routerOptions: { maxParamLength: 1000 },
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendProblem,
    clientErrorHandler: sendConnectionProblem,
  });

  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  server.addHook('onResponse', logResponse);
  // Otherwise a connection that is busy at shutdown stays alive after its response, and `close` waits for it.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler((request, reply) => sendProblem(new ProblemError('not-found'), request, reply));
  const parseJson = server.getDefaultJsonParser('error', 'error');
  // Many HTTP clients send this Content-Type with every request, including those that have no body.
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  await server.register(cors, {
    origin: settings.corsOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-request-id'],
    maxAge: 3600,
  });
  await server.register(compress, { threshold: 4096, encodings: ['br', 'gzip'], globalDecompression: false });
  await server.register(cookie);
  await server.register(formBody);
  await server.register(multipart);
  await server.register(rateLimit, { global: false, timeWindow: '1 minute' });

  registerRoutes(
    server,
    FEATURES.flatMap((feature) => feature.handlers),
    services,
  );
  if (settings.webDirectory !== null) await serveWebApp(server, settings.webDirectory);

  const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
  for (const runnerJobs of [
    jobs.filter((job) => !job.isLongRunning),
    jobs.filter((job) => job.isLongRunning),
  ]) {
    const jobRunner = await startJobRunner(runnerJobs, services, server.log);
    server.addHook('onClose', () => jobRunner.stop());
  }
  return server;
}
