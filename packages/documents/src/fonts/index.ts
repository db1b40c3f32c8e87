export * from './embed-fonts';
