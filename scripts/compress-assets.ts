import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Writes the .br and .gz files that the server sends in place of each script and font. */
export async function compressAssets(directory: string): Promise<void> {
  const paths = await readdir(directory, { recursive: true });
  await Promise.all(
    paths.filter((path) => /\.(js|ttf)$/.test(path)).map((path) => compressFile(join(directory, path))),
  );
}
