import { randomUUID } from 'node:crypto';
import { countBefore, EMPTY_SLOTS, refusalOfLog, SLOT_KEYS, type Entry } from '@hlm/shared';
import type { Client } from './client';
import { FACE_OFF } from './recorder';
import { ENDED_AT, GAME } from './team';

const PERIOD_MS = 5_400_000;
const FORMAT = { periodsSec: [PERIOD_MS / 1000], overtimesSec: [] };

interface Scene {
  /** Counts round the players. */
  player(index: number): string;
  /** The opening and the start come first. */
  entries: Entry[];
  count: number;
}
type Act = (index: number, scene: Scene) => object;

const change = (...taps: object[]) => ({ type: 'change', taps });

export const roll: Act = (index, { player }) =>
  change({ type: 'ice', onIce: { F: [0, 1, 2].map((spot) => player(3 * index + spot)) } });

/** The last `tail` are of another kind. */
const rollThen =
  (tail: number, act: Act): Act =>
  (index, scene) => {
    const first = Math.max(1, scene.count - tail);
    return index < first ? roll(index, scene) : act(index - first, scene);
  };

/** One long period of `count` actions, each a second or more after the last, and its end. */
export function logOf(userId: string, players: number, count: number, act: Act): Entry[] {
  const ids = Array.from({ length: players }, () => randomUUID());
  const scene: Scene = { player: (index) => ids[index % players]!, entries: [], count };
  const [sessionId, gapMs] = [randomUUID(), Math.max(1000, Math.floor(PERIOD_MS / (count + 2)))];
  function enter(action: object) {
    const at = FACE_OFF + scene.entries.length * gapMs;
    const stamp = { id: randomUUID(), sessionId, userId, deviceId: 'phone', at, serial: 0 };
    scene.entries.push({ ...stamp, ...action } as Entry);
  }
  const slots = Object.fromEntries(SLOT_KEYS.map((slot, index) => [slot, ids[index] ?? null]));
  const lineup = { slots, units: {}, spares: ids.slice(0, 500), players: {} };
  enter({ type: 'open', id: sessionId, format: FORMAT, lineup, absentIds: [] });
  enter({ type: 'start' });
  for (let index = 0; index < count; index++) enter(act(index, scene));
  enter({ type: 'end', finish: 'fit' });
  return scene.entries;
}

const point = (playedMs: number) => ({ period: 1, playedMs });

/** By what makes it costly: how many players, and each action. */
export const COSTLY_LOGS = {
  'the most changes': [20, roll],
  'the most players': [100, roll],
  'everyone on the ice': [
    100,
    (index, { player }) =>
      index < 100 || index % 2
        ? change({ type: 'on', group: 'F', playerId: player(index < 100 ? index : 0) })
        : change({ type: 'off', playerId: player(0) }),
  ],
  'timed sits': [
    100,
    (index, scene) =>
      index < 50
        ? change({ type: 'sit', playerId: scene.player(index), forMs: PERIOD_MS })
        : change({ type: 'ice', onIce: { F: [scene.player(50 + (index % 50))] } }),
  ],
  penalties: [
    40,
    (index, scene) =>
      index < 200
        ? change({ type: 'penalty', playerId: scene.player(index % 20), forMs: PERIOD_MS })
        : change({ type: 'ice', onIce: { F: [scene.player(20 + (index % 2))] } }),
  ],
  'changes of lines': [
    100,
    (index, { player }) => change({ type: 'lineup', slots: { F1C: player(index) } }),
  ],
  'fits of the whole period': [
    20,
    rollThen(150, (index) => ({ type: 'fit', clockMs: 100_000 + index * 1000 })),
  ],
  mends: [
    20,
    rollThen(300, (index, { entries, count }) => ({
      type: 'retime',
      moves: [{ entryId: entries[Math.max(2, count - 300)]!.id, earlierMs: (index % 5) * 1000 }],
    })),
  ],
  corrections: [
    20,
    rollThen(600, (index, { player }) => ({
      ...{ type: 'correct', playerId: player(0), was: 'on', changeIds: [] },
      ...{ from: point(index * 4000), to: point(index * 4000 + 1000) },
    })),
  ],
} satisfies Record<string, [number, Act]>;

/** The longest such log that the limits allow, with room for `spare` more of its actions. */
export function longestLog(userId: string, [players, act]: [number, Act], spare = 0): Entry[] {
  const counts = Array.from({ length: 10_000 }, (_, index) => index + 1);
  const isRefused = (count: number) => !!refusalOfLog(logOf(userId, players, count, act));
  return logOf(userId, players, countBefore(counts, isRefused) - spare, act);
}

/** A finished game as plain shifts, none of which touches another. */
export function plainShiftsOf(count: number, players: number) {
  const ids = Array.from({ length: players }, () => randomUUID());
  const shifts = Array.from({ length: count }, (_, index) => {
    const startClockMs = PERIOD_MS - index * 1000;
    const playerId = ids[index % players];
    return { id: randomUUID(), playerId, period: 1, startClockMs, endClockMs: startClockMs - 500 };
  });
  const bench = { format: FORMAT, slots: EMPTY_SLOTS, onIce: { F: [], D: [], G: [] }, sitting: [] };
  return { clockMs: 0, startedAt: GAME.startsAt, endedAt: ENDED_AT, bench, shifts };
}

/** Sends a session's entries in as few requests as will do, and returns the last answer. */
export async function uploadAll(client: Client, gameId: string, entries: Entry[]) {
  let answer;
  for (let from = 0; from < entries.length && !(answer?.status >= 400); from += 2500) {
    const body = { gameId, entries: entries.slice(from, from + 2500) };
    answer = await client.send('PUT', `/sessions/${entries[0]!.sessionId}`, body);
  }
  return answer;
}
