import fc from 'fast-check';
import { passwordSignInInput, redeemInput, scoreFields } from '../src';
import { moment, optionalLine, optionalParagraphs, requiredLine } from '../src/schemas/fields';

const name = requiredLine('Name', 60);
const errorOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test.each(['\u200D', '\u3164', '\u2800', ' \u00AD\uFE0F\u202E ', '\u115F\u1160', '\u{E0041}'])(
  'text with nothing to see counts as blank: %j',
  (text) => {
    expect(errorOf(name, text)).toBe('Name is required');
    expect(optionalLine('Location', 60).parse(text)).toBeNull();
    expect(optionalParagraphs('Notes', 60).parse(text)).toBeNull();
  },
);

test('joiners inside a name stay', () => {
  expect(name.parse('علی\u200Cرضا')).toBe('علی\u200Cرضا');
});

test('the limit counts cleaned text', () => {
  const longest = 'ệ'.repeat(60);
  expect(name.parse(`${' '.repeat(1000)}${longest.normalize('NFD')} `)).toBe(longest);
  expect(errorOf(name, `${longest}a`)).toBe('Name can have at most 60 characters');
});

test('a long run of accents is refused by its length', () => {
  const text = `a${'\u0301\u0316'.repeat(30_000)}`;
  expect(errorOf(passwordSignInInput, { email: 'a@example.com', password: text })).toBe(
    'Password can have at most 200 characters',
  );
  expect(errorOf(passwordSignInInput, { email: text })).toBe(
    'Email can have at most 254 characters',
  );
  expect(errorOf(redeemInput, { code: text })).toBe('An invite code has 8 letters and digits');
});

test('whatever a field takes, it takes again unchanged', () => {
  const nearTheEnds = fc
    .tuple(
      fc.constantFrom('1899-12-31', '1900-01-01', '2999-12-31', '3000-01-01', '9999-12-31'),
      fc.constantFrom('T00:00:00', 'T23:00:00'),
      fc.constantFrom('Z', '-05:00', '+14:00'),
    )
    .map((parts) => parts.join(''));
  const text = fc.oneof(nearTheEnds, fc.string({ unit: 'binary' }), fc.string());
  const field = fc.constantFrom(moment('Start'), name, optionalParagraphs('Notes', 60));
  const property = fc.property(field, text, (schema, typed) => {
    const { success, data } = schema.safeParse(typed);
    if (success) expect(schema.parse(data)).toBe(data);
  });
  fc.assert(property, { seed: 2999, numRuns: 1000 });
});

test.each([
  ['3', '', 'scoreAgainst'],
  [' ', '0', 'scoreFor'],
  ['', '', undefined],
  ['0', '0', undefined],
])('the score %j to %j lacks %s', (scoreFor, scoreAgainst, lacking) => {
  expect(scoreFields.safeParse({ scoreFor, scoreAgainst }).error?.issues[0].path[0]).toBe(lacking);
});
