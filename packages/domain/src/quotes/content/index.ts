export * from './build-content';
export { describeQuoteChanges } from './describe-changes';
export * from './hash-content';
