import { ROUTE_TABLE } from '@pergola/api/routes/table';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Services } from '../services';
import { verifyAccessToken } from './guard';
import type { FileResponse, RouteHandler } from './handle';

function sendFile(reply: FastifyReply, { bytes, contentType, fileName }: FileResponse): FastifyReply {
  if (fileName !== undefined) reply.header('content-disposition', contentDisposition(fileName));
  return reply.type(contentType).send(bytes);
}

/** Serves the route table, and nothing but the route table. */
export function registerRoutes(server: FastifyInstance, handlers: RouteHandler[], services: Services): void {
  for (const { name, route } of ROUTE_TABLE) {
    const routeHandler = handlers.find((candidate) => candidate.route === route);
    if (routeHandler === undefined) {
      server.log.debug(`Route ${name} has no handler`);
      continue;
    }

    server.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxUploadBytes,
      config: route.maxRequestsPerMinute ? { rateLimit: { max: route.maxRequestsPerMinute } } : {},
      // Refuses an anonymous upload before its body is buffered.
      onRequest: route.maxUploadBytes
        ? async (request) => void (await verifyAccessToken(request, services))
        : [],
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const output = await routeHandler.run({ request, reply, services, now: services.getCurrentTime() });
        if (route.response === undefined) return reply.status(204).send();
        return route.response === 'file' ? sendFile(reply, output as FileResponse) : output;
      },
    });
  }
}
