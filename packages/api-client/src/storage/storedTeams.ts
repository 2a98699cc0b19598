import {
  gameSchema,
  idsOf,
  teamDataSchema,
  type Game,
  type GameTotals,
  type TeamData,
} from '@hlm/shared';
import { z } from 'zod';
import { STORED } from './names';
import type { VersionedStorage } from './versionedStorage';

/** No server has this revision, so no push is ever applied to a copy that bears it. */
const INCOMPLETE = -1;

/** Totals are most of a team, and were checked when they came. Doing it again slows every launch. */
const totals = z.custom<GameTotals>(Array.isArray).nullable().default(null);
const storedDataSchema = teamDataSchema.extend({ games: gameSchema.extend({ totals }).array() });

const partSchema = storedDataSchema.pick({
  revision: true,
  players: true,
  lineConfigs: true,
  games: true,
  sessions: true,
});
type Part = z.infer<typeof partSchema>;

const storedTeamSchema = storedDataSchema.extend({
  oldSeasonIds: z.string().array().optional(),
  hasPlayedGames: z.boolean().optional(),
});

/** The records that `isTaken` picks, with the sessions of its games, and the rest. */
function divide(data: Part, isTaken: (record: { id: string; seasonId: string }) => boolean) {
  const takenGameIds = new Set(idsOf(data.games.filter(isTaken)));
  const side = (taken: boolean): Part => ({
    revision: data.revision,
    players: data.players.filter((player) => isTaken(player) === taken),
    lineConfigs: data.lineConfigs.filter((config) => isTaken(config) === taken),
    games: data.games.filter(({ id }) => takenGameIds.has(id) === taken),
    sessions: data.sessions.filter(({ gameId }) => takenGameIds.has(gameId) === taken),
  });
  return [side(true), side(false)] as const;
}

/** Finished games, and the lines that were made for them alone. */
function playedIdsIn({ games, lineConfigs }: Part, gamesInUse: readonly Game[]): Set<string> {
  const inUseIds = idsOf(gamesInUse);
  const played = new Set(
    idsOf(games.filter(({ id, status }) => status === 'final' && !inUseIds.includes(id))),
  );
  const attachedIds = new Set(
    games.filter(({ id }) => !played.has(id)).map((game) => game.lineConfigId),
  );
  for (const { id, madeForGameId } of lineConfigs)
    if (madeForGameId && played.has(madeForGameId) && !attachedIds.has(id)) played.add(id);
  return played;
}

/**
 * Old seasons and played games are most of a team. Each lies under a key of its own, so that it can
 * give way when storage is short, and what the next game needs of every team stays.
 */
export async function saveTeam(
  storage: VersionedStorage,
  data: TeamData,
  gamesInUse: readonly Game[],
): Promise<void> {
  const teamId = data.team.id;
  const oldSeasonIds = idsOf(
    data.seasons.filter(
      ({ id, isCurrent }) => !isCurrent && !gamesInUse.some(({ seasonId }) => seasonId === id),
    ),
  );
  const [old, current] = divide(data, ({ seasonId }) => oldSeasonIds.includes(seasonId));
  const playedIds = playedIdsIn(current, gamesInUse);
  const [played, rest] = divide(current, ({ id }) => playedIds.has(id));
  const hasPlayedGames = playedIds.size > 0;
  const savePart = (name: string, part: Part | false) =>
    part ? storage.writeCache(name, part) : storage.remove(name);
  await Promise.all([
    storage.writeCache(STORED.team(teamId), { ...data, ...rest, oldSeasonIds, hasPlayedGames }),
    savePart(STORED.playedGames(teamId), hasPlayedGames && played),
    savePart(STORED.oldSeasons(teamId), oldSeasonIds.length > 0 && old),
  ]);
}

export async function removeTeam(storage: VersionedStorage, teamId: string): Promise<void> {
  for (const nameOf of [STORED.oldSeasons, STORED.playedGames, STORED.team])
    await storage.remove(nameOf(teamId));
}

export interface StoredTeam {
  data: TeamData;
  /** If a part has given way, the revision that the rest is of. */
  partialAt?: number;
}

async function loadTeam(storage: VersionedStorage, name: string): Promise<StoredTeam[]> {
  const stored = await storage.readCache(name, storedTeamSchema);
  if (!stored) return [];
  const { oldSeasonIds, hasPlayedGames, ...core } = stored;
  // Format 1 kept a team in one piece, and dropped the fields that it didn't know.
  if (!oldSeasonIds) return [{ data: { ...core, revision: INCOMPLETE } }];
  const readPart = async (nameOf: (teamId: string) => string) => {
    const part = await storage.readCache(nameOf(core.team.id), partSchema);
    return part?.revision === core.revision ? [part] : undefined;
  };
  const old = oldSeasonIds.length > 0 ? await readPart(STORED.oldSeasons) : [];
  const played = hasPlayedGames ? await readPart(STORED.playedGames) : [];
  const parts = [...(old ?? []), ...(played ?? []), core];
  const data = {
    ...core,
    seasons: core.seasons.filter(({ id }) => old || !oldSeasonIds.includes(id)),
    players: parts.flatMap(({ players }) => players),
    lineConfigs: parts.flatMap(({ lineConfigs }) => lineConfigs),
    games: parts.flatMap(({ games }) => games),
    sessions: parts.flatMap(({ sessions }) => sessions),
  };
  return [
    old && played
      ? { data }
      : { data: { ...data, revision: INCOMPLETE }, partialAt: core.revision },
  ];
}

export async function loadTeams(storage: VersionedStorage): Promise<StoredTeam[]> {
  const names = (await storage.names()).filter((name) => name.startsWith(STORED.team('')));
  return (await Promise.all(names.map((name) => loadTeam(storage, name)))).flat();
}
