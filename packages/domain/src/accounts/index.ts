export * from './normalize-email';
export * from './records';
