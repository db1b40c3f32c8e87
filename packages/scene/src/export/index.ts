export * from './export-glb';
export * from './export-usdz';
