export { renderQuoteHtml } from '@pergola/documents/quote';
export { writeQuotesFile } from './write-quotes-file';
