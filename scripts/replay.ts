import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { playScript } from './gameScript/play';
import { gameScriptSchema } from './gameScript/schema';

function replayFile(file: string): void {
  // npm runs scripts from the project's root, wherever it was called.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  const script = gameScriptSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  const totals = playScript(script);
  console.log(JSON.stringify(totals));
  const { expect = totals } = script;
  const differing = Object.keys({ ...expect, ...totals }).filter(
    (jersey) => !isDeepStrictEqual(totals[jersey], expect[jersey]),
  );
  if (differing.length > 0) throw new Error(`The totals differ for ${differing.join(', ')}`);
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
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
