import { randomUUID } from 'node:crypto';
import {
  EMPTY_LOG,
  EMPTY_SLOTS,
  entriesOf,
  entriesFor,
  entrySchema,
  lengthOf,
  openingEntry,
  playedGameOf,
  replayAlone,
  replayOf,
  sum,
  unionOf,
  UNIT_KEYS,
  UNIT_SPOTS,
  wholeSeconds,
  withEntries,
  type Action,
  type GameLog,
  type GameLineup,
  type Replay,
  type SkaterGroup,
  SKATER_GROUPS,
} from '@hlm/shared';
import { idOfJersey, jerseyOfId, playerOf, type GameScript, type Totals } from './schema';
import { actionsOf, formatOf } from './steps';
import { secondsToMs } from './words';

export function lineupOf(script: GameScript): GameLineup {
  const idOf = (jersey: number | null = null) =>
    jersey === null ? null : playerOf(script, String(jersey)).playerId;
  const units = UNIT_KEYS.flatMap((unit) => {
    const { F = [], D = [] } = script.units?.[unit] ?? {};
    const spots = UNIT_SPOTS[unit];
    // A fourth forward plays the point, and a third of the defence plays up.
    const [spareF, spareD] = [F.slice(spots.F.length), D.slice(spots.D.length)];
    return [
      ...spots.F.map((spot, index) => [spot, idOf([...F, ...spareD][index])]),
      ...spots.D.map((spot, index) => [spot, idOf([...D, ...spareF][index])]),
    ];
  });
  const slots = Object.entries(script.lines).map(([slot, jersey]) => [slot, idOf(jersey)]);
  const players = Object.entries(script.players).map(([jersey, position]) => [
    idOfJersey(Number(jersey)),
    { jersey: Number(jersey), position },
  ]);
  return {
    slots: { ...EMPTY_SLOTS, ...Object.fromEntries(slots) },
    units: Object.fromEntries(units),
    spares: script.spares.map((jersey) => playerOf(script, String(jersey)).playerId),
    players: Object.fromEntries(players),
  };
}

/** Time in net and out of it together, as a script's `expect` has them. */
export function totalsOfLog(log: GameLog, now: number): Totals {
  const shifts = playedGameOf(log, null, now)?.shifts ?? [];
  const totals = [...new Set(shifts.map(({ playerId }) => playerId))].map((playerId) => {
    const own = unionOf(shifts.filter((shift) => shift.playerId === playerId));
    const totalMs = sum(own.map(lengthOf));
    const [toiSec, avgShiftSec] = [totalMs, totalMs / own.length].map(wholeSeconds);
    return [jerseyOfId(playerId), { toiSec, shifts: own.length, avgShiftSec }];
  });
  return Object.fromEntries(totals);
}

/** Which door a step is tapped at, when two devices share the bench. */
function isForDefence(script: GameScript, [verb, first = '']: string[]): boolean {
  if (verb === 'line' || verb === 'roll') return first.startsWith('d');
  return ['on', 'off', 'sub'].includes(verb ?? '') && playerOf(script, first).group === 'D';
}

/** A game being played through the bench screen's own code, on a fake clock. */
export class ScriptedGame {
  at = Date.UTC(2026, 0, 1);
  private readonly logs: Record<'coach' | 'assistant', GameLog>;
  private readonly sessionId: string;

  /** With `twoDoors`, a second device runs the defence, and the two hear nothing of each other. */
  constructor(
    private readonly script: GameScript,
    private readonly twoDoors = false,
  ) {
    const format = formatOf(script.periodsSec, script);
    const opening = openingEntry(
      { format, lineup: lineupOf(script), absentIds: [] },
      this.sign('coach'),
    );
    const opened = withEntries(EMPTY_LOG, [opening]);
    this.sessionId = opening.sessionId;
    this.logs = { coach: opened, assistant: opened };
    if (twoDoors) this.enter('assistant', [{ type: 'claim', duties: ['D'] }]);
  }

  get log(): GameLog {
    return withEntries(this.logs.coach, entriesOf(this.logs.assistant));
  }

  replayOn(deviceId: keyof typeof this.logs = 'coach'): Replay {
    const log = this.logs[deviceId];
    return (replayOf(log, null) ?? replayAlone(log, this.sessionId)) as Replay;
  }

  take(step: string): void {
    const { script, twoDoors, logs, at } = this;
    const words = step.trim().toLowerCase().split(/\s+/);
    if (words[0] === 'wait') this.at += secondsToMs(words[1]);
    else if (words[0] === 'restart') {
      const saved = JSON.stringify(entriesOf(logs.coach));
      logs.coach = withEntries(EMPTY_LOG, entrySchema.array().parse(JSON.parse(saved)));
    } else if (twoDoors && words.join() === 'roll')
      ['roll F', 'roll D'].forEach((each) => this.take(each));
    else {
      const deviceId = twoDoors && isForDefence(script, words) ? 'assistant' : 'coach';
      const doors: readonly SkaterGroup[] = twoDoors && words[0] === 'roll' ? [] : SKATER_GROUPS;
      this.enter(
        deviceId,
        actionsOf(script, words, { replay: this.replayOn(deviceId), deviceId, doors, at }),
      );
    }
  }

  private sign(deviceId: string) {
    return { newId: randomUUID, userId: idOfJersey(100), deviceId, at: this.at };
  }

  private enter(deviceId: keyof typeof this.logs, actions: Action[]): void {
    const entries = entriesFor(this.replayOn(deviceId), actions, this.sign(deviceId));
    this.logs[deviceId] = withEntries(this.logs[deviceId], entries);
  }
}

export function playScript(script: GameScript, { twoDoors = false } = {}): Totals {
  const game = new ScriptedGame(script, twoDoors);
  script.steps.forEach((step, index) => {
    try {
      game.take(step);
    } catch (cause) {
      throw new Error(`Step ${index + 1}, "${step}": ${(cause as Error).message}`, { cause });
    }
  });
  return totalsOfLog(game.log, game.at);
}
