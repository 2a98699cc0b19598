import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { SOCKET_CLOSE, teamDataSchema } from '@hlm/shared';
import { ACCENTS, anyValue, expectNoFault, pathsIn, replaced, SEEDED } from './support/badValues';
import { exampleOf, EXAMPLES, fullTeam } from './support/routes';
import { connect, follow } from './support/socket';
import { PLAYER, refusal, uploadOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team;
beforeEach(async () => void (team = await fullTeam(server.url)));

test.each([...Object.keys(EXAMPLES).filter((route) => /^P/.test(route)), 'POST /auth/code/verify'])(
  'generated bodies give no 5xx, change nothing if refused, and stay readable if taken: %s',
  async (route) => {
    const verify = { email: 'a@example.com', code: '123456', displayName: 'A' };
    const example = () =>
      EXAMPLES[route]
        ? exampleOf(route, team)
        : { method: 'POST', path: '/auth/code/verify', body: verify };
    const property = fc.asyncProperty(fc.nat(), anyValue, async (choice, value) => {
      if (route === 'POST /auth/logout') team.owner = await server.signUp();
      const { method, path, body } = example();
      const paths = pathsIn(body);
      const bad = JSON.stringify(replaced(body, paths[choice % paths.length], value));
      const before = await team.staff.get(`/teams/${team.id}`);
      const answer = await team.owner.send(method, path, bad);
      expectNoFault(answer);
      if (answer.status >= 400) expect(await team.staff.get(`/teams/${team.id}`)).toEqual(before);
      else teamDataSchema.parse(await team.staff.get(`/teams/${team.id}/snapshot`));
    });
    await fc.assert(property, SEEDED);
  },
);

test('no field of any route normalises text that is far too long', async () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  for (const route of Object.keys(EXAMPLES).filter((name) => /^P/.test(name))) {
    const { method, path, body } = exampleOf(route, team);
    for (const field of pathsIn(body).filter((keys) => keys.length > 0)) {
      expectNoFault(await team.owner.send(method, path, replaced(body, field, ACCENTS)));
    }
  }
  const lengths = normalize.mock.contexts.map((text) => text.length);
  normalize.mockRestore();
  expect(lengths).not.toEqual([]);
  expect(lengths).not.toContain(ACCENTS.length);
});

test('a moment that its zone carries past the last year is refused', async () => {
  const upload = uploadOf(team.gameId, { startedAt: '2999-12-31T23:00:00-05:00' });
  expect(await team.owner.send('PUT', `/sessions/${randomUUID()}`, upload)).toMatchObject(
    refusal(400, 'startedAt must be in the years 1900 to 2999', 'startedAt'),
  );
});

test('bad ids in paths and queries get a 4xx on every route', async () => {
  for (const route of Object.keys(EXAMPLES)) {
    const { method, path, body } = exampleOf(route, team);
    if (!/[0-9a-f-]{36}/.test(path)) continue;
    for (const id of ['1', '%00', '%', "'--", 'x'.repeat(2000), `${team.id}&teamId=1&seasonId=1`]) {
      const answer = await team.owner.send(method, path.replace(/[0-9a-f-]{36}/, id), body);
      expect(answer.status).toBeGreaterThanOrEqual(400);
      expectNoFault(answer);
    }
  }
});

test.each([
  [{ jersey: 100 }, 'Jersey number must be a whole number from 0 to 99', 'jersey'],
  [{ jersey: 1.5 }, 'Jersey number must be a whole number from 0 to 99', 'jersey'],
  [{ firstName: undefined }, 'First name is required', 'firstName'],
  [{ lastName: 'x'.repeat(61) }, 'Last name can have at most 60 characters', 'lastName'],
  [{ notes: 'a\0b' }, 'Notes contains a character that can’t be saved', 'notes'],
  [{ position: 'X' }, 'Position must be one of C, LW, RW, D, G', 'position'],
  [{ stats: { G: -1 } }, 'G must be a whole number from 0 to 9999', 'stats.G'],
])('a player with %j is refused by name', async (fields, message, field) => {
  const input = { id: randomUUID(), seasonId: team.seasonId, jersey: 1, ...PLAYER, ...fields };
  expect(await team.owner.send('POST', '/players', input)).toMatchObject(
    refusal(400, message, field),
  );
});

test.each([
  ['cut short', '{"name": ', 400, /not valid JSON/],
  ['poisoned', '{"__proto__": {"admin": true}}', 400, /not valid JSON/],
  ['missing', undefined, 400, /must be a JSON object/],
  ['a list', '[]', 400, /must be a JSON object/],
  [
    'deeply nested',
    `{"name": ${'{"a":'.repeat(20_000)}1${'}'.repeat(20_001)}`,
    400,
    /must be text/,
  ],
  ['too large', JSON.stringify({ name: 'x'.repeat(140_000) }), 413, /too large/],
])('a body that is %s is refused', async (_what, body, status, message) => {
  expect(await team.owner.send('PATCH', `/teams/${team.id}`, body)).toMatchObject(
    refusal(status, message),
  );
});

test('a huge list is refused before its items are checked', async () => {
  const upload = uploadOf(team.gameId, { shifts: Array(30_000).fill({}) });
  expect(await team.owner.send('PUT', `/sessions/${randomUUID()}`, upload)).toMatchObject(
    refusal(422, 'The limit is 5000 items in a list'),
  );
});

test('fields that a client may not set are ignored', async () => {
  const { owner, staff } = team;
  await staff.patch(`/teams/${team.id}`, { ownerId: staff.id, deletedAt: 'now', revision: 0 });
  await staff.patch(`/players/${team.playerId}`, { id: randomUUID(), seasonId: team.nextSeasonId });
  const snapshot = await team.snapshot();
  expect(snapshot.team).toMatchObject({ ownerId: owner.id, deletedAt: null });
  expect(snapshot.players).toMatchObject([{ id: team.playerId, seasonId: team.seasonId }]);
});

test('a list without its parent, a bad key and a plain request to the socket say what is wrong', async () => {
  const { send } = team.owner;
  expect(await send('GET', '/players')).toMatchObject(
    refusal(400, 'teamId or seasonId is required'),
  );
  expect(
    await send('DELETE', `/teams/${team.id}`, undefined, { 'idempotency-key': 'k'.repeat(201) }),
  ).toMatchObject(refusal(400, /Idempotency-Key/));
  expect(await send('GET', `/teams/${team.id}/socket`)).toMatchObject(refusal(426, /WebSocket/));
});

test('generated socket messages close that socket and no other', async () => {
  const bystander = await follow(team.owner, team.id);
  const message = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    anyValue.map((token) => JSON.stringify({ token })),
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
  );
  const property = fc.asyncProperty(
    message,
    fc.boolean(),
    fc.boolean(),
    async (data, binary, admitted) => {
      const { socket, closed } = await (admitted
        ? follow(team.owner, team.id)
        : connect(server.url, team.id));
      socket.send(data, { binary });
      const [notText, tooBig] = [1007, 1009];
      expect([SOCKET_CLOSE.badMessage, SOCKET_CLOSE.signedOut, notText, tooBig]).toContain(
        await closed,
      );
    },
  );
  await fc.assert(property, { ...SEEDED, numRuns: SEEDED.numRuns * 4 });
  await team.addPlayer(1);
  expect((await bystander.next()).changed.players).toHaveLength(1);
});
