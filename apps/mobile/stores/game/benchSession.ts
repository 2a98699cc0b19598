import type { SyncState } from '@hlm/api-client';
import {
  draftOpening,
  dressedOf,
  dutiesOf,
  EMPTY_SLOTS,
  inSeason,
  may,
  preparedByDevice,
  replayForDevice,
  withEntries,
  type Duty,
  type Entry,
  type Game,
  type GameLog,
  type Replay,
} from '@hlm/shared';
import { useAccount } from '../account/account';
import { deviceId } from '../account/device';
import { selectLog, signature } from './gameLog';
import { useOpenTeam } from '../team/openTeam';

/** The session that a bench shows, and what this device may do in it. */
export interface BenchSession {
  teamId: string;
  game: Game;
  /** With the draft in it. */
  log: GameLog;
  replay: Replay;
  /** The opening of a game that has not begun. It is stored only along with the first entry. */
  draft: Entry | undefined;
  duties: Duty[];
}

/** Everything that a bench's session depends on. A deleted game lives on in its log. */
export function selectBenchSources(state: SyncState, gameId: string) {
  const data = state.teams[useOpenTeam.getState().teamId ?? ''];
  const game = data?.games.find(({ id }) => id === gameId) ?? state.logs[gameId]?.game;
  if (!data || !game) return undefined;
  const userId = useAccount.getState().user?.id;
  return {
    teamId: data.team.id,
    game,
    log: selectLog(state, gameId),
    lines: data.lineConfigs.find(({ id }) => id === game.lineConfigId),
    players: data.players,
    role: data.memberships.find((member) => member.userId === userId)?.role ?? 'viewer',
  };
}
export type BenchSources = NonNullable<ReturnType<typeof selectBenchSources>>;

export function benchSessionOf(sources: BenchSources, openedAt: number): BenchSession {
  const { teamId, game, log, lines = { slots: EMPTY_SLOTS, units: {} }, role } = sources;
  const begun = replayForDevice(log, game.sessionId, deviceId());
  if (begun) {
    const duties = dutiesOf(begun.timeline, deviceId());
    return { teamId, game, log, replay: begun, draft: undefined, duties };
  }
  const prepared = preparedByDevice(log, deviceId());
  const players = dressedOf(inSeason(sources.players, game.seasonId));
  const draft = draftOpening({ game, lines, players, prepared }, signature(openedAt));
  const drafted = draft ? withEntries(log, [draft]) : log;
  const replay = (draft ? drafted.sessions[draft.id]?.replay : prepared) as Replay;
  // A live game whose log hasn't arrived is a colleague's, until this device takes over.
  const mayBegin = game.status === 'scheduled' && may(role, 'edit');
  const duties = mayBegin ? dutiesOf(replay.timeline, deviceId()) : [];
  return { teamId, game, log: drafted, replay, draft, duties };
}
