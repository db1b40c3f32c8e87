export { QuoteDocumentScreen } from './details/quote-document-screen';
export { QuoteScreen } from './details/quote-screen';
export { QuoteEditorScreen } from './editor/quote-editor-screen';
export { ProjectHistoryScreen } from './history/project-history-screen';
export { QuotesScreen } from './list/quotes-screen';
export { SigningScreen } from './signing/signing-screen';
export { QuoteDefaultsScreen } from './terms/quote-defaults-screen';
