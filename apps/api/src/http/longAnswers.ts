import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** A list that is read a page at a time, since all of it might not fit in the heap. */
export class Paged<Item> {
  constructor(readonly pages: AsyncIterable<Item[]>) {}
}

/** An answer that is such a list, or has such lists as its fields. */
export type InPages<Answer> = Answer extends (infer Item)[]
  ? Paged<Item>
  : { [Field in keyof Answer]: Answer[Field] extends (infer Item)[] ? Paged<Item> : Answer[Field] };

async function* listAsJson({ pages }: Paged<unknown>) {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    yield separator + JSON.stringify(page).slice(1, -1);
    separator = ',';
  }
  yield ']';
}

async function* asJson(answer: object) {
  if (answer instanceof Paged) return yield* listAsJson(answer);
  for (const [index, [field, value]] of Object.entries(answer).entries()) {
    yield `${index === 0 ? '{' : ','}"${field}":`;
    yield* value instanceof Paged ? listAsJson(value) : [JSON.stringify(value)];
  }
  yield '}';
}

const PART_LENGTH = 256 * 1024;

/** Reads all of the answer first, outside the heap, so that no transaction waits for a slow device. */
export async function longAnswer(answer: object, reply: FastifyReply): Promise<Readable | string> {
  const parts: Buffer[] = [];
  let text = '';
  for await (const piece of asJson(answer)) {
    text += piece;
    if (text.length < PART_LENGTH) continue;
    parts.push(Buffer.from(text));
    text = '';
  }
  reply.type('application/json; charset=utf-8');
  return parts.length === 0 ? text : Readable.from([...parts, Buffer.from(text)]);
}
