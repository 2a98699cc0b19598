import * as client from '@hlm/api-client';
import * as shared from '@hlm/shared';

// An index.ts copies its exports as it loads (babel.config.js), so a cycle of imports would leave holes.
test.each([
  ['@hlm/shared', shared],
  ['@hlm/api-client', client],
])('every export of %s has its value', (_, exported) => {
  const names = Object.keys(exported);
  expect(names.length).toBeGreaterThan(10);
  expect(names.filter((name) => exported[name] === undefined)).toEqual([]);
});
