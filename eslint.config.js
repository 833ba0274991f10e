import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const HERMES_UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'React Native does not implement it.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'apps/mobile/dev/public']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An implementation of an asynchronous interface uses `async` to turn throws into rejections.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/{mobile,web}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'].map((pattern) => `${pattern}/*.{ts,tsx}`),
    ignores: ['**/*.test.*', 'packages/dataset/**'],
    rules: { 'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES] },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message: 'React Native rejects a string outside <Text>, which react-native-web renders.',
        },
      ],
    },
  },
  {
    // These files are outside every tsconfig project.
    files: [
      '**/*.{js,cjs,mjs}',
      '**/*.{test,config,setup}.{ts,tsx}',
      '**/test/**/*.{ts,tsx}',
      'e2e/**/*.ts',
    ],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
  },
  {
    // Expo's configuration files are CommonJS.
    files: ['**/*.cjs', 'apps/mobile/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
