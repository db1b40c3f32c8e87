import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { ROOT_DIRECTORY } from '../../dev/server/environment';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { '.swift': 'swift', '.kt': 'kotlin', '.ts': Lang.TypeScript };
type Extension = keyof typeof LANGUAGES;

const MODULES_DIRECTORY = join(ROOT_DIRECTORY, 'apps/tablet/modules');
export const MODULE_NAMES = readdirSync(MODULES_DIRECTORY);

export function parseSource(extension: Extension, source: string) {
  return parse(LANGUAGES[extension], source).root();
}

export function parseModuleFiles(moduleName: string, extension: Extension) {
  const directory = join(MODULES_DIRECTORY, moduleName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => extname(path) === extension)
    .map((path) => ({ path, root: parseSource(extension, readFileSync(join(directory, path), 'utf8')) }));
}

export function readModuleConfig(moduleName: string) {
  return JSON.parse(readFileSync(join(MODULES_DIRECTORY, moduleName, 'expo-module.config.json'), 'utf8'));
}

/** The parser marks text that it cannot read as ERROR, and inserts an empty leaf for a missing token. */
export function findSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text().slice(0, 60)}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}
