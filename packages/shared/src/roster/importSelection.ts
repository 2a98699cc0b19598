import { splitSpots, spotsOf } from '../lines/spots';
import type { LineConfig } from '../schemas/lineConfig';
import type { ImportInput } from '../schemas/rosterImport';
import { idsOf } from '../writes/changes';
import { importedFieldsOf } from './importPlan';
import type { ImportRow } from './importPreview';
import { looseSpelling } from './names';
import { withPlacedIds } from './playerIds';

/** A season's saved lines, without games' own copies, or any that the other season has, if only by name. */
export function linesToImport(from: readonly LineConfig[], into: readonly LineConfig[]) {
  const usedNames = new Set(into.map(({ name }) => looseSpelling(name)));
  const broughtIds = new Set(into.map(({ sourceId }) => sourceId));
  return from.filter(
    ({ id, name, madeForGameId }) =>
      !madeForGameId && !broughtIds.has(id) && !usedNames.has(looseSpelling(name)),
  );
}

/**
 * The import of the ticked rows, and of `lines` with holes where players don't return. The players
 * also take their old spots in any of `sourceLines` that were brought before. It carries all that was
 * shown, so it gives the same result after waiting, even if the source or a namesake has gone.
 */
export function importOfRows(
  rows: readonly ImportRow[],
  lines: readonly LineConfig[],
  newId: () => string,
  sourceLines: readonly LineConfig[] = [],
): ImportInput {
  const players = rows
    .filter(({ ticked, isSame, namesake }) => ticked || (isSame && !namesake?.archived))
    .map(({ source, jersey, isSame, namesake }) => ({
      id: newId(),
      sourcePlayerId: source.id,
      jersey,
      source: importedFieldsOf(source),
      ...(isSame && { sameAsId: namesake?.id }),
    }));
  const newIds = new Map([
    ...rows.map(({ source, copy }) => [source.id, copy?.id] as const),
    ...players.map(({ id, sourcePlayerId }) => [sourcePlayerId, id] as const),
  ]);
  const copyOf = (config: LineConfig) => {
    const { id: sourceId, name, kind } = config;
    const copy = { id: newId(), sourceId, name, kind, ...splitSpots(spotsOf(config)) };
    return withPlacedIds(copy, (id) => newIds.get(id) ?? id);
  };
  const chosenIds = idsOf(lines);
  const others = sourceLines.filter(
    ({ id, madeForGameId }) => !madeForGameId && !chosenIds.includes(id),
  );
  return {
    players,
    lineConfigs: [
      ...lines.map(copyOf),
      ...others.map((config) => ({ ...copyOf(config), fillsOnly: true })),
    ],
  };
}

/** What an import adds, without what only refers to players and lines that are there. */
export const additionsOf = ({ players, lineConfigs = [] }: ImportInput) => ({
  players: players.filter(({ sameAsId }) => !sameAsId),
  lineConfigs: lineConfigs.filter(({ fillsOnly }) => !fillsOnly),
});
