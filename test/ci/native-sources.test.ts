import { describe, expect, test } from 'vitest';

import { listNativeMembers, listTypeScriptMembers } from './module-members';
import {
  findSyntaxErrors,
  MODULE_NAMES,
  parseModuleFiles,
  parseSource,
  readModuleConfig,
} from './native-modules';

const PLATFORMS = [
  { extension: '.swift', platform: 'apple', brokenSource: 'func draw( { return }' },
  { extension: '.kt', platform: 'android', brokenSource: 'fun draw( { return }' },
] as const;

describe.for(PLATFORMS)('$platform', ({ extension, platform, brokenSource }) => {
  test('the parser reports a syntax error', () => {
    expect(findSyntaxErrors(parseSource(extension, brokenSource))).not.toEqual([]);
  });

  describe.for(MODULE_NAMES)('%s', (moduleName) => {
    const files = parseModuleFiles(moduleName, extension);

    test.for(files)('$path parses', ({ root }) => {
      expect(findSyntaxErrors(root)).toEqual([]);
    });

    test('declares the same module, props, events and functions as the TypeScript side', () => {
      const expectedMembers = listTypeScriptMembers(moduleName);
      expect(expectedMembers).not.toEqual([]);
      expect(listNativeMembers(moduleName, extension)).toEqual(expectedMembers);
    });

    test.for<string>(readModuleConfig(moduleName)[platform].modules)(
      'defines the class %s',
      (qualifiedName) => {
        const segments = qualifiedName.split('.');
        const className = segments.pop();
        const packageLine = segments.length > 0 ? `package ${segments.join('.')}\n` : '';
        expect(files.map(({ root }) => root.text())).toContainEqual(
          expect.stringMatching(`${packageLine}[^]*class ${className} ?: Module`),
        );
      },
    );
  });
});
