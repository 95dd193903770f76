// Bundles the command line, so that the installed package needs none of the app's libraries.
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { noticesOfFiles, noticesText } from './licences.mjs';

const outdir = process.argv[2] ?? 'dist/cli';
rmSync(outdir, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: { 'museum-light': 'src/cli/main.ts' },
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  metafile: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  tsconfig: 'src/cli/tsconfig.json',
  // It brings a script of its own for Linux, which must stay beside it.
  external: ['open'],
  banner: {
    js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
writeFileSync(join(outdir, 'third-party-licences.txt'), noticesText(noticesOfFiles(Object.keys(metafile.inputs))));
