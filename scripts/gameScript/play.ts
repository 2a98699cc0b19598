import { randomUUID } from 'node:crypto';
import {
  EMPTY_LOG,
  EMPTY_SLOTS,
  entriesOf,
  entryFor,
  entrySchema,
  lengthOf,
  openingEntry,
  playedGameOf,
  sum,
  unionOf,
  UNIT_KEYS,
  UNIT_SPOTS,
  wholeSeconds,
  withEntries,
  type GameLog,
  type GameLineup,
  type Replay,
} from '@hlm/shared';
import { idOfJersey, jerseyOfId, playerOf, type GameScript, type Totals } from './schema';
import { actionOf, formatOf, secondsToMs } from './steps';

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

/** Plays a script through the bench screen's own code, on a fake clock. */
export function playScript(script: GameScript): Totals {
  let at = Date.UTC(2026, 0, 1);
  const sign = () => ({ id: randomUUID(), userId: idOfJersey(100), deviceId: 'script', at });
  const format = formatOf(script.periodsSec, script);
  const opening = openingEntry({ format, lineup: lineupOf(script), absentIds: [] }, sign());
  const { sessionId, deviceId } = opening;
  let log = withEntries(EMPTY_LOG, [opening]);

  function take(words: string[]): void {
    if (words[0] === 'wait') at += secondsToMs(words[1]);
    else if (words[0] === 'restart') {
      const saved = JSON.stringify(entriesOf(log));
      log = withEntries(EMPTY_LOG, entrySchema.array().parse(JSON.parse(saved)));
    } else {
      const replay = log.sessions[sessionId]?.replay as Replay;
      const action = actionOf(script, words, { replay, deviceId, at });
      const entry = action && entryFor(log, sessionId, action, sign());
      if (entry) log = withEntries(log, [entry]);
    }
  }

  script.steps.forEach((step, index) => {
    try {
      take(step.trim().toLowerCase().split(/\s+/));
    } catch (cause) {
      throw new Error(`Step ${index + 1}, "${step}": ${(cause as Error).message}`, { cause });
    }
  });
  return totalsOfLog(log, at);
}
