export type { PrintContext } from './print-context';
export * from './render-batch-html';
export * from './render-purchase-list-html';
export * from './render-work-order';
