export * from './discount';
export * from './printed-lines';
