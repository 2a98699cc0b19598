import { randomUUID } from 'node:crypto';
import { newTeam, PLAYER, refusal } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let source, sourceId;
beforeEach(async () => {
  source = await newTeam(await server.signUp());
  sourceId = await source.addPlayer(9, { shoots: 'L', notes: 'Private', stats: { G: 5 } });
});

const pick = (sourcePlayerId, fields = {}) => ({ id: randomUUID(), sourcePlayerId, ...fields });
const seen = () => ({ source: { ...PLAYER, jersey: 9, lineageId: sourceId } });
const importInto = (team, body, query = '') =>
  team.owner.send('POST', `/seasons/${team.seasonId}/import${query}`, body);

test('an editor’s copy leaves notes behind, is skipped the next time, and outlives its source', async () => {
  const team = await newTeam(await source.addStaff('editor'));
  const [first, again] = [pick(sourceId), pick(sourceId)];
  await importInto(team, { players: [first] });
  expect((await importInto(team, { players: [again] })).body.skipped).toEqual({
    [again.id]: first.id,
  });
  await source.owner.delete(`/teams/${source.id}`);
  expect((await team.snapshot()).players).toMatchObject([
    { ...PLAYER, jersey: 9, shoots: 'L', notes: null, stats: { G: 0 }, sourcePlayerId: sourceId },
  ]);
});

describe.each([
  ['an outsider', () => server.signUp()],
  ['a viewer', () => source.addStaff('viewer')],
  [
    'a removed member',
    async () => {
      const member = await source.addStaff('editor');
      await source.owner.delete(`/memberships/${member.membershipId}`);
      return member;
    },
  ],
])('%s', (_, callerOf) => {
  test('is refused as for an id that never existed, whether or not the player still does', async () => {
    const team = await newTeam(await callerOf());
    const answerFor = async (id, fields) => {
      const { status, body } = await importInto(team, { players: [pick(id, fields)] });
      return { status, body };
    };
    const unknown = await answerFor(randomUUID(), {});
    expect(unknown).toEqual(
      refusal(404, 'A chosen player is not on a team that you can edit', 'sourcePlayerId'),
    );
    expect(await answerFor(sourceId, {})).toEqual(unknown);
    expect(await answerFor(sourceId, seen())).toEqual(unknown);
    await source.owner.delete(`/players/${sourceId}`);
    expect(await answerFor(sourceId, seen())).toEqual(unknown);
    expect((await team.snapshot()).players).toEqual([]);
  });
});

test('a clash refuses the players and their lines, unless it is to be settled', async () => {
  const team = await newTeam(source.owner);
  await team.addPlayer(9, { firstName: 'Noa', lastName: 'Weiss' });
  const copy = pick(sourceId);
  const lines = { id: randomUUID(), name: 'Home', kind: 'game', slots: { F1C: copy.id } };
  const body = { players: [copy], lineConfigs: [{ ...lines, units: { PP1F1: copy.id } }] };
  const before = await team.snapshot();
  expect(await importInto(team, body)).toMatchObject(refusal(409, 'Number 9 is already taken'));
  expect(await team.snapshot()).toEqual(before);

  expect((await importInto(team, body, '?settleClashes=true')).body.changed).toMatchObject({
    players: [{ id: copy.id, jersey: 99, wantedJersey: 9, namesakeId: null }],
    lineConfigs: body.lineConfigs,
  });
});

test('players merge only within a season of one team, and a second merge changes nothing', async () => {
  const merge = (id, intoId) => source.owner.send('POST', `/players/${id}/merge`, { intoId });
  const elsewhere = await source.addPlayer(9, { seasonId: await source.addSeason() });
  const stranger = await (await newTeam(source.owner)).addPlayer(9);
  expect(await merge(sourceId, elsewhere)).toMatchObject(refusal(422, /one season/, 'intoId'));
  expect(await merge(sourceId, stranger)).toMatchObject(refusal(404, /no longer exists/));

  const keptId = await source.addPlayer(10);
  await merge(sourceId, keptId);
  const { players } = await source.snapshot();
  expect(players[1]).toMatchObject({ id: keptId, formerIds: [sourceId], notes: 'Private' });
  expect((await merge(keptId, sourceId)).status).toBe(200);
  expect((await source.owner.send('DELETE', `/players/${sourceId}`)).status).toBe(404);
  expect((await source.snapshot()).players).toEqual(players);
});
