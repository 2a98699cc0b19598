import { accuracyOf } from './gameScript/accuracy';
import { playScript } from './gameScript/play';
import { readScript } from './gameScript/read';

const [limit, ...files] = process.argv.slice(2);
if (files.length === 0 || !(Number(limit) >= 0)) {
  console.error('Usage: npm run -s accuracy -- MOST_SECONDS FILE...');
  process.exit(2);
}
const { meanErrorSec, shiftsKept } = accuracyOf(
  files.map(readScript).map((script) => ({ script, totals: playScript(script) })),
);
console.log(
  `Mean error ${meanErrorSec.toFixed(1)} s a skater, ${(100 * shiftsKept).toFixed(1)}% of shifts kept`,
);
if (!(meanErrorSec <= Number(limit) && shiftsKept >= 0.99)) process.exitCode = 1;
