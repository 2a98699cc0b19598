import { dequal } from 'dequal/lite';
import { dressedOf } from '../game/actions/record';
import { playedGameOf } from '../game/corrections/playedGame';
import type { GameLog } from '../game/standing/gameLog';
import type { Snapshot } from '../game/standing/plainShifts';
import { gameStatusOf } from '../game/totals/records';
import { totalsOf } from '../game/totals/summary';
import type { Game } from '../schemas/game';
import type { Player } from '../schemas/player';
import type { SessionDetail } from '../schemas/session';
import type { Dressed } from '../schemas/tap';

/** The `sessionId`, `status` and `totals` that the log gives. If none differs, it is `game` itself. */
export function gameFromLog(game: Game, log: GameLog): Game {
  const { sessionId, status } = gameStatusOf(log, game.sessionId);
  // The clock of a finished game stands, so any moment gives the same.
  const played = status === 'final' ? playedGameOf(log, sessionId, 0) : undefined;
  const current = { ...game, sessionId, status, totals: played ? totalsOf(played) : null };
  return dequal(current, game) ? game : current;
}

type Roster = readonly Pick<Player, 'id' | 'jersey' | 'position'>[];

/** Those of the roster whom plain shifts or their bench name. */
export function dressedFor(
  { bench, shifts }: Pick<Snapshot, 'bench' | 'shifts'>,
  roster: Roster,
): Dressed {
  const namedIds = new Set([
    ...shifts.map(({ playerId }) => playerId),
    ...Object.values(bench.slots),
    ...Object.values(bench.onIce).flat(),
    ...bench.sitting,
  ]);
  return dressedOf(roster.filter(({ id }) => namedIds.has(id)));
}

/** Both ends of the id depend on the version, since a digest is made of the ends. */
export function format1SnapshotId(sessionId: string, version: number): string {
  const mixed = (hex: string) =>
    ((parseInt(hex, 16) ^ Math.imul(version + 1, 0x9e3779b1)) >>> 0).toString(16).padStart(8, '0');
  return mixed(sessionId.slice(0, 8)) + sessionId.slice(8, -8) + mixed(sessionId.slice(-8));
}

/** A format 1 session as its log's one entry. The server and a device each make it from their copy. */
export function format1Snapshot(
  session: Omit<SessionDetail, 'gameId' | 'digest'>,
  roster: Roster,
): Snapshot {
  const { id, deviceId, version, period, clockMs, running, continues, bench } = session;
  return {
    type: 'snapshot',
    id: format1SnapshotId(id, version),
    sessionId: id,
    userId: session.recordedBy,
    deviceId,
    at: Date.parse(session.updatedAt),
    serial: 0,
    version,
    period,
    clockMs,
    running,
    onIceForward: session.onIceForward,
    onIceDefense: session.onIceDefense,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    continues,
    bench,
    players: dressedFor(session, roster),
    shifts: session.shifts.map(({ sessionId: _, ...shift }) => shift),
    removedShiftIds: [],
    whole: true,
  };
}
