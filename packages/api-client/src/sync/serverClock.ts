import { z } from 'zod';
import { STORED } from '../storage/names';
import type { VersionedStorage } from '../storage/versionedStorage';
import { ClockJumps } from './clockJumps';

const SAVE_TIME_EVERY_MS = 5000;
/** Clocks this close count as equal, so that the offset doesn't wander with the network's delays. */
const TOLERANCE_MS = 100;

const clockSchema = z.object({
  /** The server's time less the device's. */
  offsetMs: z.number(),
  /** While a game is recorded: the offset that it began with, and the latest time given. */
  held: z.object({ offsetMs: z.number(), seenAt: z.number() }).optional(),
});

/** The server's time, which stamps every entry. Under a running game it never jumps, and is never reset. */
export class ServerClock {
  private clock: z.infer<typeof clockSchema> = { offsetMs: 0 };
  private savedAt = 0;
  private readonly jumps: ClockJumps;

  constructor(
    private readonly storage: VersionedStorage,
    private readonly isRecording: () => boolean,
    private readonly wallClock: () => number,
    steadyClock: () => number,
  ) {
    this.jumps = new ClockJumps(steadyClock);
  }

  async load(): Promise<void> {
    this.clock = (await this.storage.readCache(STORED.clock, clockSchema)) ?? this.clock;
  }

  now(): number {
    const { clock } = this;
    const wallMs = this.wallClock();
    const jumpMs = this.jumps.since(wallMs);
    if (!this.isRecording()) {
      if (clock.held) this.save({ offsetMs: clock.offsetMs });
      return wallMs + clock.offsetMs;
    }
    this.shift(-jumpMs);
    const held = (clock.held ??= { offsetMs: clock.offsetMs, seenAt: wallMs + clock.offsetMs });
    // It can also have been set back while the app was closed.
    this.shift(Math.max(0, held.seenAt - wallMs - held.offsetMs));
    held.seenAt = wallMs + held.offsetMs;
    if (Math.abs(held.seenAt - this.savedAt) >= SAVE_TIME_EVERY_MS) this.save(clock);
    return held.seenAt;
  }

  setInFront(isInFront: boolean): void {
    this.now();
    this.shift(this.jumps.setInFront(isInFront));
  }

  /** An entry can be dated after one from a faster clock, and the game clock must run on from it. */
  catchUpTo(at: number): void {
    const behindMs = at - this.now();
    const { held } = this.clock;
    if (!held || behindMs <= 0) return;
    this.save({ ...this.clock, held: { offsetMs: held.offsetMs + behindMs, seenAt: at } });
  }

  /** Call it as a request leaves, and what it returns with the time in the answer. */
  beginMeasuring(): (serverMs: number) => void {
    const sentAt = this.wallClock();
    return (serverMs) => {
      // A game that is running must hold the old offset before that changes.
      this.now();
      // The server read its clock at some point of the round trip, so the offset lies in a range.
      const [lowestMs, highestMs] = [serverMs - this.wallClock(), serverMs - sentAt];
      const nearestMs = Math.max(Math.min(this.clock.offsetMs, highestMs), lowestMs);
      if (Math.abs(nearestMs - this.clock.offsetMs) > TOLERANCE_MS)
        this.save({ ...this.clock, offsetMs: nearestMs });
    };
  }

  /** Makes up for a change of the device's time under a running game. */
  private shift(byMs: number): void {
    const { clock } = this;
    if (!clock.held || byMs === 0) return;
    clock.held.offsetMs += byMs;
    clock.offsetMs += byMs;
    this.save(clock);
  }

  private save(clock: typeof this.clock): void {
    this.clock = clock;
    this.savedAt = clock.held?.seenAt ?? 0;
    void this.storage.writeCache(STORED.clock, clock);
  }
}
