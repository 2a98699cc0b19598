import { sql } from 'kysely';
import { Refusal } from '@hlm/shared';
import type { Context } from './context';

/** Anyone may ask, so the disk is tried no more often than this. */
const TRIAL_EVERY_MS = 1000;
/** A nearly full disk may take the small trial and no real write. Devices retry well within this. */
const FAULT_COUNTS_MS = 30_000;

/** SQLite's and PostgreSQL's codes for a disk that is full, failing or read-only. */
const DISK_FAULT = /^(SQLITE_(FULL|IOERR|READONLY|CANTOPEN)|53100|58030|25006)/;

const CANNOT_SAVE = 'The database can’t save';

const unhealthy = (message: string, cause: unknown) =>
  Object.assign(new Refusal(503, message), { cause });

export class Health {
  private trial?: { at: number; outcome: Promise<void> };
  private fault?: { at: number; error: unknown };

  constructor(private readonly context: Context) {}

  /** Hears of every request that failed. */
  noteFailure(error: { code?: string }): void {
    if (DISK_FAULT.test(error.code ?? '')) this.fault = { at: this.now(), error };
  }

  async check(): Promise<{ status: 'ok' }> {
    await sql`select 1`.execute(this.context.storage.db).catch((cause: unknown) => {
      throw unhealthy('The database is not answering', cause);
    });
    if (this.isWithin(FAULT_COUNTS_MS, this.fault)) throw unhealthy(CANNOT_SAVE, this.fault?.error);
    if (!this.isWithin(TRIAL_EVERY_MS, this.trial)) {
      this.trial = { at: this.now(), outcome: this.tryWriting() };
    }
    await this.trial?.outcome.catch((cause: unknown) => {
      throw unhealthy(CANNOT_SAVE, cause);
    });
    return { status: 'ok' };
  }

  /** Commits to the disk, and leaves no row. */
  private tryWriting(): Promise<void> {
    const row = { hash: 'health', count: 0, expiresAt: this.context.now() };
    return this.context.storage.transact(async ({ db }) => {
      await db.insertInto('attempts').values(row).execute();
      await db.deleteFrom('attempts').where('hash', '=', row.hash).execute();
    });
  }

  private now(): number {
    return Date.parse(this.context.now());
  }

  private isWithin(ms: number, event?: { at: number }): boolean {
    return event !== undefined && Math.abs(this.now() - event.at) < ms;
  }
}
