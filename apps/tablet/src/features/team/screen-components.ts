export * from './role-screens';
export * from './team-screen';
