export * from './build-content';
export { describeQuoteChanges } from './describe-changes';
export * from './find-identical-quote';
export * from './hash-content';
