import type { Changes, Cover, Stamp, TeamData } from '@hlm/shared';
import { z } from 'zod';

export type ReplaceId = (id: string) => string;

/** What a coach calls a record, or `unknown` if the device no longer has its name. */
type Named = (id: string, unknown: string) => string;

/** All that the queue, the sender and the screens know of one kind of write. */
export interface WriteKind<W> {
  /** It is sent with its `body`, or with what it covers. */
  route(write: W): `${'POST' | 'PATCH' | 'DELETE'} /${string}`;
  /** It was checked when it was made, so it never waits on a clash with a colleague's. */
  settlesClashes?: true;
  /** The rule that the server runs too. */
  rule(data: TeamData, write: W, stamp: Stamp): Changes;
  /** The record that it changes, or the one that it adds to. */
  subject(write: W): string;
  creates?(write: W): string[];
  /** The fields that name other records, with each id passed through `replace`. */
  needs?(write: W, replace: ReplaceId): Partial<W>;
  /** All that a delete would take with it now. */
  covers?(data: TeamData, write: W): Cover;
  /** In a coach's words, such as "Add 12 Ana Novak". */
  title(write: W, named: Named): string;
}

/** A delete that doesn't say what it covers doesn't compile. */
type Covering<Type, W> = Type extends `delete${string}`
  ? Required<Pick<WriteKind<W>, 'covers'>>
  : unknown;

type Definition<Type, Shape extends z.ZodRawShape, W = z.infer<z.ZodObject<Shape>>> = {
  type: Type;
  fields: Shape;
} & NoInfer<WriteKind<W> & Covering<Type, W>>;

export const writeKind = <const Type extends string, Shape extends z.ZodRawShape>(
  kind: Definition<Type, Shape>,
) => ({ ...kind, schema: z.object({ type: z.literal(kind.type), ...kind.fields }) });

/** Replaces the ids that `fields` holds under `names`. */
export function replaceIn<Fields extends object>(
  fields: Fields,
  replace: ReplaceId,
  names: (keyof Fields)[],
): Fields {
  const replaced = names.flatMap((name) => {
    const id = fields[name];
    return typeof id === 'string' ? [[name, replace(id)]] : [];
  });
  return { ...fields, ...Object.fromEntries(replaced) };
}
