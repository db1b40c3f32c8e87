import { authRoutes } from '@pergola/api/routes/auth';
import { createServer } from '@pergola/server/create-server';
import { countAttempt, getThrottle, resetThrottle } from '@pergola/server/features/auth/throttle';
import { closeServices } from '@pergola/server/services';
import { expect, onTestFinished } from 'vitest';

import { createClient } from '../../../dev/server/create-client';
import { createDevServices } from '../../../dev/server/create-dev-services';
import { createEmail } from '../../support/accounts';
import { test } from '../../support/server-test';
import { TEST_PASSWORD } from '../../support/test-company';

function callPublicRoute(server, route, body) {
  return createClient(server.url).call(route, { body });
}

function signIn(server, email, password = TEST_PASSWORD) {
  return callPublicRoute(server, authRoutes.signIn, { email, password });
}

function refreshTokens(server, { refreshToken }) {
  return callPublicRoute(server, authRoutes.refreshTokens, { refreshToken });
}

function getOutcome(request) {
  return request.then(
    () => 'accepted',
    (error) => error.code,
  );
}

function guessPasswords(server, email, guessCount) {
  return Promise.all(Array.from({ length: guessCount }, () => getOutcome(signIn(server, email, 'a guess'))));
}

test('a member signs in and receives their role', async ({ company }) => {
  const api = await company.signIn('sales');
  const { memberships } = await api.call(authRoutes.getAccount);
  expect(memberships.map(({ role }) => role.systemKey)).toEqual(['sales']);
});

test('case, spaces and direction marks in the email do not matter', async ({ server, company }) => {
  const pastedEmail = `\u200f ${company.getEmail('sales').toUpperCase()} `;
  expect(await getOutcome(signIn(server, pastedEmail))).toBe('accepted');
});

test('the lack of a membership is only revealed after a correct password', async ({ server, company }) => {
  const email = company.getEmail('sales');
  await server.services.database.deleteFrom('members').where('email', '=', email).execute();
  expect(await getOutcome(signIn(server, email, 'a guess'))).toBe('invalid-credentials');
  expect(await getOutcome(signIn(server, email))).toBe('no-membership');
});

test('known and unknown emails both get ten concurrent guesses', async ({ server, company }) => {
  const expected = [...Array(10).fill('invalid-credentials'), 'too-many-requests', 'too-many-requests'];
  expect((await guessPasswords(server, company.getEmail('sales'), 12)).sort()).toEqual(expected);
  expect((await guessPasswords(server, createEmail(), 12)).sort()).toEqual(expected);
});

test('a throttled account refuses the correct password for 15 minutes', async ({ server, company }) => {
  const email = company.getEmail('sales');
  await guessPasswords(server, email, 10);
  server.setTime(new Date(Date.now() + 14 * 60_000));
  expect(await getOutcome(signIn(server, email))).toBe('too-many-requests');
  server.setTime(new Date(Date.now() + 15 * 60_000));
  expect(await getOutcome(signIn(server, email))).toBe('accepted');
});

test('a second server on the same database applies the throttle', async ({ server, company }) => {
  const services = await createDevServices(server.services.settings);
  const secondServer = await createServer(services);
  onTestFinished(() => secondServer.close().then(() => closeServices(services)));
  const email = company.getEmail('sales');
  await guessPasswords(server, email, 10);

  const body = { email, password: TEST_PASSWORD };
  expect((await secondServer.inject({ method: 'POST', url: '/auth/sign-in', body })).statusCode).toBe(429);
});

test('the hundredth failure from one address throttles it for every account', async ({ server, company }) => {
  const throttle = getThrottle('passwordFailuresByAddress', '127.0.0.1');
  onTestFinished(() => resetThrottle(server.services, throttle));
  await resetThrottle(server.services, throttle);
  for (let count = 0; count < 99; count++) await countAttempt(server.services, [throttle]);

  expect(await getOutcome(signIn(server, company.getEmail('owner')))).toBe('accepted');
  await guessPasswords(server, createEmail(), 1);
  expect(await getOutcome(signIn(server, company.getEmail('owner')))).toBe('too-many-requests');
});

test('a resent refresh token works while its successor is unused', async ({ server, company }) => {
  const first = await signIn(server, company.getEmail('sales'));
  await refreshTokens(server, first);
  const second = await refreshTokens(server, first);
  expect(await getOutcome(refreshTokens(server, second))).toBe('accepted');
});

test('a refresh token resent after its successor was used ends that sign-in only', async ({
  server,
  company,
}) => {
  const otherDevice = await signIn(server, company.getEmail('sales'));
  const first = await signIn(server, company.getEmail('sales'));
  const third = await refreshTokens(server, await refreshTokens(server, first));

  expect(await getOutcome(refreshTokens(server, first))).toBe('unauthenticated');
  expect(await getOutcome(refreshTokens(server, third))).toBe('unauthenticated');
  expect(await getOutcome(refreshTokens(server, otherDevice))).toBe('accepted');
});
