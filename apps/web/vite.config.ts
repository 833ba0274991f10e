import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  // The server sends the compressed copy of each asset.
  plugins: [react(), compression({ algorithms: ['gzip'] })],
  // MapLibre is one module of about 1 MB. Only pages with a map load it.
  build: { chunkSizeWarningLimit: 1200 },
});
