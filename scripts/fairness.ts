import { sum } from '@hlm/shared';
import { gapsSecOf } from './gameScript/accuracy';
import { playScript } from './gameScript/play';
import { readScript } from './gameScript/read';

const [limit, ...files] = process.argv.slice(2);
if (files.length === 0 || !(Number(limit) >= 0)) {
  console.error('Usage: npm run -s fairness -- MOST_SECONDS FILE...');
  process.exit(2);
}
const gapsSec = files.map(readScript).flatMap((script) => gapsSecOf(script, playScript(script)));
const meanSec = sum(gapsSec) / gapsSec.length;
console.log(`Mean gap ${meanSec.toFixed(1)} s in a group, and ${Math.max(...gapsSec)} s at most`);
if (!(meanSec <= Number(limit))) process.exitCode = 1;
