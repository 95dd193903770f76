import { basename } from 'node:path';
import { build } from 'esbuild';

/** Bundles a script that uses the app's stores, with op-sqlite's phone code, so that plain Node can run it. */
export async function bundleForNode(entry) {
  const outfile = `node_modules/.cache/${basename(entry, '.ts')}.mjs`;
  const alias = {
    '@op-engineering/op-sqlite': './node_modules/@op-engineering/op-sqlite/src/functions.ts',
    'react-native': './test/phone/noPhone.mjs',
  };
  await build({
    entryPoints: [entry],
    outfile,
    alias,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3'],
    logLevel: 'error',
  });
  return outfile;
}
