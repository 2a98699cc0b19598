import { readFileSync } from 'node:fs';
import type { GameTotals, Player, Shift } from '@hlm/shared';
import { fixture } from './storedFormat';

/** By number and group, such as "11 F": seconds on the ice, seconds of fair share, and shifts. */
type Totals = Record<string, string>;
/** By number. "2:300-255" is the 2nd period from 5:00 to 4:15, and an open shift has no end. */
type Shifts = Record<string, string>;

interface StoredGames {
  sqlite: { token: string; teamId: string };
  postgres: { token: string; teamId: string };
  /** By opponent, whose name says what happened in the game. */
  games: Record<string, { status: string; totals: Totals | null; sessions: Shifts[] }>;
  /** The number in each slot, for the games that were made ready and not begun. */
  lines: Record<string, Record<string, number>>;
  /** What the running game comes to, if it is ended at that moment. */
  running: { endedAt: string; totals: Totals };
}

/** What release 0.2.1 made of the games in `format2Games.*` and `device-format-2-games.json`. */
export const STORED_GAMES: StoredGames = JSON.parse(
  readFileSync(fixture('format2Games.json'), 'utf8'),
);

/** Writes a team's totals and shifts as `STORED_GAMES` has them. */
export function byNumber(players: readonly Player[]) {
  const numberOf = (playerId: string) => players.find(({ id }) => id === playerId)?.jersey;
  return {
    numberOf,
    totals: (totals: GameTotals | null): Totals | null =>
      totals &&
      Object.fromEntries(
        totals.map(({ playerId, group, iceSec, shareSec, shifts, attendance = '' }) => [
          `${numberOf(playerId)} ${group}`,
          `${iceSec} ${shareSec} ${shifts} ${attendance}`.trim(),
        ]),
      ),
    shifts(shifts: readonly Shift[]): Shifts {
      const lists: Shifts = {};
      for (const { playerId, period, startClockMs, endClockMs } of shifts) {
        const number = String(numberOf(playerId));
        const end = endClockMs === null ? '' : endClockMs / 1000;
        lists[number] = `${lists[number] ?? ''} ${period}:${startClockMs / 1000}-${end}`.trim();
      }
      return lists;
    },
  };
}
