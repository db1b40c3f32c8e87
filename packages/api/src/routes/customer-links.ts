import { defineRoute } from '../route';
import * as s from '../schema';
import { MODEL_FILE_NAMES } from './models';
import { signerSchema } from './quote-schemas';

export const MAX_DECLINE_REASON_LENGTH = 1000;

const DRAWING_NAMES = ['picture', 'plan'] as const;
export type DrawingName = (typeof DRAWING_NAMES)[number];

const token = s.nonBlankText(1000);
const quoteFields = { token, number: s.integer(1) };
const designFields = { ...quoteFields, designIndex: s.integer(0) };

const PAGE = { method: 'GET', access: 'public', maxRequestsPerMinute: 60, response: 'file' } as const;
const PAGE_RESOURCE = { ...PAGE, maxRequestsPerMinute: 300 } as const;
const DOWNLOAD = { ...PAGE, maxRequestsPerMinute: 30 } as const;
const ANSWER = { method: 'POST', access: 'public', maxRequestsPerMinute: 20 } as const;

/** The token is the credential. `number` chooses the link's own quote or one of its project's other options. */
export const customerLinkRoutes = {
  getCustomerPage: defineRoute({
    ...PAGE,
    path: '/q/:token',
    summary: "The customer's page of a quote",
    params: s.object({ token }),
  }),
  getCustomerOptionPage: defineRoute({
    ...PAGE,
    path: '/q/:token/:number',
    summary: "The customer's page of one option",
    params: s.object(quoteFields),
  }),
  getCustomerLogo: defineRoute({
    ...PAGE_RESOURCE,
    path: '/q/:token/:number/logo',
    summary: "The logo in a quote's copy, at the size of the page's header",
    params: s.object(quoteFields),
  }),
  getCustomerPhoto: defineRoute({
    ...PAGE_RESOURCE,
    path: '/q/:token/:number/photo',
    summary: 'The snapshot that a quote carries',
    params: s.object(quoteFields),
  }),
  getCustomerDrawing: defineRoute({
    ...PAGE_RESOURCE,
    path: '/q/:token/:number/designs/:designIndex/drawings/:drawingName',
    summary: 'A quoted pergola as SVG',
    params: s.object({ ...designFields, drawingName: s.oneOf(DRAWING_NAMES) }),
  }),
  getCustomerScene: defineRoute({
    ...PAGE,
    path: '/q/:token/:number/designs/:designIndex/scene',
    summary: 'The meshes of a quoted pergola as JSON',
    params: s.object(designFields),
  }),
  getCustomerModel: defineRoute({
    ...DOWNLOAD,
    path: '/q/:token/:number/designs/:designIndex/models/:fileName',
    summary: 'A quoted pergola at true scale, for Scene Viewer and Quick Look',
    params: s.object({ ...designFields, fileName: s.oneOf(MODEL_FILE_NAMES) }),
  }),
  getCustomerPdf: defineRoute({
    ...DOWNLOAD,
    path: '/q/:token/:number/pdf',
    summary: "A quote's PDF",
    params: s.object(quoteFields),
  }),
  reportQuoteOpened: defineRoute({
    ...ANSWER,
    path: '/q/:token/:number/opened',
    summary: "Record that a browser has shown the customer's page",
    params: s.object(quoteFields),
  }),
  acceptQuoteAsCustomer: defineRoute({
    ...ANSWER,
    path: '/q/:token/:number/accept',
    summary: 'Accept a quote with a name and a signature',
    params: s.object(quoteFields),
    body: signerSchema,
  }),
  declineQuoteAsCustomer: defineRoute({
    ...ANSWER,
    path: '/q/:token/:number/decline',
    summary: 'Decline a quote with a reason',
    params: s.object(quoteFields),
    body: s.object({ reason: s.nonBlankText(MAX_DECLINE_REASON_LENGTH) }),
  }),
  getPageAsset: defineRoute({
    ...PAGE_RESOURCE,
    path: '/page-assets/:fileName',
    summary: "A script, style sheet or font of the customer's page",
    params: s.object({ fileName: s.nonBlankText(200) }),
  }),
};
