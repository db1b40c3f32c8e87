export * from './bar-group';
export * from './describe-bars';
export * from './lay-out-bar';
export * from './list-hardware';
export * from './summarize-bars';
