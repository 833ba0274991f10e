const TEST_FILE = '\\.test\\.tsx?$';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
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
      to: { path: '^$1/', pathNot: ['^$1/$2/', '^$1/[^/]+/(index|runtime|tables)\\.ts$'] },
    },
    {
      name: 'app-runtime-imports-no-user-interface',
      severity: 'error',
      from: {
        path: '^apps/mobile/src/(runtime/|session/|storage/|sync/|features/[^/]+/(runtime|.+-service)\\.ts$)',
        pathNot: TEST_FILE,
      },
      to: {
        path: '\\.tsx$|^apps/mobile/src/(ui/|hooks/|features/[^/]+/index\\.ts$)|node_modules/(react|expo)',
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
