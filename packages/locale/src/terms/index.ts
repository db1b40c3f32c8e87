export * from './coating-terms';
export * from './design-terms';
export * from './part-terms';
export * from './series-terms';
