export * from './access-level';
export * from './derive-entitlement';
export * from './products';
