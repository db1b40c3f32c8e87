export * from './scene';
export * from './vector';
