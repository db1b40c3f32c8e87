import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './server/environment';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI in a workspace. It runs with no network, account or prompts. */
export function spawnExpo(workspace: string, args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: join(ROOT_DIRECTORY, workspace),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root tsconfig.json covers the apps; Expo would write one of its own.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}

export async function runExpo(workspace: string, args: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(workspace, args), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}

export function exportWebBundle(workspace: string, outputDirectory: string): Promise<void> {
  // Metro's default is a single worker on two cores.
  const workerCount = String(Math.min(availableParallelism(), 4));
  return runExpo(workspace, [
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
    '--max-workers',
    workerCount,
  ]);
}
