import Joi from 'joi';

import { defineRoute } from '../route';
import * as s from '../schema';
import { companyProfileFields, companySchema } from './auth';
import { createEditSchema } from './edit-schema';

/** 300 dpi at a printed width of 68 mm. */
export const MAX_LOGO_SIZE_PX = 800;

export const companyRoutes = {
  updateCompany: defineRoute({
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company profile; the next quote number can only go up',
    access: 'team.manage',
    body: createEditSchema(companyProfileFields),
    response: companySchema,
  }),
  listTimeZones: defineRoute({
    method: 'GET',
    path: '/company/time-zones',
    summary: 'The time zones that a company can choose',
    access: 'team.manage',
    response: s.itemList(companyProfileFields.timeZone),
  }),
  uploadLogo: defineRoute({
    method: 'PUT',
    path: '/company/logo',
    summary: 'Replace the company logo with a JPEG, PNG or WebP image',
    access: 'team.manage',
    maxUploadBytes: 15 * 1024 * 1024,
    maxRequestsPerMinute: 30,
    response: companySchema,
  }),
  removeLogo: defineRoute({
    method: 'DELETE',
    path: '/company/logo',
    summary: 'Stop using a logo; numbered quotes keep theirs',
    access: 'team.manage',
    response: companySchema,
  }),
  getLogo: defineRoute({
    method: 'GET',
    path: '/company/logos/:hash',
    summary: 'A current or former logo as PNG, by the SHA-256 hash of its content',
    access: 'member',
    params: s.object({ hash: s.fromJoi<string>(Joi.string().hex().length(64)) }),
    response: 'file',
  }),
};

/** The content hash in a company's `logoUrl`, which is a path of the `getLogo` route. */
export function getLogoHash(logoUrl: string): string {
  return logoUrl.slice(logoUrl.lastIndexOf('/') + 1);
}
