import { join } from 'node:path';

import { exportWebBundle } from '../../dev/expo-cli';
import { ROOT_DIRECTORY } from '../../dev/server/environment';

export const TEST_WEB_DIRECTORY = join(ROOT_DIRECTORY, 'dev/app/dist');

/** Global setup: bundles the app with its stand-ins. Set REUSE_WEB_EXPORT=1 when only tests have changed. */
export default async function exportWebApp() {
  if (process.env.REUSE_WEB_EXPORT) return;
  await exportWebBundle('dev/app', TEST_WEB_DIRECTORY);
}
