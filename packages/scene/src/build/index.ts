export * from './build-highlight';
export * from './build-markers';
export * from './build-scene';
export * from './materials';
export * from './mesh';
export * from './shapes/box';
export * from './shapes/foliage';
