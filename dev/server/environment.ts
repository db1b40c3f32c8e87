import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const envFilePath = join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

const defaultUser = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
export const DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${defaultUser}@127.0.0.1:5432/pergola_dev`;
