import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import address from './web/address.json' with { type: 'json' };

const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'web',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
    ],
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
  build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 2000, reportCompressedSize: false },
  // The same address as the installed command, so that both see the same records.
  server: { ...address, strictPort: true },
}));
