import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { LIMITS, mustFit, Refusal } from '@hlm/shared';
import { beginTurn, shareTurn } from '../turns';

export const BODY_BYTES = 128 * 1024;
export const UPLOAD_BYTES = 2 * 1024 * 1024;

/** More than a full season has. Parsing costs by the value, and 2 MB can hold a million. */
export const MOST_VALUES = 75_000;

function countValues(json: string): number {
  let [count, isInText] = [0, false];
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '\\') at++;
    else if (character === '"') isInText = !isInText;
    else if (!isInText && (character === ',' || character === '[' || character === '{')) count++;
  }
  return count;
}

/** A schema checks every item of a list before its length, which is slow for a huge one. */
function mustHaveShortLists(body: unknown): void {
  const pending = [body];
  let listed = 0;
  for (const value of pending) {
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) {
      listed += value.length;
      mustFit(value.length, LIMITS.shiftsPerSession, 'items in a list');
      mustFit(listed, 3 * LIMITS.shiftsPerSession, 'list items in a request');
    }
    for (const inner of Object.values(value)) if (typeof inner === 'object') pending.push(inner);
  }
}

/** Words for the issues that a schema has none of its own for. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.join('.');
  if (!field) return 'The request’s body must be a JSON object';
  return `${field} ${issue.input === undefined ? 'is required' : 'is not valid'}`;
};

/** A body that has several forms is read as the last whose fields it has, so that errors name a field. */
function formOf(schema: z.ZodType, input: unknown): z.ZodType {
  if (!(schema instanceof z.ZodUnion)) return schema;
  const forms = schema.options as readonly [z.ZodObject, ...z.ZodObject[]];
  const isGiven = (field: string) => field in Object(input);
  return forms.filter(({ shape }) => Object.keys(shape).every(isGiven)).at(-1) ?? forms[0];
}

const validate: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    mustHaveShortLists(input);
    const { data, error } = formOf(schema, input).safeParse(input, { error: describeIssue });
    const issue = error?.issues[0];
    if (!issue) return { value: data };
    return { error: new Refusal(400, issue.message, issue.path.join('.') || undefined) };
  };

export function readInput(app: FastifyInstance): void {
  // Clients label an empty body in many ways, and nothing here takes anything but JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    beginTurn();
    if (countValues(body) <= MOST_VALUES) return parseJson(request, body, done);
    return done(
      new Refusal(422, `The limit is ${MOST_VALUES.toLocaleString('en')} values in a request`),
    );
  });
  app.setValidatorCompiler(validate);
  // Parsing a large body, checking it and acting on it each take a turn of their own.
  for (const stage of ['preValidation', 'preHandler'] as const) app.addHook(stage, shareTurn);
}
