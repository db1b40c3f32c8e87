export * from './create-saw-list';
export * from './print-request';
export * from './texts';
