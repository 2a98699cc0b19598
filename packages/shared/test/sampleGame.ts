import { randomUUID } from 'node:crypto';
import {
  benchAt,
  draftReplay,
  dressedOf,
  EMPTY_LOG,
  entriesFor,
  entriesOf,
  entryToUndo,
  gameStatusOf,
  LINE_SLOTS,
  nextUp,
  openingEntry,
  playedAsOf,
  playedGameOf,
  replayOf,
  sendLine,
  STANDARD_FORMAT,
  tallyOf,
  undoOf,
  withEntries,
} from '../src';
import { roster, slots, uuid } from './sample';

export const T0 = Date.UTC(2026, 0, 1);
export const at = (seconds) => T0 + Math.round(seconds * 1000);

export const [start, pause, next, end] = ['start', 'pause', 'next', 'end'].map((type) => ({
  type,
}));
export const tap = (...taps) => ({ type: 'change', taps });
export const spotsOf = (key) => LINE_SLOTS[key].map((slot) => slots[slot]);

/** Lines by name, which the replay looks up. */
export const line = (...keys) => tap(...keys.map((key) => ({ type: 'line', line: key })));

/** Lines as the bench sends them, by their players. */
export const send =
  (...keys) =>
  (replay, now) =>
    tap(...keys.flatMap((key) => sendLine(playedAsOf(replay, now), key, []).taps));

export const roll = (replay, now) => tap(...nextUp(playedAsOf(replay, now), ['F', 'D']).taps);
export const undo = (replay, now, deviceId) => undoOf(replay, entryToUndo(replay, deviceId, now));
export const claim = (...duties) => ({ type: 'claim', duties });

export const takeOver = (period, clockSec, F = 'F1', D = 'D1') => ({
  ...claim('clock', 'F', 'D'),
  rink: {
    period,
    clockMs: clockSec * 1000,
    onIce: { F: spotsOf(F), D: spotsOf(D), G: spotsOf('G1') },
    running: true,
  },
});

/** One device's copy of a game's log, and the bench that it would open. */
export class Phone {
  log = EMPTY_LOG;
  sessionId;
  private draft;

  constructor(
    readonly deviceId = 'phone',
    private readonly newId = randomUUID,
  ) {}

  open(seconds = 0, { format = STANDARD_FORMAT, lines = slots, absentIds = [] } = {}) {
    const lineup = { slots: lines, units: {}, players: dressedOf(roster) };
    this.draft = openingEntry({ format, lineup, absentIds }, this.sign(seconds));
    this.sessionId = this.draft.sessionId;
    return this;
  }

  /** Enters `[seconds since the start, actions]` pairs. Actions may be made from the replay. */
  play(...steps) {
    for (const [seconds, given] of steps) {
      const { replay, deviceId } = this;
      const actions = typeof given === 'function' ? given(replay, at(seconds), deviceId) : given;
      const entries = entriesFor(replay, [actions ?? []].flat(), this.sign(seconds));
      if (entries.length > 0) this.log = withEntries(replay.log, entries);
    }
    return this;
  }

  hear(...others: Phone[]) {
    for (const other of others) {
      this.sessionId ??= other.sessionId;
      this.log = withEntries(this.log, entriesOf(other.log));
    }
    return this;
  }

  get replay() {
    const opening = this.draft ?? this.log.sessions[this.sessionId].entries[0];
    return replayOf(this.log, null) ?? draftReplay(this.log, opening);
  }

  get status() {
    return gameStatusOf(this.log, null).status;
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

  sign(seconds) {
    return { newId: this.newId, userId: uuid(700), deviceId: this.deviceId, at: at(seconds) };
  }
}
