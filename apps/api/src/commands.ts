import { codeRequestInput } from '@hlm/shared';
import { backUp, restore } from './backup/backup';
import { finishRestore, type Replaced, type RestoreOutcome } from './backup/finishRestore';
import { setAsideFolder } from './db/dataDir';
import { visitDatabase } from './db/open';
import { CODE_MINUTES } from './services/accounts/mail';
import { issueCode } from './services/accounts/signInCodes';
import { POSTGRES_URL, type Settings } from './settings';

export const USAGE = `Usage:
  hockey-lineup-manager                      serve the API and the app
  hockey-lineup-manager code EMAIL           make a sign-in code, to pass on to that coach
  hockey-lineup-manager backup FILE          copy the SQLite database to FILE
  hockey-lineup-manager restore FILE [OLD]   fill an empty DATA_DIR from a backup
  hockey-lineup-manager after-restore [OLD]  make safe what pg_restore or a snapshot brought back

OLD is the folder or URL of the replaced database, whose passwords and staff are carried over.
For SQLite it is DATA_DIR.old unless you name another.

Settings come from the environment: PORT (4000), HOST (127.0.0.1), DATA_DIR (./data),
DATABASE_URL, SMTP_URL, MAIL_FROM and TRUST_PROXY.`;

function replacedDatabase(
  { dataDir, databaseUrl }: Settings,
  named?: string,
): Replaced | undefined {
  if (!named) return databaseUrl ? undefined : { dataDir: setAsideFolder(dataDir) };
  if (named === databaseUrl) throw new Error('OLD must be the replaced database, not DATABASE_URL');
  const place = POSTGRES_URL.test(named) ? { dataDir, databaseUrl: named } : { dataDir: named };
  return { ...place, isRequired: true };
}

function describeRestore({ notCarriedOver }: RestoreOutcome): string {
  const access = notCarriedOver
    ? `${notCarriedOver}.
So accounts are as they were at the backup. Ask the coaches to redo what they have done since:
  - change any password that they changed. With mail set, the old one also needs an emailed code
  - remove any staff whom they removed, and check roles and owners
  - delete any account that they deleted`
    : 'Accounts, passwords, staff and deleted accounts are carried over from the replaced database.';
  return `${access}

Every sign-in has ended, open invites are revoked, and each owner is asked to confirm their staff.
Devices keep their unsent work, and send it once their coach has signed in again.
Teams, players and games that were deleted since the backup are back.`;
}

async function makeCode(settings: Settings, typed: string): Promise<string> {
  const { data } = codeRequestInput.safeParse({ email: typed });
  if (!data) throw new Error(`${typed} is not an email address`);
  const now = new Date().toISOString();
  const code = await visitDatabase(settings, (db) => issueCode(db, data.email, now));
  return `Sign-in code for ${data.email}: ${code}\nIt works once, for ${CODE_MINUTES} minutes.`;
}

function sqliteDirOf({ databaseUrl, dataDir }: Settings): string {
  if (!databaseUrl) return dataDir;
  throw new Error('With DATABASE_URL, use pg_dump, or pg_restore and then after-restore');
}

/** Resolves to what to tell the operator. */
export async function runCommand(settings: Settings, [command, first, second, ...extra]: string[]) {
  if (command === 'code' && first && !second) return makeCode(settings, first);
  if (command === 'backup' && first && !second) {
    backUp(sqliteDirOf(settings), first);
    return `Backed up to ${first}`;
  }
  if (command === 'restore' && first && extra.length === 0) {
    const outcome = await restore(first, sqliteDirOf(settings), replacedDatabase(settings, second));
    return `Restored into ${settings.dataDir}\n${describeRestore(outcome)}`;
  }
  if (command === 'after-restore' && !second)
    return describeRestore(await finishRestore(settings, replacedDatabase(settings, first)));
  throw new Error(`These arguments are not understood.\n\n${USAGE}`);
}
