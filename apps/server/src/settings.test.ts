import { expect, test } from 'vitest';

import { readSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://localhost/pergola',
  PUBLIC_URL: 'https://pergola.example/',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'quotes@pergola.example',
};

test('every missing setting is named in one error', () => {
  expect(() => readSettings({}, 'web')).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*TOKEN_SECRET.*SMTP_URL.*MAIL_FROM/s,
  );
});

test('a short secret is refused', () => {
  expect(() => readSettings({ ...environment, TOKEN_SECRET: 'short' }, 'web')).toThrow(/TOKEN_SECRET/);
});

test('an invalid value is not quoted in the error', () => {
  expect(() => readSettings({ ...environment, SMTP_URL: 'user:hunter2@host' }, 'web')).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('a bucket without an endpoint is refused instead of storing files on the local disk', () => {
  expect(() => readSettings({ ...environment, S3_BUCKET: 'files' }, 'web')).toThrow(/S3_BUCKET/);
});

test('the public address loses its trailing slash', () => {
  expect(readSettings(environment, 'web').publicUrl).toBe('https://pergola.example');
});

test('no store is configured by default', () => {
  expect(readSettings(environment, 'web')).toMatchObject({
    apple: null,
    google: null,
    sandboxCompanyIds: [],
  });
});

test('a store that is partly configured is refused, with each missing setting named', () => {
  expect(() => readSettings({ ...environment, APPLE_BUNDLE_ID: 'app.pergola.quoting' }, 'web')).toThrow(
    /APPLE_APP_ID.*APPLE_ROOT_CERTIFICATE_FILE.*APPLE_ISSUER_ID.*APPLE_KEY_ID.*APPLE_PRIVATE_KEY_FILE.*TERMS_URL.*PRIVACY_URL/s,
  );
});

test.for([
  [
    'APPLE_ROOT_CERTIFICATE_FILE',
    {
      APPLE_BUNDLE_ID: 'app.pergola.quoting',
      APPLE_APP_ID: '1',
      APPLE_ISSUER_ID: crypto.randomUUID(),
      APPLE_KEY_ID: 'TESTKEY123',
      APPLE_PRIVATE_KEY_FILE: 'key.p8',
    },
  ],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', { GOOGLE_PACKAGE_NAME: 'app.pergola.quoting' }],
] as const)('%s is refused when it names a file of another kind', ([name, storeVariables]) => {
  const links = {
    TERMS_URL: 'https://pergola.example/terms',
    PRIVACY_URL: 'https://pergola.example/privacy',
  };
  const variables = { ...environment, ...links, ...storeVariables, [name]: 'package.json' };
  expect(() => readSettings(variables, 'web')).toThrow(`${name} must name`);
});
