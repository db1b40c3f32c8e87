export * from './payment-stages';
export * from './quote';
export * from './quote-copy';
export * from './quote-settings';
export * from './signature';
