import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@pergola/domain/accounts';
import { LANGUAGES, type Language } from '@pergola/locale';
import Joi from 'joi';

import { defineRoute } from '../route';
import * as s from '../schema';

export const userNameSchema = s.nonBlankText(MAX_NAME_LENGTH);
export const newPasswordSchema = s.fromJoi<string>(
  Joi.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH).pattern(/\S/, 'nonBlank'),
);
const currentPasswordSchema = s.nonBlankText(MAX_PASSWORD_LENGTH);

// The handlers of these pages check their forms themselves, so that they can show an error beside its field.
const page = {
  access: 'public',
  maxRequestsPerMinute: 120,
  // Mail services append tracking parameters to links.
  query: s.fromJoi<{ language: Language }>(
    Joi.object({ language: Joi.valid(...LANGUAGES).default('he') }).unknown(),
  ),
  response: 'file',
} as const;
const linkPage = { ...page, params: s.object({ token: s.text(200) }) };

export const accountRoutes = {
  updateUser: defineRoute({
    method: 'PATCH',
    path: '/account',
    summary: 'Change the name of the signed-in user, or the language of their mail',
    access: 'user',
    body: s.partial({ name: userNameSchema, language: s.oneOf(LANGUAGES) }),
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/account/password',
    summary: 'Change the password and end every other sign-in',
    access: 'user',
    body: s.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
  }),
  endAllSessions: defineRoute({
    method: 'DELETE',
    path: '/account/sessions',
    summary: 'Sign out everywhere',
    access: 'user',
  }),
  deleteAccount: defineRoute({
    method: 'POST',
    path: '/account/deletion',
    summary: 'Delete the signed-in user and their memberships',
    access: 'user',
    body: s.object({ password: currentPasswordSchema }),
  }),

  getInvitationPage: defineRoute({
    ...linkPage,
    method: 'GET',
    path: '/invitations/:token',
    summary: 'The page that an invitation link opens',
  }),
  submitInvitationPage: defineRoute({
    ...linkPage,
    method: 'POST',
    path: '/invitations/:token',
    summary: 'Accept an invitation; a new user gives a name and a password',
    body: s.partial({ name: s.text(MAX_NAME_LENGTH), password: s.text(MAX_PASSWORD_LENGTH) }),
  }),
  getPasswordResetPage: defineRoute({
    ...linkPage,
    method: 'GET',
    path: '/password-resets/:token',
    summary: 'The page that a password reset link opens',
  }),
  submitPasswordResetPage: defineRoute({
    ...linkPage,
    method: 'POST',
    path: '/password-resets/:token',
    summary: 'Set a new password and end every sign-in',
    body: s.object({ password: s.text(MAX_PASSWORD_LENGTH) }),
  }),
  getAccountDeletionPage: defineRoute({
    ...page,
    method: 'GET',
    path: '/delete-account',
    summary: 'The page for deleting an account without the app',
  }),
  submitAccountDeletionPage: defineRoute({
    ...page,
    method: 'POST',
    path: '/delete-account',
    summary: 'Delete an account by its email and password',
    body: s.object({ email: s.text(MAX_EMAIL_LENGTH), password: s.text(MAX_PASSWORD_LENGTH) }),
  }),
  getPageFont: defineRoute({
    method: 'GET',
    path: '/page-fonts/:weight',
    summary: 'Heebo, for the public pages',
    access: 'public',
    params: s.object({ weight: s.oneOf(['400Regular', '700Bold']) }),
    response: 'file',
  }),
};
