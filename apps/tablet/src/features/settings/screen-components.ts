// The gate and Settings both show the account panel. They load as one chunk, because Metro loads a module
// that two chunks share at start.
export { LockedApp } from '../billing/locked-app';
export { default as SettingsScreen } from './settings-screen';
