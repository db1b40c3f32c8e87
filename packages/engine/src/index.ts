export * from './model/assembly';
export * from './model/catalog';
export * from './model/cutting';
export * from './model/geometry';
export * from './optimiser';
