import { resolve } from 'node:path';

import Joi from 'joi';

import { createDependentVariable, readEnvironment } from './read-environment';
import { readStoreSettings, STORE_VARIABLES, type StoreSettings } from './store-settings';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface AdminSettings {
  databaseUrl: string;
  /** The origin in links that the server sends, with no trailing slash. */
  publicUrl: string;
}

export interface Settings extends AdminSettings, StoreSettings {
  /** Origins other than the server's own from which a browser may call the API. */
  corsOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  tokenSecret: string;
  /** Used when `s3` is null. */
  fileDirectory: string;
  s3: S3Settings | null;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
  /** The exported web app; null when another process serves it. */
  webDirectory: string | null;
}

const ADMIN_VARIABLES = {
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database')
    .required(),
  PUBLIC_URL: Joi.string()
    .pattern(/^https?:\/\/[^/\s?#]+\/?$/, 'https://host, with no path')
    .required(),
};

const requiredWithS3 = createDependentVariable('S3_ENDPOINT');

const SERVER_VARIABLES = {
  ...ADMIN_VARIABLES,
  ...STORE_VARIABLES,
  TOKEN_SECRET: Joi.string().min(32).required(),
  SMTP_URL: Joi.string()
    .pattern(/^smtps?:\/\//, 'smtps://user:password@host:465')
    .required(),
  MAIL_FROM: Joi.string().pattern(/@/, 'Name <address@host>').required(),
  HOST: Joi.string().default('0.0.0.0'),
  PORT: Joi.string()
    .pattern(/^\d{1,5}$/, 'a port number')
    .default('3000'),
  TRUSTED_PROXIES: Joi.string().default(''),
  FILE_DIRECTORY: Joi.string().default('.data/files'),
  S3_ENDPOINT: Joi.string().uri(),
  S3_BUCKET: requiredWithS3,
  S3_ACCESS_KEY_ID: requiredWithS3,
  S3_SECRET_ACCESS_KEY: requiredWithS3,
  S3_REGION: Joi.string().default('us-east-1'),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
};

export function readAdminSettings(environment: NodeJS.ProcessEnv): AdminSettings {
  const variables = readEnvironment(ADMIN_VARIABLES, environment);
  return { databaseUrl: variables.DATABASE_URL, publicUrl: new URL(variables.PUBLIC_URL).origin };
}

export function readSettings(
  environment: NodeJS.ProcessEnv,
  webDirectory: string,
): Settings & { host: string; port: number } {
  const variables = readEnvironment(SERVER_VARIABLES, environment);
  return {
    ...readAdminSettings(environment),
    ...readStoreSettings(variables),
    host: variables.HOST,
    port: Number(variables.PORT),
    corsOrigins: [],
    trustedProxies: variables.TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean),
    tokenSecret: variables.TOKEN_SECRET,
    fileDirectory: resolve(variables.FILE_DIRECTORY),
    s3: variables.S3_ENDPOINT
      ? {
          endpoint: variables.S3_ENDPOINT,
          region: variables.S3_REGION,
          bucket: variables.S3_BUCKET,
          accessKeyId: variables.S3_ACCESS_KEY_ID,
          secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
        }
      : null,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    logLevel: variables.LOG_LEVEL,
    webDirectory,
  };
}
