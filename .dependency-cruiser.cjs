const TEST_FILE = '\\.test\\.tsx?$';
const APP_COMPOSITION =
  '^apps/mobile/src/(app/|app-root|shell/|runtime/(create-app-runtime|runtime-loader))';
const WEBSITE_COMPOSITION = '^apps/web/src/(layout/|main|routes)';
const SERVER = '^apps/server/src';
const SERVER_TABLES = `${SERVER}/.+/tables\\.ts$`;
const FEATURES = '^apps/[^/]+/src/features/';

/**
 * Lets each of `names`, directories in `parent`, import only those before it. That excludes a cycle
 * between directories, which `circular` misses when no single file is part of one. A directory that
 * is not listed can be imported by none of the others.
 */
function createLayerRules(parent, names, fromOptions = {}) {
  return [...names, null].map((name, index) => ({
    name: 'imports-follow-layer-order',
    comment: 'Import only directories that are listed earlier in .dependency-cruiser.cjs.',
    severity: 'error',
    from: { path: `^${parent}(${name ?? '[^/]+'})/`, ...fromOptions },
    to: {
      path: `^${parent}`,
      pathNot: ['$1', ...names.slice(0, index)].map((allowedName) => `^${parent}${allowedName}/`),
    },
  }));
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...createLayerRules('(?:apps/|packages/|(?=(?:tools|e2e|bench)/))', [
      'core',
      'barcode-encoders',
      'design',
      'streets',
      'replica',
      'dataset',
      'server',
      'web',
      'mobile',
      'tools',
      'e2e',
      'bench',
    ]),
    ...createLayerRules('apps/mobile/src/features/', [
      'account',
      'notification-preferences',
      'wallet',
      'places',
      'club',
      'promotions',
      'road-events',
      'submissions',
      'business',
      'parked-car',
      'parking',
      'drive',
      'trip',
      'map-update',
      'map',
      'discover',
      'onboarding',
      'help',
    ]),
    ...createLayerRules('apps/web/src/features/', ['account', 'road-events', 'back-office']),
    ...createLayerRules(
      'apps/server/src/modules/',
      [
        'system',
        'client-errors',
        'dataset',
        'accounts',
        'push',
        'photos',
        'submissions',
        'cards',
        'parking',
        'road-events',
        'places',
        'club',
        'promotions',
        'listings',
        'imports',
        'sources',
        'moderation',
        'audit',
      ],
      // A module's tests run the whole server.
      { pathNot: TEST_FILE },
    ),
    {
      name: 'infrastructure-imports-no-module',
      severity: 'error',
      from: { path: `${SERVER}/infrastructure/`, pathNot: TEST_FILE },
      to: { path: `${SERVER}/modules/`, reachable: true },
    },
    {
      name: 'only-its-directory-imports-a-table',
      severity: 'error',
      from: { path: `(${SERVER}/[^/]+/[^/]+|${SERVER})/`, pathNot: TEST_FILE },
      to: { path: SERVER_TABLES, pathNot: '^$1/tables\\.ts$' },
    },
    ...[
      { from: { path: `${SERVER}/.+/index\\.ts$` }, to: { path: SERVER_TABLES } },
      { from: {}, to: { path: SERVER_TABLES, dependencyTypes: ['export'] } },
    ].map((rule) => ({
      name: 'only-its-module-writes-a-table',
      comment:
        'An exported table could be written. Export a function, or createReadOnlyView(table).',
      severity: 'error',
      ...rule,
    })),
    {
      name: 'workspaces-use-package-exports',
      severity: 'error',
      from: { path: '^(apps/[^/]+|packages/[^/]+|tools|e2e|bench)/' },
      to: {
        dependencyTypes: ['local'],
        path: '^(apps|packages|tools|e2e|bench)/',
        pathNot: '^$1/',
      },
    },
    {
      name: 'workspace-imports-resolve',
      severity: 'error',
      from: {},
      to: { path: '^@guide/', couldNotResolve: true },
    },
    {
      name: 'shared-code-imports-no-feature',
      severity: 'error',
      from: {
        path: '^apps/[^/]+/src/',
        pathNot: [TEST_FILE, FEATURES, APP_COMPOSITION, WEBSITE_COMPOSITION],
      },
      to: { path: FEATURES },
    },
    {
      name: 'only-entry-points-import-composition',
      severity: 'error',
      from: {
        path: '^apps/[^/]+/src/',
        pathNot: [TEST_FILE, APP_COMPOSITION, WEBSITE_COMPOSITION],
      },
      to: { path: [APP_COMPOSITION, WEBSITE_COMPOSITION] },
    },
    {
      name: 'no-circular-imports',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'source-imports-no-dev-or-test-code',
      severity: 'error',
      from: {
        path: '/src/|^apps/mobile/(index\\.tsx|optional-modules/)',
        pathNot: [TEST_FILE, '^bench/'],
      },
      to: { path: '/(dev|test)/', pathNot: 'node_modules' },
    },
    {
      name: 'packages-import-no-node-api',
      severity: 'error',
      from: { path: '^packages/[^/]+/src/', pathNot: [TEST_FILE, '^packages/dataset/'] },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'core-domain-imports-no-contract',
      severity: 'error',
      from: { path: '^packages/core/src/domain/', pathNot: TEST_FILE },
      to: { path: '^packages/core/src/contracts/' },
    },
    {
      name: 'core-lib-imports-no-domain-or-contract',
      severity: 'error',
      from: { path: '^packages/core/src/lib/' },
      to: { path: '^packages/core/src/(domain|contracts)/' },
    },
    {
      name: 'packages-import-no-framework-or-app',
      severity: 'error',
      from: { path: '^packages/[^/]+/src/', pathNot: TEST_FILE },
      to: { path: '^(apps|tools)/|node_modules/(react|expo)' },
    },
    {
      name: 'features-use-public-entries',
      severity: 'error',
      from: { path: '^(apps/[^/]+/src/(?:features|modules))/([^/]+)/', pathNot: TEST_FILE },
      to: { path: '^$1/', pathNot: ['^$1/$2/', '^$1/[^/]+/(index|context|runtime)\\.ts$'] },
    },
    {
      name: 'app-runtime-imports-no-user-interface',
      severity: 'error',
      from: {
        path: '^apps/mobile/src/(runtime/|session/|storage/|sync/|features/[^/]+/(runtime|.+-service)\\.ts$)',
        pathNot: TEST_FILE,
      },
      to: {
        path: '\\.tsx$|^apps/mobile/src/(ui/|hooks/|features/[^/]+/(index|context)\\.ts$)|node_modules/(react|expo)',
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dev/)?(dist|public|\\.cache|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
