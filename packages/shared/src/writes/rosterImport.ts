import { mustFind } from '../refusal';
import { jerseyTaken, withNamesake, withStandInJersey } from '../roster/clashes';
import {
  arrivalsOf,
  planImport,
  type Arrival,
  type ImportPlan,
  type ImportSources,
} from '../roster/importPlan';
import { takenJerseys } from '../roster/jerseys';
import { gamesAfterMerge } from '../roster/mergedGames';
import { NO_STATS, type Player } from '../schemas/player';
import type { ImportedLines, ImportInput, RestoreInput } from '../schemas/rosterImport';
import type { Changes, TeamData } from '../schemas/sync';
import { idsOf, patched, type Stamp } from './changes';
import { importLines } from './importedLines';
import { mustHaveRoomForNotes, mustHaveRoomForPlayers } from './players';
import { createSeason } from './seasons';

type Seasons = ImportSources & Pick<TeamData, 'seasons' | 'lineConfigs' | 'games'>;

interface Admission {
  arrivals: Arrival[];
  lines?: ImportedLines[];
  /** Staff have already said which of them are the same person. */
  areToldApart?: boolean;
}

function settled({ copies, clashes, stayed }: ImportPlan, areToldApart?: boolean): Player[] {
  const taken = takenJerseys([...stayed, ...copies]);
  const earlier = [...stayed];
  return copies.map((copy) => {
    const player = clashes.includes(copy) ? withStandInJersey(copy, taken) : copy;
    if (!player.archived) taken.add(player.jersey);
    const marked = withNamesake(player, earlier);
    // A season that has someone twice passes the question on with them.
    if (!areToldApart) earlier.push(player);
    return marked;
  });
}

/** All or nothing, unless the stamp settles clashes: then each is left with its own player. */
function admit(
  data: Seasons,
  seasonId: string,
  { arrivals, lines = [], areToldApart }: Admission,
  stamp: Stamp,
): Changes {
  const plan = planImport(data.players, seasonId, arrivals);
  if (plan.clashes[0] && !stamp.settlesClashes) throw jerseyTaken(plan.clashes[0].jersey);
  mustHaveRoomForPlayers(plan.stayed.length + plan.copies.length);
  const copies = stamp.settlesClashes ? settled(plan, areToldApart) : plan.copies;
  const unchanged = new Set(data.players);
  const joined = plan.stayed.filter((player) => !unchanged.has(player));
  const { changed: lineConfigs, skipped } = importLines(
    { seasons: data.seasons, lineConfigs: data.lineConfigs, players: [...plan.stayed, ...copies] },
    seasonId,
    lines,
    new Set([...idsOf(copies), ...Object.values(plan.skipped)]),
    stamp,
  );
  const players = [...copies, ...joined];
  players.forEach(mustHaveRoomForNotes);
  return {
    // A game may reach the server before the import that merges one of its players.
    changed: { players, lineConfigs, games: gamesAfterMerge(data.games, players) },
    skipped: { ...plan.skipped, ...skipped },
  };
}

export function importPlayers(
  data: Seasons,
  seasonId: string,
  { players, lineConfigs }: ImportInput,
  stamp: Stamp,
): Changes {
  mustFind(data.seasons, seasonId, 'season');
  const arrivals = arrivalsOf(data, seasonId, players, stamp.now);
  return admit(data, seasonId, { arrivals, lines: lineConfigs }, stamp);
}

/** Puts back whatever the team lacks of a season, under the ids that unsent work and games name. */
export function restoreSeason(data: Seasons, input: RestoreInput, writer: Stamp): Changes {
  const stamp = { ...writer, settlesClashes: true };
  const isDeleted = (id: string) => data.deletedPlayerIds?.includes(id) ?? true;
  const held = input.players.filter(({ id }) => !(input.unlessDeleted && isDeleted(id)));
  if (input.unlessDeleted && held.length === 0) return {};

  const isThere = idsOf(data.seasons).includes(input.season.id);
  const made = isThere ? {} : createSeason(data, input.season, stamp);
  const seasonId = made.skipped?.[input.season.id] ?? input.season.id;
  const arrivals = held.map(({ shoots = null, notes = null, stats, ...fields }) => {
    const { id, archived = false, callUp = false } = fields;
    const filled = { shoots, notes, archived, callUp, stats: patched(NO_STATS, stats) };
    return { sameAsId: id, player: { ...fields, ...filled, seasonId, updatedAt: stamp.now } };
  });
  const seasons = [...data.seasons, ...(made.changed?.seasons ?? [])];
  const admission = { arrivals, lines: input.lineConfigs, areToldApart: true };
  const { changed, skipped } = admit({ ...data, seasons }, seasonId, admission, stamp);
  return { changed: { ...made.changed, ...changed }, skipped: { ...made.skipped, ...skipped } };
}
