export * from './links';
export * from './open-system-viewer';
