import { buildIfStale } from './fingerprint';
import { serverStep } from './server';
import { webStep } from './web';

const STEPS = { server: serverStep, web: webStep };

/** Builds the halves that are named as arguments, or both. */
async function main(names: string[]) {
  for (const [name, step] of Object.entries(STEPS)) {
    if (names.length === 0 || names.includes(name)) await buildIfStale(step);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(`The build failed: ${error.message}`);
  process.exit(1);
});
