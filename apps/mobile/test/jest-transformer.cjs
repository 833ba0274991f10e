// Babel would take most of a cold run, so esbuild compiles the files that need only a change of
// syntax. The browser tests run the app's source as Babel compiles it.
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

/** Flow syntax, hoisted mocks, and what only babel-preset-expo's plugins implement. */
const BABEL_SOURCE_PATTERN =
  /@flow|jest\s*\.(un)?mock\(|process\.env\.EXPO_(?!OS\b)|import\.meta|require\.context/;

exports.createTransformer = (babelOptions) => {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babelTransformer.getCacheKey,
    process(source, filePath, options) {
      if (BABEL_SOURCE_PATTERN.test(source))
        return babelTransformer.process(source, filePath, options);
      return transformSync(source, {
        loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) },
        ...(!filePath.includes('/node_modules/') && { sourcefile: filePath, sourcemap: true }),
        // As in Babel, a field that has only a type annotation emits no code.
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
    },
  };
};
