import { execFileSync } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { BuildStep } from './fingerprint';
import { trimIconFont } from './iconFont';

const APP_DIR = 'apps/mobile';
const OUT_DIR = 'dist/web';
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico|webmanifest)$/;

function exportApp(): void {
  const expo = require.resolve('expo/bin/cli', { paths: [resolve(APP_DIR)] });
  const command = [expo, 'export', '--platform', 'web', '--output-dir', resolve(OUT_DIR)];
  execFileSync(process.execPath, command, {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    // Standard output stays clear for `npm pack`, which prints the tarball's name there.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

/** Without skipWaiting, a new release waits until the app asks for it, or has been closed. */
async function addServiceWorker(): Promise<string[]> {
  const { generateSW, getManifest } = await import('workbox-build');
  const precache = {
    globDirectory: OUT_DIR,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is in the path of the icon font.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  };
  const { manifestEntries = [] } = await getManifest(precache);
  const { warnings } = await generateSW({
    ...precache,
    swDest: join(OUT_DIR, 'sw.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    ignoreURLParametersMatching: [/./],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return [...manifestEntries.map(({ url }) => url), 'sw.js'];
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export const webStep: BuildStep = {
  name: 'the browser app',
  outDir: OUT_DIR,
  sources: [APP_DIR, 'packages'],
  settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  async run() {
    await rm(OUT_DIR, { recursive: true, force: true });
    exportApp();
    await trimIconFont(APP_DIR, OUT_DIR);
    const files = await addServiceWorker();
    await Promise.all(
      files
        .filter((file) => COMPRESSIBLE.test(file))
        .map((file) => precompress(join(OUT_DIR, file))),
    );
  },
};
