import { readdir, readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';

import { buildPath, type FileContent } from '@pergola/api';
import { customerLinkRoutes } from '@pergola/api/routes/customer-links';
import { ProblemError } from '@pergola/domain/problems';

/** The scripts, style sheet and fonts of the customer's page, by content-hashed file name. */
export type PageAssets = Map<string, Uint8Array>;

const CONTENT_TYPES: Record<string, string> = {
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.woff2': 'font/woff2',
};

export async function readPageAssets(directory: string): Promise<PageAssets> {
  const assets: PageAssets = new Map();
  for (const fileName of await readdir(directory)) {
    assets.set(fileName, await readFile(join(directory, fileName)));
  }
  return assets;
}

export function getAssetFile(assets: PageAssets, fileName: string): FileContent {
  const bytes = assets.get(fileName);
  const contentType = CONTENT_TYPES[extname(fileName)];
  if (bytes === undefined || contentType === undefined) throw new ProblemError('not-found');
  return { bytes, contentType };
}

export function getEntryPointPath(assets: PageAssets, entryName: 'script' | 'styles'): string {
  const fileName = [...assets.keys()].find((candidate) => candidate.startsWith(`${entryName}-`));
  if (fileName === undefined) throw new Error(`The page assets have no entry point named ${entryName}`);
  return buildPath(customerLinkRoutes.getPageAsset, { fileName });
}
