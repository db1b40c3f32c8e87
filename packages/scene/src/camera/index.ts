export * from './fit-camera';
