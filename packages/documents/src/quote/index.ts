export * from './render-quote-html';
