export * from './sunlight';
