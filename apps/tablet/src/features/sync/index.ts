export * from './project-gate';
export * from './save-status';
export * from './sync-context';
