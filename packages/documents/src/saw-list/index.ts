export * from './create-saw-list';
export * from './texts';
