export * from './create-viewer';
