import { defineRoute } from '../route';
import * as s from '../schema';

const statusSchema = s.object({ status: s.oneOf(['ok']) });

export const operationsRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Whether the process is running',
    access: 'public',
    response: statusSchema,
  }),
  getReadiness: defineRoute({
    method: 'GET',
    path: '/ready',
    summary: 'Whether the server can reach its database',
    access: 'public',
    response: statusSchema,
  }),
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    response: s.described<object>('An OpenAPI 3.1 document'),
  }),
  exportCompanyData: defineRoute({
    method: 'GET',
    path: '/company/export',
    summary: "A ZIP archive of all the company's records and files",
    access: 'owner',
    isEntitlementExempt: true,
    maxRequestsPerMinute: 20,
    response: 'file',
  }),
};
