// Babel takes most of a cold run, so esbuild compiles the library files that need only a change of syntax.
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

/** React Native's own packages are written in Flow. */
const LIBRARY_PATH_PATTERN = /\/node_modules\/(?!@?react-native\/)/;
const BABEL_SOURCE_PATTERN =
  /@flow|jest\.|worklet|codegenNative|process\.env\.EXPO_|import\.meta|require\.context/;

exports.createTransformer = (babelOptions) => {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babelTransformer.getCacheKey,
    process(source, filePath, options) {
      if (!LIBRARY_PATH_PATTERN.test(filePath) || BABEL_SOURCE_PATTERN.test(source))
        return babelTransformer.process(source, filePath, options);
      return transformSync(source, {
        loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        // As in Babel, a field that has only a type annotation emits no code.
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
    },
  };
};
