// Each reader lists a module's members as sorted strings, such as "module name PergolaScene" or
// "PergolaArView event onSurfaceTap".
import type { SgNode } from '@ast-grep/napi';

import { parseModuleFiles } from './native-modules';

const MEMBER_KINDS: Record<string, string> = {
  Name: 'name',
  ViewName: 'name',
  Function: 'function',
  AsyncFunction: 'function',
  Events: 'event',
  Prop: 'prop',
  Constant: 'prop',
  Property: 'prop',
};

function findByKind(node: SgNode, ...kinds: string[]) {
  return node.findAll({ rule: { any: kinds.map((kind) => ({ kind })) } });
}

export function listNativeMembers(moduleName: string, extension: '.swift' | '.kt') {
  const calls = parseModuleFiles(moduleName, extension).flatMap(({ root }) =>
    findByKind(root, 'call_expression'),
  );
  const members = calls.flatMap((call) => {
    const [, callee = '', names = ''] = /^(\w+)(?:<[^(]*>)?\(\s*((?:"\w+",?\s*)+)/.exec(call.text()) ?? [];
    if (!Object.hasOwn(MEMBER_KINDS, callee)) return [];
    const viewName = call
      .ancestors()
      .map((node) => (node.kind() === 'call_expression' ? /^View\((\w+)/.exec(node.text())?.[1] : undefined))
      .find(Boolean);
    return names.match(/\w+/g)!.map((name) => `${viewName ?? 'module'} ${MEMBER_KINDS[callee]} ${name}`);
  });
  return [...new Set(members)].sort();
}

/**
 * Reads `requireNativeModule<Type>('Name')` and `requireNativeView<Props>('Name', 'View')`. A module's events are
 * those of `extends NativeModule<Events>`. A view's events are its `on…` props, and its functions those of its
 * `ref?: Ref<Functions>`.
 */
export function listTypeScriptMembers(moduleName: string) {
  const roots = parseModuleFiles(moduleName, '.ts').map(({ root }) => root);
  const declarations = roots.flatMap((root) =>
    findByKind(root, 'interface_declaration', 'class_declaration', 'type_alias_declaration'),
  );
  const findDeclaration = (typeName?: string) =>
    declarations.find((node) => node.field('name')?.text() === typeName);

  function listFields(typeName?: string) {
    const declaration = findDeclaration(typeName);
    const fields = (declaration?.field('body') ?? declaration?.field('value'))?.children() ?? [];
    return fields.flatMap((field) => {
      const name = field.field('name')?.text();
      return name === undefined ? [] : { name, text: field.text() };
    });
  }

  function listModuleMembers(typeName: string, name: string) {
    const eventsTypeName = /NativeModule<(\w+)>/.exec(findDeclaration(typeName)?.text() ?? '')?.[1];
    return [
      `name ${name}`,
      ...listFields(typeName).map(
        (field) => `${field.text.includes('(') ? 'function' : 'prop'} ${field.name}`,
      ),
      ...listFields(eventsTypeName).map((field) => `event ${field.name}`),
    ].map((member) => `module ${member}`);
  }

  function listViewMembers(typeName: string, name: string, viewName: string) {
    const members = listFields(typeName).flatMap((field) => {
      if (field.name === 'ref')
        return listFields(/Ref<(\w+)>/.exec(field.text)?.[1]).map((method) => `function ${method.name}`);
      return `${/^on[A-Z]/.test(field.name) ? 'event' : 'prop'} ${field.name}`;
    });
    return [
      `module name ${name}`,
      ...[`name ${viewName}`, ...members].map((member) => `${viewName} ${member}`),
    ];
  }

  const members = roots
    .flatMap((root) => findByKind(root, 'call_expression'))
    .flatMap((call) => {
      const [, kind, typeName, name, viewName] =
        /^require(?:Optional)?Native(Module|View)<(\w+)>\(\s*'(\w+)'(?:,\s*'(\w+)')?/.exec(call.text()) ?? [];
      if (kind === undefined) return [];
      return kind === 'Module'
        ? listModuleMembers(typeName!, name!)
        : listViewMembers(typeName!, name!, viewName!);
    });
  return [...new Set(members)].sort();
}
