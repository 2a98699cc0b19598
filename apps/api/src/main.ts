import { exitWithError, stopOnSignal } from './process';
import { startServer } from './server';
import { readSettings } from './settings';

async function main() {
  const server = await startServer(readSettings(process.env));
  stopOnSignal(server.close);
  console.log(`Hockey Lineup Manager is running at ${server.url}`);
}

main().catch(exitWithError);
