import { z } from 'zod';

/** The body of every error answer. */
export const refusalSchema = z.object({ message: z.string(), field: z.string().optional() });

/** A broken rule, with its HTTP status and a message fit to show a coach. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function mustFind<T extends { id: string }>(
  records: readonly T[],
  id: string,
  noun: string,
): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Refusal(404, `This ${noun} no longer exists`);
  return record;
}

export const idInUse = (): Refusal => new Refusal(409, 'This id is already in use', 'id');

export function mustBeNew(records: readonly { id: string }[], id: string): void {
  if (records.some((record) => record.id === id)) throw idInUse();
}

export function mustFit(count: number, limit: number, what: string): void {
  if (count > limit) throw new Refusal(422, `The limit is ${limit} ${what}`);
}
