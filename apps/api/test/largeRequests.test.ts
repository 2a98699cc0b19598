import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { idsOf } from '@hlm/shared';
import { MOST_VALUES } from '../src/http/input';
import { identify } from '../src/services/accounts/tokens';
import { draft, writeToTeam } from '../src/services/teams/teamWrites';
import { inTurns } from '../src/turns';
import { newTeam, refusal } from './support/team';
import { testServer } from './support/testServer';

const dataDir = mkdtempSync(join(tmpdir(), 'hockey-'));
const server = testServer({ dataDir });
afterAll(() => rmSync(dataDir, { recursive: true }));

test('a team of several pages is answered whole, and oldest first', async () => {
  const team = await newTeam(await server.signUp());
  const notes = 'é'.repeat(2000);
  const ids: string[] = [];
  for (let count = 0; count < 210; count++)
    ids.push(await team.addPlayer(1, { archived: true, notes }));
  const { players, games } = await team.snapshot();
  expect([idsOf(players), players.at(-1).notes, games]).toEqual([ids, notes, []]);
  for (const parent of [`teamId=${team.id}`, `seasonId=${team.seasonId}`])
    expect(await team.owner.get(`/players?${parent}`)).toEqual(players);
});

test('a write doesn’t wait for a read, which goes on seeing its own moment', async () => {
  const team = await newTeam(await server.signUp());
  const revisions = await server.context.storage.read(async (db) => {
    const query = db.selectFrom('teams').select('revision').where('id', '=', team.id);
    const before = await query.executeTakeFirstOrThrow();
    const written = await team.owner.patch(`/teams/${team.id}`, { name: 'Lynx' });
    return [before, written, await query.executeTakeFirstOrThrow()].map(({ revision }) => revision);
  });
  expect(revisions).toEqual([1, 2, 1]);
});

test.each([
  ['stands if the team is unchanged', undefined, 1],
  ['is worked out again after a colleague’s write', 'Lynx', 2],
])('a drafted change %s', async (_, newName, runs) => {
  const team = await newTeam(await server.signUp());
  const caller = await identify(server.context.storage.db, team.owner.token);
  const access = { caller, anchor: { table: 'teams', id: team.id }, needs: 'edit' } as const;
  const rename = jest.fn((scope) => ({
    changed: { team: { ...scope.team, name: `${scope.team.name} B` } },
  }));
  const change = await draft(server.context, access, rename);
  if (newName) await team.owner.patch(`/teams/${team.id}`, { name: newName });
  const { name } = await team.owner.get(`/teams/${team.id}`);
  await writeToTeam(server.context, access, change);
  expect(await team.owner.get(`/teams/${team.id}`)).toMatchObject({ name: `${name} B` });
  expect(rename).toHaveBeenCalledTimes(runs);
});

test('other requests are answered during sliced work', async () => {
  const coach = await server.signUp();
  let health;
  void coach.get('/health').then((answer) => (health = answer));
  function* untilAnswered() {
    while (!health) yield;
    return health;
  }
  expect(await inTurns(untilAnswered())).toEqual({ status: 'ok' });
});

test('a body of too many values is refused, and commas in its text don’t count', async () => {
  const team = await newTeam(await server.signUp());
  const send = (body) => team.owner.send('POST', `/seasons/${team.seasonId}/import`, body);
  expect(await send('['.repeat(MOST_VALUES + 1))).toMatchObject(refusal(422, /75,000 values/));
  expect(await send({ note: '",'.repeat(MOST_VALUES) })).toMatchObject(refusal(400, /players/));
});

test('a team keeps its latest 500 spent invites', async () => {
  const team = await newTeam(await server.signUp());
  const open = await team.invite();
  const spent = Array.from({ length: 510 }, (_, index) => ({
    ...open,
    id: `spent ${index}`,
    code: `${index}`,
    status: 'revoked',
  }));
  await server.context.storage.db.insertInto('invites').values(spent).execute();
  await team.invite();
  expect(await team.owner.get(`/invites?teamId=${team.id}`)).toHaveLength(502);
});
