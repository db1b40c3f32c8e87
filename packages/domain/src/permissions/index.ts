export * from './permissions';
export * from './system-roles';
