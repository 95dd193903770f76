// Bundles the command line, so that the installed package needs none of the app's libraries.
import { rmSync } from 'node:fs';
import { build } from 'esbuild';

const outdir = process.argv[2] ?? 'dist/cli';
rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: { 'museum-light': 'src/cli/main.ts' },
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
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
