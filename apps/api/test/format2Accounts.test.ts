import { format2Accounts } from '../src/db/migrations/format2Accounts';
import { newTeam } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();

test('the upgrade revokes the open invites of accounts that are gone, and no others', async () => {
  const { db } = server.context.storage;
  const team = await newTeam(await server.signUp());
  const [orphaned, kept] = [await team.invite(), await team.invite()];
  await db
    .updateTable('invites')
    .set({ createdBy: 'gone' })
    .where('id', '=', orphaned.id)
    .execute();
  await db.schema.dropTable('deletedAccounts').execute();

  await format2Accounts.up(db);

  expect((await team.owner.get(`/invites/${orphaned.id}`)).status).toBe('revoked');
  expect((await team.owner.get(`/invites/${kept.id}`)).status).toBe('open');
});
