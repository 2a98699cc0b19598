/** Work that pauses often, so that a server can answer others meanwhile. */
export type Sliced<Result> = Generator<void, Result>;

export function atOnce<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
