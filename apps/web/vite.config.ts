import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // MapLibre is one module of about 1 MB. Only pages with a map load it.
  build: { chunkSizeWarningLimit: 1200 },
});
