export * from './describe-advice';
export * from './describe-coating';
export * from './describe-design';
export * from './describe-fix';
export * from './describe-problem';
export * from './explain-quantity';
