import {
  allIdsOf,
  idsOf,
  importPlayers,
  may,
  restoreSeason,
  ROLES,
  seasonLabelled,
  type ImportInput,
  type Player,
  type RestoreInput,
} from '@hlm/shared';
import { loadRecords } from '../../db/records';
import type { TeamScope } from '../teams/teamAccess';
import { departedIds, loadMergedInto } from './departedPlayers';

const EDITING_ROLES = ROLES.filter((role) => may(role, 'edit'));

/** Looks only in teams that the caller may edit, so any other id reads as one that never existed. */
async function loadSources({ db, member }: TeamScope, ids: string[]) {
  const sources = { players: [] as Player[], deletedPlayerIds: [] as string[] };
  if (ids.length === 0) return sources;
  const editableTeams = db
    .selectFrom('memberships')
    .select('teamId')
    .where('userId', '=', member.userId)
    .where('role', 'in', EDITING_ROLES);
  const found = await db
    .selectFrom('players')
    .innerJoin('teams', 'teams.id', 'players.teamId')
    .select(['players.id', 'players.teamId', 'teams.deletedAt'])
    .where('players.id', 'in', ids)
    .where('players.teamId', 'in', editableTeams)
    .execute();
  const living = found.filter(({ deletedAt }) => !deletedAt);
  for (const teamId of new Set(living.map((source) => source.teamId)))
    sources.players.push(...(await loadRecords(db, teamId, 'players', [{ id: ids }])));
  if (sources.players.length === ids.length) return sources;
  const deleted = await db
    .selectFrom('deletedPlayers')
    .select('id')
    .where('id', 'in', ids)
    .where('teamId', 'in', editableTeams)
    .execute();
  // A player of a deleted team counts as deleted.
  return { ...sources, deletedPlayerIds: idsOf([...deleted, ...found]) };
}

export async function importRoster(scope: TeamScope, seasonId: string, input: ImportInput) {
  const { players: picks, lineConfigs = [] } = input;
  const sourceIds = picks.flatMap(({ sourcePlayerId }) => sourcePlayerId ?? []);
  const found = await scope.load('players', { seasonId }, { id: [...idsOf(picks), ...sourceIds] });
  const foundIds = new Set(idsOf(found));
  const merged = await loadMergedInto(
    scope,
    sourceIds.filter((id) => !foundIds.has(id)),
  );
  const own = [...found, ...merged.filter(({ id }) => !foundIds.has(id))];
  const ownIds = new Set(own.flatMap(allIdsOf));
  const others = await loadSources(
    scope,
    sourceIds.filter((id) => !ownIds.has(id)),
  );
  const data = {
    seasons: await scope.load('seasons', { id: seasonId }),
    players: [...own, ...others.players],
    games: await scope.load('games', { seasonId }),
    deletedPlayerIds: others.deletedPlayerIds,
    lineConfigs:
      lineConfigs.length > 0
        ? await scope.load('lineConfigs', { seasonId }, { id: idsOf(lineConfigs) })
        : [],
  };
  return importPlayers(data, seasonId, input, scope.stamp);
}

export async function bringSeasonBack(scope: TeamScope, input: RestoreInput) {
  const { season, players, lineConfigs = [] } = input;
  const seasons = await scope.load('seasons');
  // A colleague may have started the season again, and then that one takes it all.
  const seasonId = [
    season.id,
    ...idsOf(seasons.filter((other) => seasonLabelled([other], season.label))),
  ];
  const data = {
    seasons,
    players: await scope.load('players', { seasonId }, { id: players.flatMap(allIdsOf) }),
    deletedPlayerIds: await departedIds(scope, idsOf(players)),
    lineConfigs: await scope.load('lineConfigs', { seasonId }, { id: idsOf(lineConfigs) }),
    games: await scope.load('games', { seasonId }),
  };
  return restoreSeason(data, input, scope.stamp);
}
