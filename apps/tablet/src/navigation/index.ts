export * from './screen';
export * from './screen-definition';
export * from './screen-params';
