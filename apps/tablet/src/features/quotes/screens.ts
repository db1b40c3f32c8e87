import { defineScreen, type ScreenDefinition } from '../../navigation';
import type * as ScreenComponents from './screen-components';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    QuoteDocument: { quoteId: string };
    QuoteSigning: { quoteId: string };
  }
}

type Components = typeof ScreenComponents;

/** The screens load as one chunk, because Metro loads a module that two chunks share at start. */
async function loadScreen<Name extends keyof Components>(name: Name): Promise<{ default: Components[Name] }> {
  const components: Components = await import('./screen-components');
  return { default: components[name] };
}

export const quotesScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Quotes',
    path: 'quotes',
    section: 'Quotes',
    permission: 'quotes.view',
    load: () => loadScreen('QuotesScreen'),
  }),
  defineScreen({
    name: 'Quote',
    path: 'quotes/:quoteId',
    section: 'Quotes',
    permission: 'quotes.view',
    load: () => loadScreen('QuoteScreen'),
  }),
  defineScreen({
    name: 'QuoteDocument',
    path: 'quotes/:quoteId/document',
    section: 'Quotes',
    permission: 'quotes.view',
    getParent: (params) => ({ name: 'Quote', params }),
    load: () => loadScreen('QuoteDocumentScreen'),
  }),
  defineScreen({
    name: 'QuoteSigning',
    path: 'quotes/:quoteId/sign',
    section: 'Quotes',
    permission: 'quotes.edit',
    getParent: (params) => ({ name: 'Quote', params }),
    load: () => loadScreen('SigningScreen'),
  }),
  defineScreen({
    name: 'QuoteEditor',
    path: 'projects/:projectId/quote',
    section: 'Projects',
    permission: 'quotes.create',
    getParent: (params) => ({ name: 'ProjectEditor', params }),
    load: () => loadScreen('QuoteEditorScreen'),
  }),
  defineScreen({
    name: 'ProjectHistory',
    path: 'projects/:projectId/history',
    section: 'Projects',
    permission: 'project.view',
    getParent: (params) => ({ name: 'ProjectEditor', params }),
    load: () => loadScreen('ProjectHistoryScreen'),
  }),
  defineScreen({
    name: 'QuoteDefaults',
    path: 'settings/quotes',
    section: 'Settings',
    permission: 'team.manage',
    load: () => loadScreen('QuoteDefaultsScreen'),
  }),
];
