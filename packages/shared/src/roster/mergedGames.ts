import { dequal } from 'dequal/lite';
import { linesOf, spotsOf } from '../lines/spots';
import type { Game } from '../schemas/game';
import type { GameTotals } from '../schemas/gameTotals';
import type { Player } from '../schemas/player';
import { playerIdResolver, withMarkedIds, withPlacedIds } from './playerIds';

type Row = GameTotals[number];

/** A player who was there under either id was there. */
function joined(one: Row, other: Row): Row {
  const [main, rest] =
    other.attendance === 'absent' || (one.attendance !== 'absent' && one.iceSec >= other.iceSec)
      ? [one, other]
      : [other, one];
  return {
    ...main,
    iceSec: main.iceSec + rest.iceSec,
    // One child who was dressed twice for the whole game is owed one share of it.
    shareSec:
      main.attendance || rest.attendance
        ? main.shareSec + rest.shareSec
        : Math.max(main.shareSec, rest.shareSec),
    shifts: main.shifts + rest.shifts,
  };
}

/** One row for each player's time as a skater, and one for their time in net. */
function folded(totals: GameTotals, currentId: (id: string) => string): GameTotals {
  const rows = new Map<string, Row>();
  for (const stored of totals) {
    const row = { ...stored, playerId: currentId(stored.playerId) };
    const key = `${row.playerId} ${row.group === 'G'}`;
    const earlier = rows.get(key);
    rows.set(key, earlier ? joined(earlier, row) : row);
  }
  return [...rows.values()];
}

/** The games that name a former id of `players`, with the present one in its place. No log is read. */
export function gamesAfterMerge(games: readonly Game[], players: readonly Player[]): Game[] {
  const currentId = playerIdResolver(players);
  return games.flatMap((game) => {
    const renamed = {
      ...withMarkedIds(game, currentId),
      ...(game.playedLines && {
        playedLines: linesOf(spotsOf(withPlacedIds(game.playedLines, currentId))),
      }),
      absentIds: [...new Set(game.absentIds.map(currentId))],
      totals: game.totals && folded(game.totals, currentId),
    };
    return dequal(renamed, game) ? [] : [renamed];
  });
}
