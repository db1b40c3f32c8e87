export * from './render-labels-html';
export * from './render-lists-html';
export * from './render-plans-html';
export type { WorkshopHeader } from './render-workshop-document';
