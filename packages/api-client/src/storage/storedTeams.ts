import { teamDataSchema, type TeamData } from '@hlm/shared';
import { z } from 'zod';
import { STORED } from './names';
import type { VersionedStorage } from './versionedStorage';

/** No server has this revision, so a copy that bears it is fetched again. */
const INCOMPLETE = -1;

const seasonRecordsSchema = teamDataSchema.pick({
  revision: true,
  players: true,
  lineConfigs: true,
  games: true,
  sessions: true,
});
const storedTeamSchema = teamDataSchema.extend({ oldSeasonIds: z.string().array().optional() });

function recordsOf(data: TeamData, isWanted: (record: { seasonId: string }) => boolean) {
  const games = data.games.filter(isWanted);
  const gameIds = new Set(games.map(({ id }) => id));
  return {
    revision: data.revision,
    players: data.players.filter(isWanted),
    lineConfigs: data.lineConfigs.filter(isWanted),
    games,
    sessions: data.sessions.filter(({ gameId }) => gameIds.has(gameId)),
  };
}

/** Old seasons lie under a key of their own, so that they can give way when storage is short. */
export async function saveTeam(
  storage: VersionedStorage,
  data: TeamData,
  seasonIdsInUse: readonly string[],
): Promise<void> {
  const oldSeasonIds = data.seasons
    .filter(({ id, isCurrent }) => !isCurrent && !seasonIdsInUse.includes(id))
    .map(({ id }) => id);
  const isOld = ({ seasonId }: { seasonId: string }) => oldSeasonIds.includes(seasonId);
  const current = { ...data, ...recordsOf(data, (record) => !isOld(record)), oldSeasonIds };
  const oldSeasonsName = STORED.oldSeasons(data.team.id);
  await Promise.all([
    storage.writeCache(STORED.team(data.team.id), current),
    oldSeasonIds.length > 0
      ? storage.writeCache(oldSeasonsName, recordsOf(data, isOld))
      : storage.remove(oldSeasonsName),
  ]);
}

export async function removeTeam(storage: VersionedStorage, teamId: string): Promise<void> {
  await storage.remove(STORED.oldSeasons(teamId));
  await storage.remove(STORED.team(teamId));
}

async function loadTeam(storage: VersionedStorage, name: string): Promise<TeamData | undefined> {
  const stored = await storage.readCache(name, storedTeamSchema);
  if (!stored) return undefined;
  const { oldSeasonIds, ...data } = stored;
  // Format 1 kept a team in one piece, and dropped the fields that it didn't know.
  if (!oldSeasonIds) return { ...data, revision: INCOMPLETE };
  if (oldSeasonIds.length === 0) return data;
  const old = await storage.readCache(STORED.oldSeasons(data.team.id), seasonRecordsSchema);
  if (old?.revision !== data.revision) {
    const seasons = data.seasons.filter(({ id }) => !oldSeasonIds.includes(id));
    return { ...data, seasons, revision: INCOMPLETE };
  }
  return {
    ...data,
    players: [...old.players, ...data.players],
    lineConfigs: [...old.lineConfigs, ...data.lineConfigs],
    games: [...old.games, ...data.games],
    sessions: [...old.sessions, ...data.sessions],
  };
}

export async function loadTeams(storage: VersionedStorage): Promise<Record<string, TeamData>> {
  const names = (await storage.names()).filter((name) => name.startsWith(STORED.team('')));
  const teams = await Promise.all(names.map((name) => loadTeam(storage, name)));
  return Object.fromEntries(teams.flatMap((data) => (data ? [[data.team.id, data]] : [])));
}
