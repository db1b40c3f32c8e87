import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { runExpo } from '../dev/expo-cli';
import { buildServer } from './build-server';
import { compressAssets } from './compress-assets';
import { ROOT_DIRECTORY } from './root-directory';

const outputDirectory = join(ROOT_DIRECTORY, 'apps/server/dist');
const webDirectory = join(outputDirectory, 'web');

await rm(outputDirectory, { recursive: true, force: true });
await runExpo('apps/tablet', ['export', '--platform', 'web', '--output-dir', webDirectory]);
await buildServer(outputDirectory);
await compressAssets(webDirectory);
