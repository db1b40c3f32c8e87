export * from './atoms';
export * from './session-context';
export * from './use-formatters';
export * from './use-sign-out';
