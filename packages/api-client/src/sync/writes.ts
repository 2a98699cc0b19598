import type { TeamData } from '@hlm/shared';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { ReplaceId, WriteKind } from './writeKind';
import { WRITE_KINDS } from './writeTable';

type Schema = (typeof WRITE_KINDS)[number]['schema'];

export const writeSchema = z.discriminatedUnion(
  'type',
  WRITE_KINDS.map(({ schema }) => schema) as [Schema, ...Schema[]],
);
export type Write = z.infer<typeof writeSchema>;

const KINDS_BY_TYPE = new Map<string, unknown>(WRITE_KINDS.map((kind) => [kind.type, kind]));

export const kindOf = ({ type }: Write) => KINDS_BY_TYPE.get(type) as WriteKind<Write>;

export function requestOf(write: Write): AxiosRequestConfig {
  const { route, settlesClashes } = kindOf(write);
  const [method, url] = route(write).split(' ');
  const data = 'body' in write ? write.body : { covers: write.covers, typed: write.typed };
  return { method, url, data, ...(settlesClashes && { params: { settleClashes: true } }) };
}

export const subjectIdOf = (write: Write): string => kindOf(write).subject(write);

export const idsCreatedBy = (write: Write): string[] => kindOf(write).creates?.(write) ?? [];

export const seasonAddedTo = (write: Write): string | undefined =>
  kindOf(write).creates && !['createTeam', 'createSeason', 'restoreSeason'].includes(write.type)
    ? subjectIdOf(write)
    : undefined;

/** The write with the id of each record that it needs passed through `replace`. */
export const withNeededIds = <W extends Write>(write: W, replace: ReplaceId): W => ({
  ...write,
  ...('id' in write && { id: replace(write.id) }),
  ...kindOf(write).needs?.(write, replace),
});

/** The records, besides its team, that must exist before a write can land. */
export function idsNeededBy(write: Write): string[] {
  const needed: string[] = [];
  withNeededIds(write, (id) => {
    needed.push(id);
    return id;
  });
  return needed;
}

/** A delete that takes what `data` shows, and nothing that a colleague has added since. */
export const covering = <W extends Write>(write: W, data: TeamData): W => ({
  ...write,
  ...kindOf(write).covers?.(data, write),
});

const queuedWriteSchema = z.object({
  /** Sent as the Idempotency-Key. */
  key: z.string(),
  teamId: z.string(),
  at: z.string(),
  write: writeSchema,
  /** What the write's subject was called, for a card that outlives it. */
  subjectName: z.string().optional(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

const refusedWriteSchema = queuedWriteSchema.extend({
  reason: z.string(),
  /** The field that the server found at fault. */
  field: z.string().optional(),
  /** The deleted season that it waits for. */
  lostSeasonId: z.string().optional(),
  /** Later writes that need what this one would have created, or what it found deleted. */
  dependants: z.array(queuedWriteSchema),
});
export type RefusedWrite = z.infer<typeof refusedWriteSchema>;

export const outboxSchema = z.object({
  queue: z.array(queuedWriteSchema),
  refused: z.array(refusedWriteSchema),
});
export type Outbox = z.infer<typeof outboxSchema>;
