import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import packageJson from '../package.json';

const workerEntries = readdirSync(new URL('../src', import.meta.url), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((filePath) => filePath.endsWith('.worker.ts'))
  .map((filePath) => `src/${filePath}`);

// Workspace packages are TypeScript sources, so they are bundled. The rest load from node_modules.
await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/main.ts', 'src/cli.ts', ...workerEntries],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // A bundled CommonJS library needs `require` for Node's own modules.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@guide/')),
  logLevel: 'info',
});
