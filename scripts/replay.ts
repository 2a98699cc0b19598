import { isDeepStrictEqual, parseArgs } from 'node:util';
import { z } from 'zod';
import { playScript } from './gameScript/play';
import { readScript } from './gameScript/read';

const { values, positionals: files } = parseArgs({
  options: { 'two-doors': { type: 'boolean' } },
  allowPositionals: true,
});

function replayFile(file: string): void {
  const script = readScript(file);
  const totals = playScript(script, { twoDoors: values['two-doors'] });
  console.log(JSON.stringify(totals));
  const { expect = totals } = script;
  const differing = Object.keys({ ...expect, ...totals }).filter(
    (jersey) => !isDeepStrictEqual(totals[jersey], expect[jersey]),
  );
  if (differing.length > 0) throw new Error(`The totals differ for ${differing.join(', ')}`);
}

if (files.length === 0) {
  console.error('Usage: npm run -s replay -- [--two-doors] FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    replayFile(file);
  } catch (error) {
    console.error(
      `${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message}`,
    );
    process.exitCode = 1;
  }
}
