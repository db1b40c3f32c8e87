export * from './edit-adjustments';
