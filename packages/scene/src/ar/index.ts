export * from './ar-flow';
export * from './calibration';
