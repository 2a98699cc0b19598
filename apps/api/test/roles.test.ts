import { refusalSchema, SOCKET_CLOSE } from '@hlm/shared';
import { clientOf, newEmail } from './support/client';
import { exampleOf, EXAMPLES, fullTeam, serverRoutes } from './support/routes';
import { connect } from './support/socket';
import { newTeam } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let routes;
beforeAll(async () => void (routes = await serverRoutes()));

const CALLERS = {
  owner: (team) => team.owner,
  editor: (team) => team.addStaff('editor'),
  viewer: (team) => team.addStaff('viewer'),
  // Owning some other team must not help.
  outsider: async () => (await newTeam(await server.signUp())).owner,
  async removed(team) {
    const member = await team.addStaff('editor');
    await team.owner.delete(`/memberships/${member.membershipId}`);
    return member;
  },
  async signedOut(team) {
    const member = await team.addStaff('editor');
    await member.post('/auth/logout');
    return member;
  },
  anonymous: () => server.anonymous,
};

const OK = 'ok';
// prettier-ignore
const EXPECTED = {
  //         owner editor viewer outsider removed signedOut anonymous
  anyone:   [OK,   OK,    OK,    OK,      OK,     OK,       OK],
  signedIn: [OK,   OK,    OK,    OK,      OK,     401,      401],
  guest:    [409,  409,   409,   OK,      OK,     401,      401],
  viewer:   [OK,   OK,    OK,    404,     404,    401,      401],
  editor:   [OK,   OK,    403,   404,     404,    401,      401],
  owner:    [OK,   403,   403,   404,     404,    401,      401],
};

test('every route of the server is in the table', () => {
  const triedBelow = ['GET /teams/:id/socket', 'POST /auth/code/verify'];
  const triedElsewhere = ['GET /*', 'GET /accounts/:id/deleted'];
  expect([...routes.keys()].sort()).toEqual(
    [...Object.keys(EXAMPLES), ...triedBelow, ...triedElsewhere].sort(),
  );
});

/** Callers who are refused change nothing, so they can all share one team. */
let shared;
beforeAll(async () => {
  const team = await fullTeam(server.url);
  shared = { team, callers: {} };
  for (const [name, make] of Object.entries(CALLERS)) shared.callers[name] = await make(team);
});

describe.each(Object.keys(EXAMPLES))('%s', (route) => {
  const expected = EXPECTED[EXAMPLES[route][0]];
  const cases = Object.keys(CALLERS).map((name, index) => [name, expected[index]]);

  test.each(cases)('as %s: %s', async (name, outcome) => {
    const changes = outcome === OK && !route.startsWith('GET');
    const team = changes ? await fullTeam(server.url) : shared.team;
    const caller = changes ? await CALLERS[name](team) : shared.callers[name];
    const before = await shared.team.snapshot();
    const { method, path, body } = exampleOf(route, team);

    const answer = await caller.send(method, path, body);

    expect(answer.status < 300 ? OK : answer.status).toBe(outcome);
    expect(await shared.team.snapshot()).toEqual(before);
    if (route === 'GET /openapi.json') return;
    const schema = outcome === OK ? routes.get(route)[answer.status] : refusalSchema;
    expect(schema.parse(answer.body)).toEqual(answer.body);
  });
});

test.each(Object.keys(CALLERS))('POST /auth/code/verify as %s: ok', async (name) => {
  const email = newEmail();
  await clientOf(server.url).post('/auth/code/request', { email });
  const input = { email, code: server.codes.get(email) };
  expect((await shared.callers[name].post('/auth/code/verify', input)).user.email).toBe(email);
});

test.each([
  ['owner', 'heartbeat'],
  ['editor', 'heartbeat'],
  ['viewer', 'heartbeat'],
  ['outsider', SOCKET_CLOSE.notMember],
  ['removed', SOCKET_CLOSE.notMember],
  ['signedOut', SOCKET_CLOSE.signedOut],
  ['anonymous', SOCKET_CLOSE.signedOut],
])('the socket as %s: %s', async (name, outcome) => {
  const { socket, next, closed } = await connect(server.url, shared.team.id);
  socket.send(JSON.stringify({ token: shared.callers[name].token ?? '' }));
  expect(
    await next().then(
      ({ type }) => type,
      () => closed,
    ),
  ).toBe(outcome);
});

test('the OpenAPI document describes every route of the API', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  );
  expect([...described, 'GET /*', 'GET /openapi.json'].sort()).toEqual([...routes.keys()].sort());
  const { schema } = paths['/players'].post.requestBody.content['application/json'];
  expect(schema.properties.jersey).toMatchObject({ minimum: 0, maximum: 99 });
  expect(schema.required).toEqual(expect.arrayContaining(['id', 'firstName', 'jersey']));
});
