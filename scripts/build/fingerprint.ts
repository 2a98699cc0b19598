import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(node_modules|dist|test|ios|android|\.expo)$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

export interface BuildStep {
  name: string;
  outDir: string;
  sources: string[];
  /** Anything but files that the result depends on. */
  settings?: unknown;
  run(): Promise<void>;
}

/** The fingerprint is written last, so a build that was cut short counts as stale. */
export async function buildIfStale({ name, outDir, sources, settings, run }: BuildStep) {
  const hash = createHash('sha256').update(JSON.stringify([settings]));
  for (const file of [...sources, 'scripts/build', 'package-lock.json'].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(outDir, '.fingerprint');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.error(`Building ${name}…`);
  await run();
  writeFileSync(stamp, fingerprint);
}
