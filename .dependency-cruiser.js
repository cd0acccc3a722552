// Imports point one way: down these lists, which name the lowest folder first. See docs/architecture.md.
const TRADE = [
  'standings',
  'ledger',
  'claims',
  'processing',
  'money',
  'buying',
  'suppliers',
  'exchange',
  'goods',
  'credits',
];
const REGISTER = ['base', 'farms', 'forms', 'surveys', 'standards', 'inspections'];

const LAYERS = {
  'packages/domain/src': [
    'locales',
    'values',
    'engine',
    ...REGISTER,
    'audits',
    ...TRADE,
    'documents',
    'eudr',
    'due-diligence',
    'sourcing',
    'projects',
    'fair-work',
    'inbox',
    'merging',
    'imports',
    'replica',
    'privacy',
  ],
  'packages/formats/src': [
    'files',
    'sheets',
    'grids',
    'plots',
    'forest',
    'eudr',
    'epcis',
    'imports',
    'exports',
    'forms',
    'payments',
  ],
  'packages/device/src': ['storage', 'ledger', 'outbox', 'link', 'photos', 'privacy', 'sync'],
  'apps/server/src': [
    'database',
    'http',
    'sync',
    ...REGISTER,
    ...TRADE,
    'audits',
    'photos',
    'records',
    'public-page',
    'fair-work',
    'documents',
    'eudr',
    'sourcing',
    'filing',
    'privacy',
    'sign-in',
    'invitations',
    'files',
    'inbox',
    'webhooks',
    'monitoring',
    'backup',
    'demo',
    'operator',
  ],
  'apps/app/src': ['platform', 'i18n', 'data', 'ui', 'forms', 'lists', 'features', 'shell', 'app'],
  'apps/app/src/features': [
    'map',
    'photos',
    'printing',
    'scanning',
    ...REGISTER,
    'documents',
    ...TRADE,
    'eudr',
    'sourcing',
    'projects',
    'fair-work',
    'privacy',
    'files',
    'sync',
    'audits',
    'sign-in',
    'search',
    'help',
    'settings',
    'overviews',
    'inbox',
    'home',
  ],
};

/**
 * The files beside the folders put them together, so no folder imports them. But any part of the server reads its
 * settings, and the command line opens all of it.
 */
const filesOpenTo = (root, folder) =>
  root === 'apps/server/src' ? ['config', ...(folder === 'operator' ? ['services'] : [])] : [];

const REACT = '(^|/)(react|expo|@expo)';
const WORKSPACES = {
  'packages/domain': { uses: [], never: [REACT, 'kysely'], hasNoNode: true },
  'packages/formats': { uses: ['packages/domain'], never: [REACT, 'kysely'] },
  'packages/device': { uses: ['packages/domain'], never: [REACT] },
  'apps/server': { uses: ['packages/domain', 'packages/formats'], never: [REACT] },
  'apps/app': {
    uses: ['packages/domain', 'packages/formats', 'packages/device'],
    never: [],
    hasNoNode: true,
  },
};

const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const anyOf = (names) => `(${names.join('|')})`;

const layerRules = Object.entries(LAYERS).flatMap(([root, folders]) => [
  rule('folder-has-no-layer', { path: `^${root}/[^/]+/`, pathNot: `^${root}/${anyOf(folders)}/` }, {}),
  ...folders.map((folder, index) => {
    const allowed = [...folders.slice(0, index + 1), ...filesOpenTo(root, folder)];
    return rule(
      'imports-upwards',
      { path: `^${root}/${folder}/` },
      { path: `^${root}/`, pathNot: `^${root}/${anyOf(allowed)}[/.]` },
    );
  }),
]);

const workspaceRules = Object.entries(WORKSPACES).flatMap(([home, { uses, never, hasNoNode }]) => {
  const from = { path: `^${home}/` };
  return [
    rule('imports-other-workspace', from, {
      path: '^(apps|packages)/',
      pathNot: `^${anyOf([home, ...uses])}/`,
    }),
    ...never.map((path) => rule('imports-banned-library', from, { path, pathNot: '^(apps|packages)/' })),
    ...(hasNoNode ? [rule('imports-node', from, { dependencyTypes: ['core'] })] : []),
  ];
});

export default {
  forbidden: [
    ...layerRules,
    ...workspaceRules,
    // An import that cannot be followed would slip past every other rule.
    rule('unresolved', {}, { couldNotResolve: true, path: '^(\\.|~|@trace)' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '/testing/'] },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/aliases.js' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
