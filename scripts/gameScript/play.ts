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
  type Action,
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

/** Which door a step is tapped at, when two devices share the bench. */
function isForDefence(script: GameScript, [verb, first = '']: string[]): boolean {
  if (verb === 'line' || verb === 'roll') return first.startsWith('d');
  return ['on', 'off', 'sub'].includes(verb ?? '') && playerOf(script, first).group === 'D';
}

/**
 * Plays a script through the bench screen's own code, on a fake clock. With `twoDoors`, a second
 * device runs the defence, and the two hear nothing of each other until the end.
 */
export function playScript(script: GameScript, { twoDoors = false } = {}): Totals {
  let at = Date.UTC(2026, 0, 1);
  const sign = (deviceId: string) => ({ id: randomUUID(), userId: idOfJersey(100), deviceId, at });
  const format = formatOf(script.periodsSec, script);
  const opening = openingEntry({ format, lineup: lineupOf(script), absentIds: [] }, sign('coach'));
  const { sessionId } = opening;
  const opened = withEntries(EMPTY_LOG, [opening]);
  const logs = { coach: opened, assistant: opened };

  function enter(deviceId: keyof typeof logs, action: Action | undefined): void {
    const entry = action && entryFor(logs[deviceId], sessionId, action, sign(deviceId));
    if (entry) logs[deviceId] = withEntries(logs[deviceId], [entry]);
  }

  function take(words: string[]): void {
    if (words[0] === 'wait') at += secondsToMs(words[1]);
    else if (words[0] === 'restart') {
      const saved = JSON.stringify(entriesOf(logs.coach));
      logs.coach = withEntries(EMPTY_LOG, entrySchema.array().parse(JSON.parse(saved)));
    } else {
      const deviceId = twoDoors && isForDefence(script, words) ? 'assistant' : 'coach';
      const replay = logs[deviceId].sessions[sessionId]?.replay as Replay;
      enter(deviceId, actionOf(script, words, { replay, deviceId, at }));
    }
  }

  if (twoDoors) enter('assistant', { type: 'claim', duties: ['D'] });
  script.steps.forEach((step, index) => {
    try {
      take(step.trim().toLowerCase().split(/\s+/));
    } catch (cause) {
      throw new Error(`Step ${index + 1}, "${step}": ${(cause as Error).message}`, { cause });
    }
  });
  return totalsOfLog(withEntries(logs.coach, entriesOf(logs.assistant)), at);
}
