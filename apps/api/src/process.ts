export function stopOnSignal(stop: () => Promise<void>): void {
  // Ctrl-C reaches the server twice under npm, which also passes the signal on.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().catch(exitWithError)));
  }
}

export function exitWithError(error: unknown): never {
  const { code, message } = error as NodeJS.ErrnoException;
  const hint = code === 'EADDRINUSE' ? '. Set PORT to use another port' : '';
  console.error(`hockey-lineup-manager: ${message || code}${hint}`);
  process.exit(1);
}
