export * from './bulk-change';
export * from './calculate-margin';
export * from './complete-cut-allowances';
export * from './import-records';
export * from './profiles';
export * from './records';
export * from './remove-prices';
export * from './setup-steps';
