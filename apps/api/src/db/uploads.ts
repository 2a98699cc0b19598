import type { Db, UploadState } from './tables';

export const loadUploadState = (db: Db, sessionId: string): Promise<UploadState> =>
  db
    .selectFrom('uploads')
    .select(['bench', 'uploadedVersion', 'corrected'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();

export async function storeUploadState(db: Db, sessionId: string, state: UploadState) {
  await db
    .insertInto('uploads')
    .values({ sessionId, ...state })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(state))
    .execute();
}
