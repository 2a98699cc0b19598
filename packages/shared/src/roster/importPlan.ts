import { idInUse, Refusal } from '../refusal';
import { NO_STATS, type Player } from '../schemas/player';
import type { ImportedFields, ImportPick } from '../schemas/rosterImport';
import { takenJerseys } from './jerseys';
import { allIdsOf } from './playerIds';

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
  /** The players there, with the ids that were skipped for them. */
  alreadyThere: Player[];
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

/** What importing `picks` into a season would do. */
export function planImport(
  { players, deletedPlayerIds }: ImportSources,
  seasonId: string,
  picks: readonly ImportPick[],
  now: string,
): ImportPlan {
  const byId = new Map(players.map((player) => [player.id, player]));
  const roster = players.filter((player) => player.seasonId === seasonId);
  const byLineage = new Map(roster.map((player) => [player.lineageId, player]));
  const rosterIds = new Set(roster.flatMap(allIdsOf));
  const copies: Player[] = [];
  const skipped: ImportPlan['skipped'] = {};

  function sourceOf({ sourcePlayerId: id, source: seen }: ImportPick): ImportedFields {
    const mayUseSeen = !id || (deletedPlayerIds?.includes(id) ?? true);
    const source = byId.get(id ?? '') ?? (mayUseSeen ? seen : undefined);
    if (source) return source;
    throw new Refusal(404, 'A chosen player is not on a team that you can edit', 'sourcePlayerId');
  }

  for (const pick of picks) {
    const source = sourceOf(pick);
    const existing = byLineage.get(source.lineageId);
    if (existing) {
      skipped[pick.id] = existing.id;
      continue;
    }
    if (byId.has(pick.id) || rosterIds.has(pick.id)) throw idInUse();
    const copy = copyOf(pick, source, seasonId, now);
    copies.push(copy);
    byId.set(copy.id, copy);
    byLineage.set(copy.lineageId, copy);
  }

  const unusedIds = Object.keys(skipped).filter((id) => !byId.has(id) && !rosterIds.has(id));
  const withSkippedIds = (player: Player): Player => {
    const ids = unusedIds.filter((id) => skipped[id] === player.id);
    return ids.length > 0 ? { ...player, formerIds: [...player.formerIds, ...ids] } : player;
  };
  const plan: ImportPlan = {
    copies: copies.map(withSkippedIds),
    skipped,
    alreadyThere: roster.map(withSkippedIds).filter((player) => player !== byId.get(player.id)),
    clashes: [],
  };
  const taken = takenJerseys(roster);
  for (const copy of plan.copies) {
    if (taken.has(copy.jersey)) plan.clashes.push(copy);
    taken.add(copy.jersey);
  }
  return plan;
}
