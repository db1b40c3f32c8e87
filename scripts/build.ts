import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { exportWebBundle } from '../dev/expo-cli';
import { ROOT_DIRECTORY } from '../dev/server/environment';
import { buildServer } from './build-server';
import { buildServiceWorker } from './build-service-worker';
import { compressAssets } from './compress-assets';

const outputDirectory = join(ROOT_DIRECTORY, 'apps/server/dist');
const webDirectory = join(outputDirectory, 'web');

await rm(outputDirectory, { recursive: true, force: true });
await exportWebBundle('apps/tablet', webDirectory);
await buildServiceWorker(webDirectory);
await buildServer(outputDirectory);
await compressAssets(webDirectory);
