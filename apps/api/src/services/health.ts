import { sql } from 'kysely';
import { Refusal } from '@hlm/shared';
import type { Context } from './context';

export async function checkHealth({ storage }: Context): Promise<{ status: 'ok' }> {
  await sql`select 1`.execute(storage.db).catch((cause: unknown) => {
    throw Object.assign(new Refusal(503, 'The database is not answering'), { cause });
  });
  return { status: 'ok' };
}
