import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { idsOf } from '@hlm/shared';
import { MOST_VALUES } from '../src/http/input';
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
