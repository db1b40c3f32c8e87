export * from './permissions';
export * from './prerequisites';
export * from './system-roles';
