const PLATFORMS = ['android', 'ios'];
/** Prefixes of the packages that are published only as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@shopify/flash-list',
  'flatbush',
  'flatqueue',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
];

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 180_000,
  // By default, two cores would run the presets one after the other.
  maxWorkers: PLATFORMS.length,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['src'],
    setupFilesAfterEnv: [
      './test/reduce-render-overhead.ts',
      './test/register-native-modules.ts',
      './test/register-member-modules.ts',
      './test/register-picker-modules.ts',
      './test/remove-node-only-apis.ts',
    ],
    testMatch: ['**/*.test.tsx'],
    transform: {
      '\\.m?[jt]sx?$': [
        '<rootDir>/test/jest-transformer.cjs',
        // jest-expo omits `engine`, so Babel would compile to ES5, which a phone's build does not.
        {
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
          inputSourceMap: false,
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/babel-preset',
    ],
  })),
};
