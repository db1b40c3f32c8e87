export * from './optimise-cuts';
