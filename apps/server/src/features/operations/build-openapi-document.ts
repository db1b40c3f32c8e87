import type { Route, Schema } from '@pergola/api';
import { ROUTE_TABLE } from '@pergola/api/routes/table';

interface JsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

const BINARY_SCHEMA = { type: 'string', contentMediaType: 'application/octet-stream' };

const PROBLEM_SCHEMA = {
  type: 'object',
  required: ['type', 'title', 'status', 'code'],
  properties: {
    type: { type: 'string' },
    title: { type: 'string' },
    status: { type: 'integer' },
    code: { type: 'string' },
    details: { type: 'object' },
  },
};

function convertSchema(schema: Schema<unknown>): JsonSchema {
  return schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

function describeParameters(location: 'path' | 'query', schema: Schema<object> | undefined): object[] {
  const { properties = {}, required = [] } = schema ? convertSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeHeaders(route: Route): object[] {
  const names = [
    ...(route.access === 'public' || route.access === 'user' ? [] : ['X-Company-Id']),
    ...(route.acceptsIdempotencyKey ? ['Idempotency-Key'] : []),
  ];
  return names.map((name) => ({ name, in: 'header', required: false, schema: { type: 'string' } }));
}

function describeRequestBody(route: Route): object | undefined {
  if (route.maxUploadBytes === undefined) {
    return (
      route.body && { required: true, content: { 'application/json': { schema: convertSchema(route.body) } } }
    );
  }
  return {
    required: true,
    description: `A file of at most ${route.maxUploadBytes} bytes`,
    content: {
      'multipart/form-data': {
        schema: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } },
      },
      'application/octet-stream': { schema: BINARY_SCHEMA },
    },
  };
}

function describeSuccess({ response }: Route): object {
  if (response === undefined) return { 204: { description: 'Success' } };
  const content =
    response === 'file'
      ? { '*/*': { schema: BINARY_SCHEMA } }
      : { 'application/json': { schema: convertSchema(response) } };
  return { 200: { description: 'Success', content } };
}

export function buildOpenApiDocument(serverUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const { group, name, route } of ROUTE_TABLE) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = {
      operationId: name,
      summary: route.summary,
      tags: [group],
      'x-access': route.access,
      'x-max-requests-per-minute': route.maxRequestsPerMinute,
      security: route.access === 'public' ? [] : [{ bearerAuth: [] }],
      parameters: [
        ...describeParameters('path', route.params),
        ...describeParameters('query', route.query),
        ...describeHeaders(route),
      ],
      requestBody: describeRequestBody(route),
      responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Problem' } },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Pergola Quoting Management API', version: '1' },
    servers: [{ url: serverUrl }],
    security: [{ bearerAuth: [] }],
    paths,
    components: {
      securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Problem: {
          description: 'An RFC 9457 problem',
          content: { 'application/problem+json': { schema: PROBLEM_SCHEMA } },
        },
      },
    },
  };
}
