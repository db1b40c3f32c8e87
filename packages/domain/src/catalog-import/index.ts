export * from './describe-import-problem';
export * from './item-field-terms';
export * from './resolve-row';
