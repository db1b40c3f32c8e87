import { createServices, type Services } from '@pergola/server/services';
import type { Settings } from '@pergola/server/settings';

export type DevSettings = Partial<Settings> &
  Pick<Settings, 'databaseUrl' | 'publicUrl' | 'fileDirectory' | 'smtpUrl'>;

/** The server's services as development, tests and benchmarks run them. */
export function createDevServices(settings: DevSettings, getCurrentTime?: () => Date): Promise<Services> {
  return createServices(
    {
      corsOrigins: [],
      trustedProxies: [],
      s3: null,
      tokenSecret: 'development-only-token-secret-0123456789',
      mailFrom: 'Pergola <no-reply@demo.test>',
      logLevel: 'error',
      webDirectory: null,
      ...settings,
    },
    { workerUrl: new URL('worker.js', import.meta.url), getCurrentTime },
  );
}
