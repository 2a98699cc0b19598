import type { SyncState } from '@hlm/api-client';
import {
  draftReplay,
  dutiesOf,
  formatForTeam,
  inSeason,
  isOffTheClock,
  isRecordedBy,
  lineupForGame,
  may,
  openingEntry,
  replayOf,
  rosterForGame,
  sortByJersey,
  uncountedChanges,
  type BenchState,
  type Duty,
  type Entry,
  type Game,
  type LineConfig,
  type Player,
  type Replay,
  type Slots,
} from '@hlm/shared';
import memoizeOne from 'memoize-one';
import { useAccount } from '../account/account';
import { deviceId } from '../account/device';
import { useOpenTeam } from '../team/openTeam';
import { selectLog, signature } from './gameLog';

/** The game that a bench shows, and what this device may do in it. */
export interface BenchSession {
  teamId: string;
  game: Game;
  replay: Replay;
  /** The opening of a game that has not begun. It is stored only along with the first entry. */
  draft: Entry | undefined;
  /** The game's players, by the numbers that they wear in it. */
  roster: Player[];
  duties: Duty[];
  /** It runs one door, and has no word from whoever runs the clock. */
  isCutOff: boolean;
  uncountedCount: number;
}

const teamRecordsOf = memoizeOne((players: Player[], lineConfigs: LineConfig[]) => ({
  players,
  lineConfigs,
}));
type TeamRecords = ReturnType<typeof teamRecordsOf>;

/** Everything that a bench's session depends on. A deleted game lives on in its log. */
export function selectBenchSources(state: SyncState, gameId: string) {
  const data = state.teams[useOpenTeam.getState().teamId ?? ''];
  const game = data?.games.find(({ id }) => id === gameId) ?? state.logs[gameId]?.game;
  if (!data || !game) return undefined;
  const userId = useAccount.getState().user?.id;
  return {
    team: data.team,
    game,
    log: selectLog(state, gameId),
    records: teamRecordsOf(data.players, data.lineConfigs),
    role: data.memberships.find((member) => member.userId === userId)?.role ?? 'viewer',
    isOffline: state.connection === 'offline',
  };
}
export type BenchSources = NonNullable<ReturnType<typeof selectBenchSources>>;

function draftOf(sources: BenchSources, openedAt: number): Entry {
  const { absentIds, ...lineup } = lineupForGame(sources.records, sources.game);
  const format = formatForTeam(sources.game.format, sources.team);
  return openingEntry({ format, lineup, absentIds }, signature(openedAt));
}

/** Whoever is in tonight's lines stays on the bench, even if they have since left the game's list. */
const rosterOf = memoizeOne(
  (records: TeamRecords, game: Game, { G1, G2 }: Slots, groups: BenchState['groups']): Player[] => {
    const listed = rosterForGame(records, game);
    const others = inSeason(records.players, game.seasonId).filter(
      ({ id }) => (groups[id] || id === G1 || id === G2) && !listed.some((p) => p.id === id),
    );
    return sortByJersey([...listed, ...others]);
  },
);

export function benchSessionOf(sources: BenchSources, openedAt: number): BenchSession {
  const { team, game, records, log, role, isOffline } = sources;
  const begun = replayOf(log, game.sessionId);
  const draft = begun ? undefined : draftOf(sources, openedAt);
  const replay = begun ?? draftReplay(log, draft as Entry);
  // A live game whose log hasn't arrived is a colleague's, until this device takes over.
  const mayRecord = begun
    ? may(role, 'edit') || isRecordedBy(log, game.sessionId, deviceId())
    : may(role, 'edit') && game.status === 'scheduled';
  const { bench, holders } = replay;
  const hasNoWord = holders.clock ? isOffline : bench.period === 1;
  return {
    teamId: team.id,
    game,
    replay,
    draft,
    roster: rosterOf(records, game, bench.lineup.slots, bench.groups),
    duties: mayRecord ? dutiesOf(replay, deviceId()) : [],
    isCutOff: !!begun && hasNoWord && isOffTheClock(replay, deviceId()),
    uncountedCount: uncountedChanges(replay, deviceId()).length,
  };
}
