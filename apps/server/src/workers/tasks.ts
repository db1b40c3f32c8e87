// Each export runs on a worker thread, and takes one structured-cloneable argument.
export * from '../features/catalog/worker-tasks';
export * from '../features/workshop/worker-tasks';
export * from '../features/models/worker-tasks';
export * from '../features/plans/worker-tasks';
export * from '../features/quotes/worker-tasks';
export * from '../features/calculations/worker-tasks';
export * from '../features/customer-links/worker-tasks';
