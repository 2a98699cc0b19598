import { idInUse, Refusal } from '../refusal';
import { NO_STATS, type Player } from '../schemas/player';
import type { ImportedFields, ImportPick } from '../schemas/rosterImport';
import { takenJerseys } from './jerseys';
import { onePlayerOf } from './onePlayer';
import { allIdsOf } from './playerIds';
import { joinedValues } from './typedValues';

export interface ImportSources {
  /** Those of the season that is imported into, and the sources. */
  players: readonly Player[];
  /** Only the server can tell a deleted player from a stranger. A device assumes the first. */
  deletedPlayerIds?: readonly string[];
}

export interface ImportPlan {
  copies: Player[];
  /** The id of each pick that is already in the season, with the id of the player there. */
  skipped: Record<string, string>;
  /** The season's players, with whatever was skipped for them joined in. */
  stayed: Player[];
  /** Copies whose number is held by the roster or by an earlier pick. */
  clashes: Player[];
}

export function importedFieldsOf(source: ImportedFields): Required<ImportedFields> {
  const { firstName, lastName, jersey, position, shoots = null, lineageId } = source;
  return { firstName, lastName, jersey, position, shoots, lineageId };
}

const copyOf = (
  pick: ImportPick,
  source: ImportedFields,
  seasonId: string,
  now: string,
): Player => ({
  ...importedFieldsOf(source),
  id: pick.id,
  seasonId,
  jersey: pick.jersey ?? source.jersey,
  notes: null,
  stats: NO_STATS,
  archived: false,
  callUp: false,
  sourcePlayerId: pick.sourcePlayerId ?? null,
  formerIds: [],
  wantedJersey: null,
  namesakeId: null,
  updatedAt: now,
});

/** A player on their way into a season, who may be there already as `sameAsId`. */
export interface Arrival {
  player: Player;
  sameAsId?: string;
}

export function arrivalsOf(
  { players, deletedPlayerIds }: ImportSources,
  seasonId: string,
  picks: readonly ImportPick[],
  now: string,
): Arrival[] {
  const byId = new Map(players.flatMap((player) => allIdsOf(player).map((id) => [id, player])));
  return picks.map((pick) => {
    const id = pick.sourcePlayerId;
    const found = byId.get(id ?? '');
    const mayUseSeen = !id || (deletedPlayerIds?.includes(id) ?? true);
    const source = found ?? (mayUseSeen ? pick.source : undefined);
    if (!source)
      throw new Refusal(
        404,
        'A chosen player is not on a team that you can edit',
        'sourcePlayerId',
      );
    const player = copyOf({ ...pick, sourcePlayerId: found?.id ?? id }, source, seasonId, now);
    return { player, sameAsId: pick.sameAsId };
  });
}

/** A copy that is there stays as it is. Anyone else takes the fuller details, and a number that is free. */
function joined(there: Player, arrival: Player, season: Iterable<Player>): Player {
  if (there.lineageId === arrival.lineageId) {
    const formerIds = [...there.formerIds, ...allIdsOf(arrival)];
    return { ...there, ...joinedValues(there, arrival), formerIds };
  }
  const jersey = takenJerseys([...season]).has(arrival.jersey) ? there.jersey : arrival.jersey;
  return onePlayerOf(there, { ...arrival, jersey, archived: there.archived });
}

/** What letting `arrivals` into a season would do. */
export function planImport(
  players: readonly Player[],
  seasonId: string,
  arrivals: readonly Arrival[],
): ImportPlan {
  const roster = players.filter((player) => player.seasonId === seasonId);
  const season = new Map<string, Player>();
  const [idNow, idOfLineage] = [new Map<string, string>(), new Map<string, string>()];
  const usedIds = new Set(players.flatMap(allIdsOf));
  function put(player: Player) {
    season.set(player.id, player);
    idOfLineage.set(player.lineageId, player.id);
    for (const id of allIdsOf(player)) {
      idNow.set(id, player.id);
      usedIds.add(id);
    }
  }
  roster.forEach(put);

  const skipped: ImportPlan['skipped'] = {};
  for (const { player, sameAsId = '' } of arrivals) {
    const knownId = [sameAsId, ...player.formerIds].find((id) => idNow.has(id)) ?? '';
    const there = season.get(idOfLineage.get(player.lineageId) ?? idNow.get(knownId) ?? '');
    const arrival = { ...player, formerIds: player.formerIds.filter((id) => !usedIds.has(id)) };
    if (there) skipped[player.id] = there.id;
    if (!usedIds.has(player.id)) put(there ? joined(there, arrival, season.values()) : arrival);
    else if (!there) throw idInUse();
  }

  const after = [...season.values()];
  const [stayed, copies] = [after.slice(0, roster.length), after.slice(roster.length)];
  const taken = takenJerseys(stayed);
  return {
    copies,
    skipped,
    stayed,
    clashes: copies.filter(
      ({ jersey, archived }) => !archived && (taken.has(jersey) || !taken.add(jersey)),
    ),
  };
}
