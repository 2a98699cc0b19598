import {
  behindMs,
  nextUp,
  playedAsOf,
  playersIn,
  skatersOnIce,
  SLOT_KEYS,
  tallyOf,
} from '@hlm/shared';
import { ScriptedGame } from '../gameScript/play';
import { gameScriptSchema, idOfJersey, jerseyOfId } from '../gameScript/schema';
import { lines, players } from './expectTotals';

export const jerseys = (ids) =>
  playersIn(ids)
    .map(jerseyOfId)
    .sort((a, b) => a - b);

/** Lines from the numbers in slot order, in which 0 is an empty slot. */
export const linesOf = (forwards: number[], defence: number[], G1 = 30) => ({
  G1: G1 || null,
  ...Object.fromEntries(forwards.map((jersey, index) => [SLOT_KEYS[index], jersey || null])),
  ...Object.fromEntries(defence.map((jersey, index) => [SLOT_KEYS[12 + index], jersey || null])),
});

export const THREE_LINES = linesOf([11, 12, 13, 21, 22, 23, 31, 32, 33], [2, 3, 4, 5, 6, 7]);

/** A scripted game that can be looked at between steps. */
export class Coach extends ScriptedGame {
  constructor(setup = {}) {
    const game = { periodsSec: [1200, 1200, 1200, 300], lines, steps: [], ...setup };
    const extras = { 8: 'D', 51: 'C', 55: 'LW' };
    super(gameScriptSchema.parse({ players: { ...players, ...extras }, ...game }));
  }

  play(steps: string, times = 1) {
    for (let count = 0; count < times; count++)
      steps.split(', ').forEach((step) => this.take(step));
    return this;
  }

  get game() {
    return playedAsOf(this.replayOn(), this.at);
  }

  get bench() {
    return this.game.bench;
  }

  on(group?) {
    return jerseys(group ? this.bench.onIce[group] : skatersOnIce(this.bench.onIce));
  }

  next(...groups) {
    return jerseys(nextUp(this.game, groups.length > 0 ? groups : ['F', 'D']).playerIds);
  }

  /** Who goes on in each of some more changes. */
  rolls(count: number, group = 'F', seconds = 60) {
    return Array.from({ length: count }, () =>
      this.play(`wait ${seconds}, roll`).on(group).join(' '),
    );
  }

  seconds(...numbers: number[]) {
    return numbers.map((jersey) => (tallyOf(this.game)[idOfJersey(jersey)]?.iceMs ?? 0) / 1000);
  }

  behind(jersey: number) {
    return behindMs(tallyOf(this.game)[idOfJersey(jersey)]) / 1000;
  }

  shifts(jersey: number) {
    return this.game.shifts
      .filter(({ playerId }) => playerId === idOfJersey(jersey))
      .map(({ startClockMs, endClockMs }) => (startClockMs - endClockMs) / 1000);
  }
}

export const gapOf = (values: number[]) => Math.max(...values) - Math.min(...values);
