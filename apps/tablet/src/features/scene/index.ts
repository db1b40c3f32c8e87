export * from './assembly-preview';
export { useIsArAvailable } from './use-ar-capabilities';
