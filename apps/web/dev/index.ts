import { fileURLToPath } from 'node:url';
import { API_PREFIX } from '@guide/core/api';
import { createServer } from 'vite';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Serves the sources with hot reloading on loopback, and forwards API requests to `apiUrl`. */
export async function startWebsiteDevServer({ apiUrl, port }: { apiUrl: string; port?: number }) {
  const server = await createServer({
    root: ROOT_DIRECTORY,
    logLevel: 'warn',
    clearScreen: false,
    server: {
      host: '127.0.0.1',
      port,
      // The server compares `Origin` with `Host`, so the proxy must preserve `Host`.
      proxy: { [API_PREFIX]: { target: apiUrl, changeOrigin: false } },
    },
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('`resolvedUrls.local` of the Vite server is empty');
  return { url: new URL(url).origin, stopServer: () => server.close() };
}
