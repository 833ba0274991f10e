import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

const USER_INTERFACE_PATTERN =
  /\.tsx$|^src\/(app|ui|hooks|route-context)|^(expo-router|lucide|react-native-|@shopify)/;

const require = createRequire(import.meta.url);
const projectDirectory = import.meta.dirname;

/** Runs index.tsx as Metro compiles it for a release, with a stub for each import. */
async function runEntry() {
  const { transformer, transformerPath } = require('./metro.config.cjs');
  const { dependencies, output } = await require(transformerPath).transform(
    transformer,
    projectDirectory,
    'index.tsx',
    readFileSync(path.join(projectDirectory, 'index.tsx')),
    {
      ...(await transformer.getTransformOptions()).transform,
      type: 'module',
      platform: 'android',
      dev: false,
      minify: false,
      customTransformOptions: {},
      unstable_transformProfile: 'hermes-stable',
    },
  );

  const evaluatedImports = new Set<string>();
  const stub: object = new Proxy(() => undefined, { get: () => stub, apply: () => stub });
  let renderRoot: () => void = expect.unreachable;
  function requireStub(name: string): object {
    evaluatedImports.add(name);
    if (name !== 'expo') return stub;
    return { registerRootComponent: (component: () => void) => (renderRoot = component) };
  }
  const importNames = dependencies.map(({ name }: { name: string }) => name);
  runInNewContext(output[0].data.code, {
    __d: (runModule: (...parameters: unknown[]) => void) =>
      runModule({}, requireStub, requireStub, requireStub, {}, {}, importNames),
  });
  return { evaluatedImports, renderRoot };
}

/** Returns the app's files that `importNames` can reach, and the packages that those import. */
async function listReachableModules(importNames: Iterable<string>): Promise<string[]> {
  const contents = [...importNames].map((name) => `import '${name}';`).join('');
  const { metafile } = await build({
    stdin: { contents, resolveDir: projectDirectory },
    absWorkingDir: projectDirectory,
    bundle: true,
    packages: 'external',
    external: ['./assets/dataset/*', '*.png', '*.wav'],
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  return Object.values(metafile.inputs).flatMap(({ imports }) => imports.map(({ path }) => path));
}

test('a headless start loads the runtime and no screen, which only a render loads', async () => {
  const { evaluatedImports, renderRoot } = await runEntry();

  const modules = await listReachableModules(evaluatedImports);
  expect(modules).toContain('src/runtime/create-app-runtime.ts');
  expect(modules.filter((name) => USER_INTERFACE_PATTERN.test(name))).toEqual([]);

  renderRoot();
  expect(evaluatedImports).toContain('./src/app-root');
});
