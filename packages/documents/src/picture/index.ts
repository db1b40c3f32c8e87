export * from './lay-out-axonometric';
