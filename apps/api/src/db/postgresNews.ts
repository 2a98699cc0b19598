import type { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { Client, type ClientConfig } from 'pg';
import type { Announcement, News } from './storage';
import type { Db } from './tables';

const CHANNEL = 'announcements';
const PART_LENGTH = 7900;
const CHECK_EVERY_MS = 1000;
const CHECK_TIMEOUT_MS = 10_000;

/**
 * A NOTIFY holds under 8,000 bytes, so news goes in parts that count down to 0. PostgreSQL delivers
 * a transaction's parts together and in order, and no copy of a player's name is left in a table.
 */
export async function notify(db: Db, announcements: Announcement[]): Promise<void> {
  const text = Buffer.from(JSON.stringify(announcements)).toString('base64');
  const count = Math.ceil(text.length / PART_LENGTH);
  for (let index = 0; index < count; index++) {
    const part = text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
    await sql`select pg_notify(${CHANNEL}, ${`${count - 1 - index} ${part}`})`.execute(db);
  }
}

async function connectListener(config: ClientConfig, news: EventEmitter<News>): Promise<Client> {
  const client = new Client({ ...config, query_timeout: CHECK_TIMEOUT_MS });
  let text = '';
  client.on('notification', ({ payload = '' }) => {
    const [partsLeft, part] = payload.split(' ');
    text += part;
    if (partsLeft !== '0') return;
    const announcements: Announcement[] = JSON.parse(Buffer.from(text, 'base64').toString());
    text = '';
    for (const announcement of announcements) news.emit('announcement', announcement);
  });
  // The next check finds the connection broken, and replaces it.
  client.on('error', () => undefined);
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Relays every instance's announcements to `news`, until the returned function is called. */
export async function listen(
  config: ClientConfig,
  news: EventEmitter<News>,
): Promise<() => Promise<void>> {
  let client = await connectListener(config, news);
  let checking: Promise<void> | undefined;

  async function check() {
    try {
      await client.query('select 1');
    } catch {
      await client.end();
      client = await connectListener(config, news);
      news.emit('gap');
    }
  }

  const timer = setInterval(() => {
    checking ??= check()
      .catch(() => void news.emit('gap'))
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS);

  return async () => {
    clearInterval(timer);
    await checking;
    await client.end();
  };
}
