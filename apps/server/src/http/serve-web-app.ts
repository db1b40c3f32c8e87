import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Serves the exported web app. Its screens live under /app/, apart from the API's paths. */
export async function serveWebApp(server: FastifyInstance, webDirectory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        CONTENT_HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const path of ['/app', '/app/*']) server.get(path, (_request, reply) => reply.sendFile('index.html'));
}
