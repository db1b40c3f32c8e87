export * from './access';
export * from './api-client';
export * from './http-client';
export * from './route';
export * as s from './schema';
export type { Infer, Schema } from './schema';
