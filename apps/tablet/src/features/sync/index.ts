export * from './project-gate';
export * from './sync-context';
