import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gameScriptSchema, type GameScript } from './schema';

export function readScript(file: string): GameScript {
  // npm runs scripts from the project's root, wherever it was called.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  return gameScriptSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}
