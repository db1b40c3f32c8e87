export * from './list-views';
