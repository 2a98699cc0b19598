import { STANDARD_FORMAT } from '../../schemas/format';
import type { Game } from '../../schemas/game';
import type { GameTotals } from '../../schemas/gameTotals';
import type { Player } from '../../schemas/player';
import { groupBy, sum } from '../spans';
import { shownBehindMs } from './tally';

/** A player's time in one game, either out or in net. */
export type Appearance = GameTotals[number] & { game: Game };

/** A player's season in one role. Someone who both skated and played in net has a row for each. */
export interface SeasonRow {
  player: Player;
  inNet: boolean;
  /** Oldest first, those that they missed included. */
  appearances: Appearance[];
  /** The games that they dressed for: those recorded whole, and those recorded in part. */
  gameCount: number;
  partCount: number;
  /** Over the whole games. */
  averageMs: number | null;
  /** Over all of them. */
  iceMs: number;
  shareMs: number;
  /** Null under one shift length, and in net. */
  behindMs: number | null;
}

export interface SeasonIceTime {
  trackedGames: number;
  /** Those of them in which a stretch or a door has no record. */
  partGames: Game[];
  /** Furthest behind first. */
  skaters: SeasonRow[];
  goalies: SeasonRow[];
}

const timesOf = (appearances: readonly Appearance[]) => ({
  iceMs: 1000 * sum(appearances.map(({ iceSec }) => iceSec)),
  shareMs: 1000 * sum(appearances.map(({ shareSec }) => shareSec)),
});

function rowOf(player: Player, inNet: boolean, appearances: Appearance[]): SeasonRow {
  const dressed = appearances.filter(
    ({ attendance, iceSec }) => iceSec > 0 || attendance !== 'absent',
  );
  const whole = dressed.filter(({ unrecordedSec }) => !unrecordedSec);
  return {
    player,
    inNet,
    appearances,
    ...timesOf(appearances),
    gameCount: whole.length,
    partCount: dressed.length - whole.length,
    averageMs: whole.length > 0 ? timesOf(whole).iceMs / whole.length : null,
    behindMs: shownBehindMs(
      timesOf(appearances),
      appearances.at(-1)?.game.format ?? STANDARD_FORMAT,
    ),
  };
}

/** Adds up the finished games' totals for the players who are still on the roster, archived or not. */
export function seasonIceTime(games: readonly Game[], roster: readonly Player[]): SeasonIceTime {
  const tracked = games
    .filter(({ status, totals }) => status === 'final' && totals?.some(({ iceSec }) => iceSec > 0))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const all = tracked.flatMap((game) => (game.totals ?? []).map((row) => ({ ...row, game })));
  const aheadMs = ({ iceMs, shareMs }: SeasonRow) =>
    shareMs > 0 ? iceMs - shareMs : Number.MAX_VALUE;
  function rowsOf(inNet: boolean): SeasonRow[] {
    const own = all.filter(({ group }) => (group === 'G') === inNet);
    const byPlayer = groupBy(own, ({ playerId }) => playerId);
    return roster
      .filter(({ id }) => byPlayer.has(id))
      .map((player) => rowOf(player, inNet, byPlayer.get(player.id) ?? []))
      .sort((a, b) => aheadMs(a) - aheadMs(b) || a.player.jersey - b.player.jersey);
  }
  return {
    trackedGames: tracked.length,
    partGames: tracked.filter(({ totals }) => totals?.some(({ unrecordedSec }) => unrecordedSec)),
    skaters: rowsOf(false),
    goalies: rowsOf(true),
  };
}
