export { createInMemoryClient } from './client';
export { handle, type Handler } from './handler';
export { createTables, type Tables } from './tables';
