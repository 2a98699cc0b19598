import { randomUUID } from 'node:crypto';
import {
  benchAt,
  dressedOf,
  EMPTY_LOG,
  entryFor,
  openingEntry,
  playedGameOf,
  STANDARD_FORMAT,
  tallyOf,
  withEntries,
} from '../src';
import { roster, slots, uuid } from './sample';

export const T0 = Date.UTC(2026, 0, 1);
export const at = (seconds) => T0 + Math.round(seconds * 1000);

export const [start, pause, next, end] = ['start', 'pause', 'next', 'end'].map((type) => ({
  type,
}));
export const tap = (...taps) => ({ type: 'change', taps });
export const line = (...keys) => tap(...keys.map((key) => ({ type: 'line', line: key })));

/** One device's copy of a game's log. */
export class Phone {
  log = EMPTY_LOG;
  sessionId;

  constructor(readonly deviceId = 'phone') {}

  open(seconds = 0, { format = STANDARD_FORMAT, lines = slots, absentIds = [] } = {}) {
    const lineup = { slots: lines, units: {}, players: dressedOf(roster) };
    const entry = openingEntry({ format, lineup, absentIds }, this.sign(seconds));
    this.sessionId = entry.sessionId;
    this.log = withEntries(this.log, [entry]);
    return this;
  }

  /** Enters `[seconds since the start, action]` pairs. An action may be made from the replay. */
  play(...steps) {
    for (const [seconds, given] of steps) {
      const action = typeof given === 'function' ? given(this.replay, at(seconds)) : given;
      const entry = action && entryFor(this.log, this.sessionId, action, this.sign(seconds));
      if (entry) this.log = withEntries(this.log, [entry]);
    }
    return this;
  }

  hear(other: Phone) {
    this.sessionId ??= other.sessionId;
    this.log = withEntries(
      this.log,
      Object.values(other.log.sessions).flatMap(({ entries }) => entries),
    );
    return this;
  }

  get replay() {
    return this.log.sessions[this.sessionId].replay;
  }

  bench(seconds) {
    return benchAt(this.replay, at(seconds));
  }

  game(seconds, countedId = null) {
    return playedGameOf(this.log, countedId, at(seconds));
  }

  /** Seconds played by whoever holds each of the slots. */
  times(seconds, ...slotKeys) {
    const tally = tallyOf(this.game(seconds));
    return slotKeys.map(
      (key) => ((tally[slots[key]]?.iceMs ?? 0) + (tally[slots[key]]?.netMs ?? 0)) / 1000,
    );
  }

  private sign(seconds) {
    return { id: randomUUID(), userId: uuid(700), deviceId: this.deviceId, at: at(seconds) };
  }
}
