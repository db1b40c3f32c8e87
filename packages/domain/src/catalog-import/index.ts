export * from './describe-import-problem';
export * from './item-field-terms';
export * from './plan-import';
export * from './resolve-row';
