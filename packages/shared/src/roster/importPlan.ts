import { idInUse, Refusal } from '../refusal';
import { NO_STATS, type ImportPick, type Player } from '../schemas/player';
import { takenJerseys } from './jerseys';

export interface ImportPlan {
  copies: Player[];
  /** The id of each pick that is already in the season, with the id of the player there. */
  skipped: Record<string, string>;
  /** The players there, with the ids that were skipped for them. */
  alreadyThere: Player[];
  /** Copies whose number is held by the roster or by an earlier pick. */
  clashes: Player[];
}

/** What importing `picks` into a season would do. `players` holds that season's and the sources. */
export function planImport(
  players: readonly Player[],
  seasonId: string,
  picks: readonly ImportPick[],
  now: string,
): ImportPlan {
  const byId = new Map(players.map((player) => [player.id, player]));
  const roster = players.filter((player) => player.seasonId === seasonId);
  const idByLineage = new Map(roster.map((player) => [player.lineageId, player.id]));
  const taken = takenJerseys(roster);
  const plan: ImportPlan = { copies: [], alreadyThere: [], skipped: {}, clashes: [] };

  for (const pick of picks) {
    const source = byId.get(pick.sourcePlayerId);
    if (!source) throw new Refusal(404, 'A chosen player is not on this team', 'sourcePlayerId');
    const existingId = idByLineage.get(source.lineageId);
    if (existingId) {
      plan.skipped[pick.id] = existingId;
      continue;
    }
    if (byId.has(pick.id)) throw idInUse();
    const copy: Player = {
      ...source,
      id: pick.id,
      seasonId,
      jersey: pick.jersey ?? source.jersey,
      notes: null,
      stats: NO_STATS,
      archived: false,
      callUp: false,
      sourcePlayerId: source.id,
      formerIds: [],
      updatedAt: now,
    };
    plan.copies.push(copy);
    if (taken.has(copy.jersey)) plan.clashes.push(copy);
    taken.add(copy.jersey);
    byId.set(copy.id, copy);
    idByLineage.set(copy.lineageId, copy.id);
  }
  const withSkippedIds = (player: Player): Player => {
    const ids = Object.keys(plan.skipped).filter(
      (id) => plan.skipped[id] === player.id && !byId.has(id) && !player.formerIds.includes(id),
    );
    return ids.length > 0 ? { ...player, formerIds: [...player.formerIds, ...ids] } : player;
  };
  return {
    ...plan,
    copies: plan.copies.map(withSkippedIds),
    alreadyThere: roster.map(withSkippedIds).filter((player) => player !== byId.get(player.id)),
  };
}
