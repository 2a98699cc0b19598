import { shiftSchema, type Shift } from '@hlm/shared';
import type { Db } from './tables';
import { upsert } from './upsert';

const COLUMNS = shiftSchema.keyof().options;

/** In the order they were played. */
export const loadShifts = (db: Db, sessionId: string): Promise<Shift[]> =>
  db
    .selectFrom('shifts')
    .select(COLUMNS)
    .where('sessionId', '=', sessionId)
    .orderBy('period')
    .orderBy('startClockMs', 'desc')
    .orderBy('playerId')
    .execute();

/** Writes only what differs between two lists of one session's shifts. */
export async function replaceShifts(
  db: Db,
  before: readonly Shift[],
  after: readonly Shift[],
): Promise<void> {
  const leftOver = new Map(before.map((shift) => [shift.id, shift]));
  const changed = after.filter((shift) => {
    const stored = leftOver.get(shift.id);
    leftOver.delete(shift.id);
    return COLUMNS.some((column) => stored?.[column] !== shift[column]);
  });
  if (leftOver.size > 0) {
    await db
      .deleteFrom('shifts')
      .where('id', 'in', [...leftOver.keys()])
      .execute();
  }
  await upsert(db, 'shifts', 'sessionId', COLUMNS, changed);
}
