import { dequal } from 'dequal/lite';
import { setOfSpot, splitSpots, SPOT_KEYS, spotsOf, type Spots } from '../lines/spots';
import { allIdsOf, withPlacedIds } from '../roster/playerIds';
import type { LineConfig } from '../schemas/lineConfig';
import type { ImportedLines } from '../schemas/rosterImport';
import type { TeamData } from '../schemas/sync';
import { inSeason, type Stamp } from './changes';
import { createLineConfig, updateLineConfig } from './lineConfigs';

/** The spots that `arrivedIds` held in `old`, and that are empty in lines which don't place them yet. */
function openSpots(lines: LineConfig, old: Spots, arrivedIds: ReadonlySet<string>): Spots {
  const held = spotsOf(lines);
  const open = SPOT_KEYS.filter((spot) => {
    const id = old[spot];
    return (
      id && arrivedIds.has(id) && !held[spot] && !setOfSpot(spot).some((at) => held[at] === id)
    );
  });
  return Object.fromEntries(open.map((spot) => [spot, old[spot]]));
}

/**
 * Adds lines to a season, once. Where it has lines from the same source, `arrivedIds` take their old
 * spots in those. `data.players` is the season's roster, with the arrivals.
 */
export function importLines(
  data: Pick<TeamData, 'seasons' | 'players' | 'lineConfigs'>,
  seasonId: string,
  inputs: readonly ImportedLines[],
  arrivedIds: ReadonlySet<string>,
  stamp: Stamp,
) {
  // A spot may name the source of a player whom a colleague has imported meanwhile.
  const idNow = new Map([
    ...data.players.map(({ id, sourcePlayerId }) => [sourcePlayerId, id] as const),
    ...data.players.flatMap((player) => allIdsOf(player).map((id) => [id, player.id] as const)),
  ]);
  const there = inSeason(data.lineConfigs, seasonId);
  const changed: LineConfig[] = [];
  const skipped: Record<string, string> = {};
  for (const { fillsOnly, ...input } of inputs) {
    const lines = { ...withPlacedIds(input, (id) => idNow.get(id) ?? null), seasonId };
    const brought = there.find(
      ({ id, sourceId }) => id === lines.id || (sourceId && sourceId === lines.sourceId),
    );
    if (brought) {
      skipped[lines.id] = brought.id;
      const open = openSpots(brought, spotsOf(lines), arrivedIds);
      if (Object.keys(open).length === 0 || changed.some(({ id }) => id === brought.id)) continue;
      const filled = updateLineConfig(data, brought.id, splitSpots(open), stamp);
      changed.push(...(filled.changed?.lineConfigs ?? []));
    } else if (!fillsOnly) {
      const lineConfigs = [...data.lineConfigs, ...changed];
      const [made] =
        createLineConfig({ ...data, lineConfigs }, lines, stamp).changed?.lineConfigs ?? [];
      if (!made) continue;
      const twin = there.find(
        (other) => other.name === made.name && dequal(spotsOf(other), spotsOf(made)),
      );
      if (twin) skipped[made.id] = twin.id;
      else changed.push(made);
    }
  }
  return { changed, skipped };
}
