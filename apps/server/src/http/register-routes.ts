import { ROUTE_TABLE } from '@pergola/api/routes/table';
import { ProblemError } from '@pergola/domain/problems';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { sendErrorPageOrProblem } from '../pages/send-error-page';
import type { Services } from '../services';
import { verifyAccessToken } from './guard';
import type { FileResponse, RouteHandler } from './handle';

const UPLOAD_CONTENT_TYPE = /^(multipart\/form-data|application\/octet-stream)/i;

function sendFile(reply: FastifyReply, { bytes, contentType, fileName }: FileResponse): FastifyReply {
  if (fileName !== undefined) reply.header('content-disposition', contentDisposition(fileName));
  return reply.type(contentType).send(bytes);
}

/** Runs before the body is buffered. Without it, a JSON body as large as an upload would be parsed. */
async function assertUploadAllowed(request: FastifyRequest, services: Services): Promise<void> {
  await verifyAccessToken(request, services);
  const contentType = request.headers['content-type'];
  if (contentType !== undefined && !UPLOAD_CONTENT_TYPE.test(contentType)) {
    throw new ProblemError('invalid-request', {
      reason: 'Content-Type must be multipart/form-data or application/octet-stream',
    });
  }
}

/** Serves the route table, and nothing but the route table. */
export function registerRoutes(server: FastifyInstance, handlers: RouteHandler[], services: Services): void {
  for (const { name, route } of ROUTE_TABLE) {
    const routeHandler = handlers.find((candidate) => candidate.route === route);
    if (routeHandler === undefined) throw new Error(`Route ${name} has no handler`);

    server.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxUploadBytes,
      config: route.maxRequestsPerMinute ? { rateLimit: { max: route.maxRequestsPerMinute } } : {},
      onRequest: route.maxUploadBytes ? (request) => assertUploadAllowed(request, services) : [],
      errorHandler:
        route.access === 'public' && route.response === 'file' ? sendErrorPageOrProblem : undefined,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const output = await routeHandler.run({ request, reply, services, now: services.getCurrentTime() });
        if (route.response === undefined) return reply.status(204).send();
        return route.response === 'file' ? sendFile(reply, output as FileResponse) : output;
      },
    });
  }
}
