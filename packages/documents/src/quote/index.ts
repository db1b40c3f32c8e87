export * from './group-lines';
export * from './quote-rows';
export * from './render-quote-html';
export * from './texts';
