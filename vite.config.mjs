import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { appNotices, assertNoticed, noticesText, writeAppNotices } from './scripts/licences.mjs';
import address from './web/address.json' with { type: 'json' };

const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const licences = {
  name: 'licences',
  config: writeAppNotices,
  generateBundle(_, bundle) {
    assertNoticed(Object.values(bundle).flatMap(chunk => chunk.moduleIds ?? []));
    this.emitFile({ type: 'asset', fileName: 'third-party-licences.txt', source: noticesText(appNotices()) });
  },
};

export default defineConfig(({ mode }) => ({
  root: 'web',
  plugins: [react(), licences],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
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
