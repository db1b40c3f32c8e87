import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import Joi from 'joi';

import { createDependentVariable } from './read-environment';

/** An In-App Purchase key from App Store Connect. */
interface AppleApiKey {
  issuerId: string;
  keyId: string;
  /** PEM. */
  privateKey: string;
}

export interface AppleSettings {
  bundleId: string;
  /** The app's numeric Apple ID in App Store Connect. */
  appId: number;
  /** DER. Signed data must chain to it. */
  rootCertificate: Buffer;
  /** Asks Apple whether the signing certificates have been revoked. */
  hasOnlineChecks: boolean;
  /** Signs requests to the App Store Server API. Null sends none, for a `rootCertificate` that is not Apple's. */
  apiKey: AppleApiKey | null;
}

export interface GoogleSettings {
  packageName: string;
  clientEmail: string;
  /** PEM. */
  privateKey: string;
}

export interface StoreSettings {
  /** Null refuses the store's purchases, as does `google`. */
  apple: AppleSettings | null;
  google: GoogleSettings | null;
  /** The companies for which the stores' free test purchases count. */
  sandboxCompanyIds: string[];
  termsUrl: string | null;
  privacyUrl: string | null;
}

// Both stores require these links wherever a subscription is sold.
const legalUrl = Joi.string()
  .uri({ scheme: ['http', 'https'] })
  .when('APPLE_BUNDLE_ID', { is: Joi.exist(), then: Joi.required() })
  .when('GOOGLE_PACKAGE_NAME', { is: Joi.exist(), then: Joi.required() });

export const STORE_VARIABLES = {
  APPLE_BUNDLE_ID: Joi.string(),
  APPLE_APP_ID: createDependentVariable('APPLE_BUNDLE_ID').pattern(/^\d{1,15}$/, 'a number'),
  APPLE_ROOT_CERTIFICATE_FILE: createDependentVariable('APPLE_BUNDLE_ID'),
  APPLE_ISSUER_ID: createDependentVariable('APPLE_BUNDLE_ID').guid(),
  APPLE_KEY_ID: createDependentVariable('APPLE_BUNDLE_ID').alphanum(),
  APPLE_PRIVATE_KEY_FILE: createDependentVariable('APPLE_BUNDLE_ID'),
  APPLE_ONLINE_CHECKS: Joi.string().valid('on', 'off').default('on'),
  GOOGLE_PACKAGE_NAME: Joi.string(),
  GOOGLE_SERVICE_ACCOUNT_FILE: createDependentVariable('GOOGLE_PACKAGE_NAME'),
  SANDBOX_COMPANY_IDS: Joi.string()
    .lowercase()
    .pattern(/^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}([\s,]+|$))+$/, 'company ids, separated by commas')
    .default(''),
  TERMS_URL: legalUrl,
  PRIVACY_URL: legalUrl,
};

type StoreVariables = Record<keyof typeof STORE_VARIABLES, string>;

function readRootCertificate(path: string): Buffer {
  try {
    return new X509Certificate(readFileSync(path)).raw;
  } catch (cause) {
    throw new Error('APPLE_ROOT_CERTIFICATE_FILE must name a readable DER or PEM certificate', { cause });
  }
}

function readApplePrivateKey(path: string): string {
  try {
    const privateKey = readFileSync(path, 'utf8');
    // Requests are signed with ES256, so any other kind of key would fail only at the first check.
    const curve = createPrivateKey(privateKey).asymmetricKeyDetails?.namedCurve;
    Joi.assert(curve, Joi.valid('prime256v1').required());
    return privateKey;
  } catch (cause) {
    throw new Error('APPLE_PRIVATE_KEY_FILE must name a readable P-256 private key (.p8)', { cause });
  }
}

function readServiceAccount(path: string): Omit<GoogleSettings, 'packageName'> {
  try {
    const { client_email: clientEmail, private_key: privateKey } = JSON.parse(readFileSync(path, 'utf8'));
    Joi.assert(clientEmail, Joi.string().required());
    // Throws on a malformed key, which would otherwise fail only at the first purchase.
    createPrivateKey(privateKey);
    return { clientEmail, privateKey };
  } catch (cause) {
    throw new Error("GOOGLE_SERVICE_ACCOUNT_FILE must name a service account's readable JSON key", { cause });
  }
}

export function readStoreSettings(variables: StoreVariables): StoreSettings {
  return {
    apple: variables.APPLE_BUNDLE_ID
      ? {
          bundleId: variables.APPLE_BUNDLE_ID,
          appId: Number(variables.APPLE_APP_ID),
          rootCertificate: readRootCertificate(variables.APPLE_ROOT_CERTIFICATE_FILE),
          hasOnlineChecks: variables.APPLE_ONLINE_CHECKS === 'on',
          apiKey: {
            issuerId: variables.APPLE_ISSUER_ID,
            keyId: variables.APPLE_KEY_ID,
            privateKey: readApplePrivateKey(variables.APPLE_PRIVATE_KEY_FILE),
          },
        }
      : null,
    google: variables.GOOGLE_PACKAGE_NAME
      ? {
          packageName: variables.GOOGLE_PACKAGE_NAME,
          ...readServiceAccount(variables.GOOGLE_SERVICE_ACCOUNT_FILE),
        }
      : null,
    sandboxCompanyIds: variables.SANDBOX_COMPANY_IDS.split(/[\s,]+/).filter(Boolean),
    termsUrl: variables.TERMS_URL ?? null,
    privacyUrl: variables.PRIVACY_URL ?? null,
  };
}
