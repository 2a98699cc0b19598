import type { Driver } from 'kysely';

/**
 * A full disk or a lost connection ends a transaction by itself. The rollback then fails too, and
 * Kysely would throw its error in place of the cause.
 */
export function ignoreFailedRollbacks(driver: Driver): Driver {
  const rollBack = driver.rollbackTransaction.bind(driver);
  driver.rollbackTransaction = (connection) => rollBack(connection).catch(() => undefined);
  return driver;
}
