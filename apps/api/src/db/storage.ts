import type { EventEmitter } from 'node:events';
import type { ChangeSet } from '@hlm/shared';
import type { Db } from './tables';

/** News for the open sockets of every instance. */
export type Announcement = { changeSet: ChangeSet } | { revokedTokenHashes: string[] };

export interface Transaction {
  db: Db;
  /** Is heard only if the transaction commits, and in the order of commits. */
  announce(announcement: Announcement): void;
}

export interface News {
  announcement: [Announcement];
  /** Announcements may have been missed. */
  gap: [];
}

/** All that differs between SQLite and PostgreSQL. */
export interface Storage {
  db: Db;
  news: EventEmitter<News>;
  transact<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** All that `work` reads is of one moment, and however long it takes, no write waits for it. */
  read<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Lets go of deleted data that the engine still holds. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

export async function collectAnnouncements<T>(
  db: Db,
  work: (transaction: Transaction) => Promise<T>,
): Promise<{ result: T; announcements: Announcement[] }> {
  const announcements: Announcement[] = [];
  const result = await work({ db, announce: (announcement) => announcements.push(announcement) });
  return { result, announcements };
}
