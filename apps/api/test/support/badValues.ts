import fc from 'fast-check';
import { refusalSchema } from '@hlm/shared';

export const SEEDED = { seed: 20_260_131, numRuns: Number(process.env.FUZZ_RUNS ?? 40) };

export const ACCENTS = `a${'\u0301\u0316'.repeat(30_000)}`;

const awkward = fc.constantFrom(
  ...[undefined, null, true, '', ' ', '\0', 'a\0b', '\ud800', 'x'.repeat(3000), '__proto__'],
  ...[-1, 0, 1.5, 100, 2 ** 31, 1e21, '1e9', [], {}, [null], [[]], { toString: 1 }],
  ...['0000-00-00', '2026-02-30T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['2999-12-31T23:00:00-05:00', '1900-01-01T00:00:00+05:00', '\u200D', '\u3164', ACCENTS],
);
export const anyValue = fc.oneof(awkward, awkward, fc.jsonValue({ maxDepth: 2 }), fc.uuid());

export const pathsIn = (value) =>
  typeof value !== 'object' || value === null
    ? [[]]
    : [
        [],
        ...Object.entries(value).flatMap(([key, inner]) =>
          pathsIn(inner).map((path) => [key, ...path]),
        ),
      ];

export function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, replacement) });
}

export function expectNoFault({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status < 400) return;
  expect(refusalSchema.parse(body)).toEqual(body);
  expect(body.message).not.toMatch(/^Invalid input|undefined|\[object/);
}
