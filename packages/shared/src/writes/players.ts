import { LIMITS } from '../limits';
import { spotsHeldBy, withoutPlayer } from '../lines/spots';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import { planImport } from '../roster/importPlan';
import { jerseyTakenMessage, takenJerseys } from '../roster/jerseys';
import type { LineConfig } from '../schemas/lineConfig';
import {
  NO_STATS,
  type ImportInput,
  type Player,
  type PlayerInput,
  type PlayerPatch,
} from '../schemas/player';
import type { Changes, TeamData } from '../schemas/sync';
import { inSeason, patched, type Stamp } from './changes';

type Rosters = Pick<TeamData, 'seasons' | 'players'>;
type RostersAndLines = Pick<TeamData, 'players' | 'lineConfigs'>;

const jerseyTaken = ({ jersey }: Player) => new Refusal(409, jerseyTakenMessage(jersey), 'jersey');

function mustHaveFreeJersey(players: readonly Player[], player: Player): void {
  const others = inSeason(players, player.seasonId).filter(({ id }) => id !== player.id);
  if (!player.archived && takenJerseys(others).has(player.jersey)) throw jerseyTaken(player);
}

function mustHaveRoom(data: Rosters, seasonId: string, added: number): void {
  mustFit(
    inSeason(data.players, seasonId).length + added,
    LIMITS.playersPerSeason,
    'players in a season',
  );
}

const linesWithout = (
  lineConfigs: readonly LineConfig[],
  playerId: string,
  stamp: Stamp,
): LineConfig[] =>
  lineConfigs.flatMap((config) => {
    if (spotsHeldBy(config, playerId).length === 0) return [];
    return {
      ...config,
      ...withoutPlayer(config, playerId),
      updatedAt: stamp.now,
      updatedBy: stamp.userId,
    };
  });

export function createPlayer(data: Rosters, input: PlayerInput, { now }: Stamp): Changes {
  mustFind(data.seasons, input.seasonId, 'season');
  mustBeNew(data.players, input.id);
  mustHaveRoom(data, input.seasonId, 1);
  const player: Player = {
    ...input,
    shoots: input.shoots ?? null,
    notes: input.notes ?? null,
    stats: patched(NO_STATS, input.stats),
    archived: input.archived ?? false,
    callUp: input.callUp ?? false,
    sourcePlayerId: null,
    lineageId: input.id,
    formerIds: [],
    updatedAt: now,
  };
  mustHaveFreeJersey(data.players, player);
  return { changed: { players: [player] } };
}

export function updatePlayer(
  data: RostersAndLines,
  id: string,
  patch: PlayerPatch,
  stamp: Stamp,
): Changes {
  const before = mustFind(data.players, id, 'player');
  const player = patched(before, {
    ...patch,
    stats: patched(before.stats, patch.stats),
    updatedAt: stamp.now,
  });
  mustHaveFreeJersey(data.players, player);
  const lineConfigs = player.archived ? linesWithout(data.lineConfigs, id, stamp) : [];
  return { changed: { players: [player], lineConfigs } };
}

export function deletePlayer(data: RostersAndLines, id: string, stamp: Stamp): Changes {
  mustFind(data.players, id, 'player');
  return {
    changed: { lineConfigs: linesWithout(data.lineConfigs, id, stamp) },
    removed: { players: [id] },
  };
}

export function importPlayers(
  data: Rosters,
  seasonId: string,
  input: ImportInput,
  { now }: Stamp,
): Changes {
  mustFind(data.seasons, seasonId, 'season');
  const { copies, alreadyThere, skipped, clashes } = planImport(
    data.players,
    seasonId,
    input.players,
    now,
  );
  if (clashes[0]) throw jerseyTaken(clashes[0]);
  mustHaveRoom(data, seasonId, copies.length);
  return { changed: { players: [...copies, ...alreadyThere] }, skipped };
}
