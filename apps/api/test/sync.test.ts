import { randomUUID } from 'node:crypto';
import { applyChanges, HEARTBEAT_MS } from '@hlm/shared';
import { answersChangeSet, exampleOf, EXAMPLES, fullTeam, serverRoutes } from './support/routes';
import { connect, follow } from './support/socket';
import { GAME, newTeam, newTeamInput, PLAYER, refusal, uploadOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
const key = (value) => ({ 'idempotency-key': value });

test('every write is pushed as answered, leads to the snapshot, and happens once per key', async () => {
  const writes = [...(await serverRoutes())].filter(([, answers]) => answersChangeSet(answers));
  expect(writes.length).toBeGreaterThan(20);
  for (const [route] of writes) {
    const team = await fullTeam(server.url);
    const caller = EXAMPLES[route][0] === 'guest' ? await server.signUp() : team.owner;
    const { method, path, body } = exampleOf(route, team);
    const before = await team.snapshot();
    const { next } = await follow(team.owner, team.id);

    const answers = await Promise.all([1, 2].map(() => caller.send(method, path, body, key('k'))));

    const first = answers.find((answer) => !answer.body.repeated);
    const { teamId, revision, author, skipped } = first.body;
    const repeat = { teamId, revision, author, skipped, repeated: true };
    expect(answers.find((answer) => answer !== first).body).toEqual(repeat);
    const later = await caller.send(method, path, body, key('k'));
    expect([route, later.status, later.body]).toEqual([route, first.status, repeat]);
    if (route === 'POST /teams') continue;
    expect(await next()).toEqual(first.body);
    if (route === 'DELETE /teams/:id') continue;
    const expected = { ...applyChanges(before, first.body), revision: before.revision + 1 };
    expect([route, await team.snapshot()]).toEqual([route, expected]);
  }
});

describe('idempotency keys', () => {
  let team, path;
  beforeEach(async () => {
    team = await newTeam(await server.signUp());
    path = `/players/${await team.addPlayer(12)}`;
  });

  test('a retry doesn’t overwrite a colleague’s newer edit, who may use the same key', async () => {
    const editor = await team.addStaff();
    await team.owner.patch(path, { jersey: 13 }, key('1'));
    await editor.patch(path, { jersey: 14 }, key('1'));
    await team.owner.patch(path, { jersey: 13 }, key('1'));
    expect((await editor.get(path)).jersey).toBe(14);
  });

  test('a retried create doesn’t bring back what was deleted since', async () => {
    const input = { id: randomUUID(), seasonId: team.seasonId, jersey: 1, ...PLAYER };
    await team.owner.post('/players', input, key('create'));
    await team.owner.delete(`/players/${input.id}`);
    expect((await team.owner.post('/players', input, key('create'))).repeated).toBe(true);
    expect((await team.snapshot()).players).toHaveLength(1);
  });

  test('a refused write doesn’t spend its key', async () => {
    await team.addPlayer(13);
    expect((await team.owner.send('PATCH', path, { jersey: 13 }, key('fix'))).status).toBe(409);
    await team.owner.patch(path, { jersey: 14 }, key('fix'));
    expect((await team.owner.get(path)).jersey).toBe(14);
  });
});

test('an id that is already in use gets 409, in any team, and changes nothing', async () => {
  const theirs = await fullTeam(server.url);
  const mine = await fullTeam(server.url);
  const seasonId = mine.nextSeasonId;
  const before = await server.dump();
  const attempts = [theirs, mine].flatMap((holder) => [
    ['POST', '/teams', { ...newTeamInput(), id: holder.id }],
    ['POST', '/teams', { ...newTeamInput(), id: holder.staff.membershipId }],
    ['POST', '/teams', { ...newTeamInput(), seasonId: holder.seasonId }],
    ['POST', '/seasons', { id: holder.seasonId, teamId: mine.id, label: 'A', isCurrent: true }],
    ['POST', '/players', { id: holder.playerId, seasonId, jersey: 1, ...PLAYER }],
    ['POST', '/line-configs', { id: holder.linesId, seasonId, name: 'A', kind: 'game' }],
    ['POST', '/games', { id: holder.gameId, seasonId, ...GAME }],
  ]);
  attempts.push(
    ['PUT', `/sessions/${theirs.sessionId}`, uploadOf(mine.gameId, { version: 9, whole: true })],
    ['PUT', `/shifts/${theirs.shift.id}`, { ...mine.shift, period: 2, sessionId: mine.sessionId }],
  );
  for (const attempt of attempts) {
    expect(await mine.owner.send(...attempt)).toMatchObject(refusal(409, /already in use/, 'id'));
  }
  for (const fields of [{ lineConfigId: theirs.linesId }, { sessionId: theirs.sessionId }]) {
    expect((await mine.owner.send('PATCH', `/games/${mine.gameId}`, fields)).status).toBe(422);
  }
  expect(await server.dump()).toBe(before);
});

test('the snapshot answers 304 until the team changes', async () => {
  const team = await newTeam(await server.signUp());
  const read = (headers) =>
    team.owner.send('GET', `/teams/${team.id}/snapshot`, undefined, headers);
  const etag = (await read()).headers.get('etag');
  expect(await read({ 'if-none-match': etag })).toMatchObject({ status: 304, body: '' });
  expect((await read({ 'if-none-match': `W/${etag}` })).status).toBe(304);
  await team.addPlayer(1);
  expect((await read({ 'if-none-match': etag })).body.revision).toBe(2);
});

test('amid simultaneous writes, sockets miss no revision and snapshots are whole', async () => {
  const team = await newTeam(await server.signUp());
  const [joining, snapshots, writes] = [[], [], []];
  for (let jersey = 0; jersey < 60; jersey++) {
    writes.push(team.addPlayer(jersey));
    if (jersey % 6 > 0) continue;
    joining.push(follow(team.owner, team.id));
    snapshots.push(team.snapshot());
    await writes.at(-4);
  }
  await Promise.all(writes);
  for (const { revision, players } of await Promise.all(snapshots)) {
    expect(players).toHaveLength(revision - 1);
  }
  for (const { heartbeat, next } of await Promise.all(joining)) {
    for (let revision = heartbeat.revision + 1; revision <= 61; revision++) {
      expect((await next()).revision).toBe(revision);
    }
  }
});

test('a large change set arrives whole, and only at its own team', async () => {
  const team = await newTeam(await server.signUp());
  const other = await newTeam(team.owner);
  const players = [];
  for (let jersey = 0; jersey < 100; jersey++) {
    const sourcePlayerId = await team.addPlayer(jersey, { lastName: '🏒é李'.repeat(15) });
    players.push({ id: randomUUID(), sourcePlayerId });
  }
  const seasonId = await team.addSeason();
  const [own, others] = [await follow(team.owner, team.id), await follow(team.owner, other.id)];
  const answer = await team.owner.post(`/seasons/${seasonId}/import`, { players });
  expect(await own.next()).toEqual(answer);
  await other.addPlayer(1);
  expect((await others.next()).teamId).toBe(other.id);
});

describe('as time passes', () => {
  let team;
  beforeEach(async () => {
    team = await newTeam(await server.signUp());
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });
  afterEach(() => jest.useRealTimers());

  test('a socket gets heartbeats with the latest revision', async () => {
    const { heartbeat, next } = await follow(team.owner, team.id);
    expect(heartbeat).toEqual({ type: 'heartbeat', revision: 1 });
    await team.addPlayer(1);
    await next();
    jest.advanceTimersByTime(HEARTBEAT_MS);
    expect(await next()).toEqual({ type: 'heartbeat', revision: 2 });
  });

  test('a socket that answers no pings is cut', async () => {
    const { closed } = await follow(team.owner, team.id);
    jest.advanceTimersByTime(3 * HEARTBEAT_MS);
    expect(await closed).toBe(1006);
  });

  test('a socket that sends no token is closed, having heard nothing', async () => {
    const { closed, pushes } = await connect(server.url, team.id);
    await team.addPlayer(1);
    jest.advanceTimersByTime(10_000);
    expect(await closed).toBe(4400);
    expect(pushes).toEqual([]);
  });
});
