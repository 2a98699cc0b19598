import { dequal } from 'dequal/lite';
import { Refusal } from '../refusal';
import { COLLECTIONS, type Changes, type TeamData } from '../schemas/sync';

/** Who writes, and when. */
export interface Stamp {
  userId: string;
  now: string;
  /** The write was checked when it was made, so a clash with a colleague's doesn't refuse it. */
  settlesClashes?: boolean;
}

/** A delete takes only what was confirmed. Without `covers`, it takes whatever is there. */
export function mustBeCovered<Id>(
  ids: readonly Id[],
  covers: readonly Id[] | undefined,
  message: string,
): void {
  const covered = new Set(covers ?? ids);
  if (!ids.every((id) => covered.has(id))) throw new Refusal(409, message, 'covers');
}

function merge<T extends { id: string }>(
  records: T[],
  changed: T[] = [],
  removedIds: string[] = [],
): T[] {
  if (changed.length + removedIds.length === 0) return records;
  const byId = new Map(records.map((record) => [record.id, record]));
  const different = changed.filter((record) => !dequal(record, byId.get(record.id)));
  if (different.length + removedIds.length === 0) return records;
  for (const record of different) byId.set(record.id, record);
  for (const id of removedIds) byId.delete(id);
  return [...byId.values()];
}

/** Untouched collections and records keep their identity, so screens that show them don't redraw. */
export function applyChanges(data: TeamData, { changed, removed }: Changes): TeamData {
  const collections = COLLECTIONS.map((name) => [
    name,
    merge<{ id: string }>(data[name], changed?.[name], removed?.[name]),
  ]);
  return { ...data, team: changed?.team ?? data.team, ...Object.fromEntries(collections) };
}

/** A field that a patch leaves undefined keeps its value. */
export function patched<T extends object>(record: T, patch: NoInfer<Partial<T>> = {}): T {
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(given) };
}

/** The fields that differ from `before`. Sending only these leaves a colleague's edits standing. */
export const changedFields = <T extends object>(
  before: NoInfer<{ [Name in keyof T]?: unknown }>,
  fields: T,
): Partial<T> =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== undefined && !dequal(value, before[name as keyof T]),
    ),
  ) as Partial<T>;

export const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

export const inSeason = <T extends { seasonId: string }>(
  records: readonly T[],
  seasonId: string,
): T[] => records.filter((record) => record.seasonId === seasonId);
