import { createServices, type Services } from '@pergola/server/services';
import type { Settings } from '@pergola/server/settings';

import { buildPageAssetsOnce } from '../../scripts/build-page-assets';
import { buildDevWorkerOnce } from '../../scripts/build-server';
import { createLocalStoreSettings } from './local-store';

export type DevSettings = Partial<Settings> &
  Pick<Settings, 'databaseUrl' | 'publicUrl' | 'fileDirectory' | 'smtpUrl'>;

/** The server's services as development, tests and benchmarks run them. */
export async function createDevServices(
  settings: DevSettings,
  getCurrentTime?: () => Date,
): Promise<Services> {
  return createServices(
    {
      corsOrigins: [],
      trustedProxies: [],
      s3: null,
      tokenSecret: 'development-only-token-secret-0123456789',
      mailFrom: 'Pergola <no-reply@demo.test>',
      logLevel: 'error',
      webDirectory: null,
      ...(await createLocalStoreSettings(settings.publicUrl)),
      ...settings,
    },
    { workerUrl: await buildDevWorkerOnce(), getCurrentTime, loadPageAssets: buildPageAssetsOnce },
  );
}
