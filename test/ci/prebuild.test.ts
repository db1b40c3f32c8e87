import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runExpo } from '../../dev/expo-cli';
import { ROOT_DIRECTORY } from '../../dev/server/environment';
import { MODULE_NAMES, readModuleConfig } from './native-modules';

const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

function resolveModules(workspace: string, platform: string) {
  return execFileSync(process.execPath, [AUTOLINKING_CLI_PATH, 'resolve', '--platform', platform, '--json'], {
    cwd: join(ROOT_DIRECTORY, workspace),
    encoding: 'utf8',
  });
}

describe.for(['apple', 'android'])('autolinking for %s', (platform) => {
  test.for(['apps/tablet', 'dev/app'])('finds every native module from %s', (workspace) => {
    const output = resolveModules(workspace, platform);
    const classNames = MODULE_NAMES.flatMap((moduleName) => readModuleConfig(moduleName)[platform].modules);
    expect(classNames.filter((className) => !output.includes(`"${className}"`))).toEqual([]);
  });

  test('leaves the dev client out of the product', () => {
    expect(resolveModules('apps/tablet', platform)).not.toContain('expo-dev-');
  });
});

describe('expo prebuild', () => {
  let projectDirectory: string;
  const readOutput = (path: string) => readFileSync(join(projectDirectory, path), 'utf8');

  /** Expo adds a local-network text for the dev client to every project, and strips it from release builds. */
  function listPermissionKeys() {
    const keys = readOutput('ios/Pergola/Info.plist').match(/NS\w+UsageDescription/g)!;
    return keys.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort();
  }

  // Prebuild rewrites package.json, so it runs in a copy. The copy is inside the repository to find node_modules.
  beforeAll(async () => {
    mkdirSync(join(ROOT_DIRECTORY, '.data'), { recursive: true });
    projectDirectory = mkdtempSync(join(ROOT_DIRECTORY, '.data/prebuild-'));
    for (const path of ['app.json', 'app.config.ts', 'package.json', 'assets', 'modules']) {
      cpSync(join(ROOT_DIRECTORY, 'apps/tablet', path), join(projectDirectory, path), { recursive: true });
    }
    await runExpo(relative(ROOT_DIRECTORY, projectDirectory), ['prebuild', '--no-install']);
  }, 240_000);
  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test('iOS asks for the camera and photos, and for nothing else', () => {
    expect(listPermissionKeys()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('every iOS permission has a Hebrew text', () => {
    const hebrewTexts = readOutput('ios/Pergola/Supporting/he.lproj/InfoPlist.strings');
    for (const key of listPermissionKeys()) {
      expect(hebrewTexts).toMatch(new RegExp(`${key}"? = "[א-ת]`));
    }
  });

  test('iOS does not require ARKit', () => {
    expect(readOutput('ios/Pergola/Info.plist')).not.toContain('arkit');
  });

  test('iOS has a privacy manifest', () => {
    expect(readOutput('ios/Pergola/PrivacyInfo.xcprivacy')).toContain(
      'NSPrivacyAccessedAPICategoryUserDefaults',
    );
  });

  test('Android removes the microphone permission', () => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toMatch(
      /RECORD_AUDIO" tools:node="remove"/,
    );
  });

  test("Android raises AsyncStorage's size limit", () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=');
  });

  test.for([
    'ios/Pergola/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  ])('writes the icon %s', (path) => {
    expect(existsSync(join(projectDirectory, path))).toBe(true);
  });
});
