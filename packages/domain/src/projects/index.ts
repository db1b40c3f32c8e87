export * from './access';
export * from './changed-fields';
export * from './changes';
export * from './derive-status';
export * from './merge';
export * from './records';
export * from './search';
export * from './status-texts';
