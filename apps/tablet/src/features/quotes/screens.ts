import { defineScreen, type ScreenDefinition } from '../../navigation/screen-definition';

declare module '../../navigation/screen-params' {
  interface ScreenParams {
    QuoteDocument: { quoteId: string };
    QuoteSigning: { quoteId: string };
  }
}

export const quotesScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Quotes',
    path: 'quotes',
    section: 'Quotes',
    permission: 'quotes.view',
  }),
  defineScreen({
    name: 'Quote',
    path: 'quotes/:quoteId',
    section: 'Quotes',
    permission: 'quotes.view',
  }),
  defineScreen({
    name: 'QuoteDocument',
    path: 'quotes/:quoteId/document',
    section: 'Quotes',
    permission: 'quotes.view',
    getParent: (params) => ({ name: 'Quote', params }),
  }),
  defineScreen({
    name: 'QuoteSigning',
    path: 'quotes/:quoteId/sign',
    section: 'Quotes',
    permission: 'quotes.edit',
    getParent: (params) => ({ name: 'Quote', params }),
  }),
  defineScreen({
    name: 'QuoteEditor',
    path: 'projects/:projectId/quote',
    section: 'Projects',
    permission: 'quotes.create',
    getParent: (params) => ({ name: 'ProjectEditor', params }),
  }),
  defineScreen({
    name: 'ProjectHistory',
    path: 'projects/:projectId/history',
    section: 'Projects',
    permission: 'project.view',
    getParent: (params) => ({ name: 'ProjectEditor', params }),
  }),
  defineScreen({
    name: 'QuoteDefaults',
    path: 'settings/quotes',
    section: 'Settings',
    permission: 'team.manage',
  }),
];
