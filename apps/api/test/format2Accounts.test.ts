import { teamDataSchema } from '@hlm/shared';
import { format2Accounts } from '../src/db/migrations/format2Accounts';
import { newTeam } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();

async function upgradeAgain(db) {
  await db.schema.dropTable('deletedAccounts').execute();
  await format2Accounts.up(db);
}

test('the upgrade revokes the open invites of accounts that are gone, and no others', async () => {
  const { db } = server.context.storage;
  const team = await newTeam(await server.signUp());
  const [orphaned, kept] = [await team.invite(), await team.invite()];
  await db
    .updateTable('invites')
    .set({ createdBy: 'gone' })
    .where('id', '=', orphaned.id)
    .execute();

  await upgradeAgain(db);

  expect((await team.owner.get(`/invites/${orphaned.id}`)).status).toBe('revoked');
  expect((await team.owner.get(`/invites/${kept.id}`)).status).toBe('open');
});

test('the upgrade makes a team readable whose session was stored out of range', async () => {
  const { db } = server.context.storage;
  const team = await newTeam(await server.signUp());
  await team.addSession(await team.addGame());
  const outOfRange = { startedAt: '1899-12-31T19:00:00.000Z', endedAt: '3000-01-01T04:00:00.000Z' };
  await db.updateTable('sessions').set(outOfRange).execute();

  await upgradeAgain(db);

  expect(teamDataSchema.parse(await team.snapshot()).sessions).toMatchObject([
    { startedAt: '1900-01-01T00:00:00.000Z', endedAt: '2999-12-31T23:59:59.999Z' },
  ]);
});
