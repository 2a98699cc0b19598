import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Sliced } from '@hlm/shared';

const TURN_MS = 20;

let turnEndsAt: number | undefined;

/** Times the work from here until the event loop next comes round. */
export function beginTurn(): number {
  if (turnEndsAt === undefined) void nextTurn().then(() => (turnEndsAt = undefined));
  return (turnEndsAt ??= performance.now() + TURN_MS);
}

/** Lets other requests be served, if long work has had its turn. Short work never waits. */
export async function shareTurn(): Promise<void> {
  if (performance.now() < beginTurn()) return;
  // Work that began with a request's arrival is resumed before any socket is read, so it waits twice.
  await nextTurn();
  await nextTurn();
  beginTurn();
}

export async function inTurns<Result>(work: Sliced<Result>): Promise<Result> {
  for (;;) {
    const step = work.next();
    await shareTurn();
    if (step.done) return step.value;
  }
}
