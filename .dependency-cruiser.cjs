/** The workspace packages that each package may import. */
const ALLOWED_IMPORTS = {
  engine: [],
  locale: [],
  scene: ['engine'],
  domain: ['engine', 'locale'],
  api: ['domain', 'engine', 'locale'],
  documents: ['domain', 'engine', 'locale'],
};

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'product-imports-no-tooling',
      from: { path: '^(apps|packages)/' },
      to: { path: '^(dev|test|bench|scripts)/' },
    },
    { name: 'packages-import-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
    {
      name: 'apps-are-independent',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    ...Object.entries(ALLOWED_IMPORTS).map(([name, allowed]) => ({
      name: `${name}-layer`,
      from: { path: `^packages/${name}/` },
      to: { path: '^packages/', pathNot: `^packages/(${[name, ...allowed].join('|')})/` },
    })),
    {
      name: 'sync-runs-in-node',
      from: { path: '^apps/tablet/src/sync/' },
      to: { path: '^apps/tablet/src/(features|platform|ui|navigation)/|node_modules/(react|expo|@react)' },
    },
    {
      name: 'platform-services-are-injected',
      from: { path: '^apps/tablet/src/', pathNot: '^apps/tablet/src/platform/' },
      to: { path: '^apps/tablet/(src/platform|modules)/' },
    },
    {
      name: 'ui-and-services-import-no-feature',
      from: { path: '^apps/tablet/src/(ui|services)/' },
      to: { path: '^apps/tablet/src/features/' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|ios|android|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
