import type { LineConfig } from '../schemas/lineConfig';
import type { ImportInput } from '../schemas/rosterImport';
import { importedFieldsOf } from './importPlan';
import type { ImportRow } from './importPreview';
import { looseSpelling } from './names';
import { withPlacedIds } from './playerIds';

/** A season's saved lines, without games' own copies or a name that the other season has. */
export function linesToImport(from: readonly LineConfig[], into: readonly LineConfig[]) {
  const usedNames = new Set(into.map(({ name }) => looseSpelling(name)));
  return from.filter(
    ({ name, madeForGameId }) => !madeForGameId && !usedNames.has(looseSpelling(name)),
  );
}

/**
 * The import of the ticked rows, and of `lines` with holes where players don't return. It carries
 * all that was shown, so it gives the same result after waiting, even if the source has gone.
 */
export function importOfRows(
  rows: readonly ImportRow[],
  lines: readonly LineConfig[],
  newId: () => string,
): ImportInput {
  const players = rows
    .filter(({ ticked }) => ticked)
    .map(({ source, jersey }) => ({
      id: newId(),
      sourcePlayerId: source.id,
      jersey,
      source: importedFieldsOf(source),
    }));
  const newIds = new Map([
    ...rows.map(({ source, copy, namesake }) => [source.id, (copy ?? namesake)?.id] as const),
    ...players.map(({ id, sourcePlayerId }) => [sourcePlayerId, id] as const),
  ]);
  const lineConfigs = lines.map(({ name, kind, slots, spareSpots, units }) =>
    withPlacedIds(
      { id: newId(), name, kind, slots, spareSpots, units },
      (id) => newIds.get(id) ?? null,
    ),
  );
  return { players, lineConfigs };
}
