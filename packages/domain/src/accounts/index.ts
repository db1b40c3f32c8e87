export * from './deletion-texts';
export * from './normalize-email';
export * from './records';
export * from './role-name';
export * from './role-rules';
