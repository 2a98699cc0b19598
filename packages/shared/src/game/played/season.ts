import { playerIdResolver } from '../../roster/playerIds';
import type { Game } from '../../schemas/game';
import type { Player } from '../../schemas/player';
import { sum } from '../spans';
import { percentUnder } from './fairShare';
import type { Attendance } from './summary';

/** A player's time in one game, either out or in net. */
export interface Appearance {
  game: Game;
  iceSec: number;
  shareSec: number;
  shifts: number;
  attendance: Attendance | undefined;
}

/** A player's season in one role. Someone who both skated and played in net has a row for each. */
export interface SeasonRow {
  player: Player;
  inNet: boolean;
  /** Oldest first, those that they missed included. */
  appearances: Appearance[];
  /** The tracked games that they dressed for. */
  gameCount: number;
  averageMs: number | null;
  /** Ice time as a whole percent of the fair share. Time in net has none. */
  percentOfShare: number | null;
  isWellUnder: boolean;
}

export interface SeasonIceTime {
  trackedGames: number;
  /** Furthest under their share first. */
  skaters: SeasonRow[];
  goalies: SeasonRow[];
}

function rowOf(player: Player, inNet: boolean, appearances: Appearance[]): SeasonRow {
  const iceMs = 1000 * sum(appearances.map(({ iceSec }) => iceSec));
  const shareMs = 1000 * sum(appearances.map(({ shareSec }) => shareSec));
  const gameCount = appearances.filter(
    ({ attendance, iceSec }) => iceSec > 0 || attendance !== 'absent',
  ).length;
  return {
    player,
    inNet,
    appearances,
    gameCount,
    averageMs: gameCount > 0 ? iceMs / gameCount : null,
    percentOfShare: shareMs > 0 ? Math.round((100 * iceMs) / shareMs) : null,
    isWellUnder: percentUnder({ iceMs, shareMs }) !== null,
  };
}

/** Adds up the finished games' totals for the players who are still on the roster, archived or not. */
export function seasonIceTime(games: readonly Game[], roster: readonly Player[]): SeasonIceTime {
  const currentId = playerIdResolver(roster);
  const tracked = games
    .filter(({ status, totals }) => status === 'final' && totals?.some(({ iceSec }) => iceSec > 0))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const [out, inNet] = [new Map<string, Appearance[]>(), new Map<string, Appearance[]>()];
  for (const game of tracked) {
    for (const { playerId, group, iceSec, shareSec, shifts, attendance } of game.totals ?? []) {
      const byPlayer = group === 'G' ? inNet : out;
      const own = byPlayer.get(currentId(playerId)) ?? [];
      byPlayer.set(currentId(playerId), own);
      // Two records that have since been merged into one player may both be in a game.
      const same = own.at(-1)?.game === game ? own.pop() : undefined;
      own.push({
        game,
        iceSec: iceSec + (same?.iceSec ?? 0),
        shareSec: shareSec + (same?.shareSec ?? 0),
        shifts: shifts + (same?.shifts ?? 0),
        attendance: same && same.attendance !== 'absent' ? same.attendance : attendance,
      });
    }
  }
  const rowsOf = (byPlayer: typeof out) =>
    roster
      .filter(({ id }) => byPlayer.has(id))
      .map((player) => rowOf(player, byPlayer === inNet, byPlayer.get(player.id) ?? []))
      .sort(
        (a, b) =>
          (a.percentOfShare ?? Number.MAX_VALUE) - (b.percentOfShare ?? Number.MAX_VALUE) ||
          a.player.jersey - b.player.jersey,
      );
  return { trackedGames: tracked.length, skaters: rowsOf(out), goalies: rowsOf(inNet) };
}
