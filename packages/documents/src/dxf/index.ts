export * from './write-dxf';
