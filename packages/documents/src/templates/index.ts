// The app's only `import()` into this package. Metro loads a module that two chunks share at start-up.
export * from '../dxf';
export * from '../production';
export * from '../quote';
export * from '../views';
export * from '../workshop';
