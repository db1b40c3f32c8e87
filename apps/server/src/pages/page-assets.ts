import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The scripts, style sheet and fonts of the customer's page, by content-hashed file name. */
export type PageAssets = Map<string, Uint8Array>;

export async function readPageAssets(directory: string): Promise<PageAssets> {
  const assets: PageAssets = new Map();
  for (const fileName of await readdir(directory)) {
    assets.set(fileName, await readFile(join(directory, fileName)));
  }
  return assets;
}
