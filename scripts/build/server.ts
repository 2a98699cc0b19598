import { build } from 'esbuild';
import type { BuildStep } from './fingerprint';

export const serverStep: BuildStep = {
  name: 'the server',
  outDir: 'dist/api',
  sources: ['apps/api', 'packages/shared'],
  async run() {
    await build({
      entryPoints: ['apps/api/src/main.ts'],
      // As deep as its source, so that one relative path leads both to the browser build.
      outfile: 'dist/api/src/main.js',
      bundle: true,
      platform: 'node',
      target: 'node20.19',
      // These hold native code, so they are installed and not bundled.
      external: ['libsql', '@node-rs/argon2'],
      // Node keeps the source in memory. Names stay, for stack traces.
      minifyWhitespace: true,
      lineLimit: 200,
      banner: { js: '#!/usr/bin/env node' },
      logLevel: 'warning',
    });
  },
};
