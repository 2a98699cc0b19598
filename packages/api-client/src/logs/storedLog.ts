import { entrySchema, gameSchema, type Entry } from '@hlm/shared';
import { z } from 'zod';
import { STORED } from '../storage/names';
import type { VersionedStorage } from '../storage/versionedStorage';
import { logRefusalSchema } from './deviceLog';

/** A tap rewrites only the last page, so it costs the same late in a game as early. */
const PAGE_ENTRIES = 25;
const pageSchema = entrySchema.array();

/** What the device knows of a stored log without reading it. */
export const logHeaderSchema = z.object({
  teamId: z.string(),
  game: gameSchema,
  /** This account made some of its entries. */
  isOwn: z.boolean(),
  /** In stored order, the entries before this many have reached the server. */
  sentCount: z.int(),
  refusal: logRefusalSchema.optional(),
  /** Set once the log is all sent and not being recorded. Until then it is never evicted. */
  cached: z.object({ digest: z.string(), usedAt: z.number() }).optional(),
});
export type LogHeader = z.infer<typeof logHeaderSchema>;

export interface StoredEntries {
  entries: Entry[];
  /** No page before the last is missing or short, as one is after a failed save. */
  isIntact: boolean;
}

/** One game's entries in storage, in pages, in the order that they reached the device. */
export class StoredLog {
  readonly entries: Entry[] = [];
  private savedCount = 0;
  private savedHeader = '';

  constructor(
    private readonly storage: VersionedStorage,
    public header: LogHeader,
  ) {}

  /** A cached log that has lost a page would show a wrong game, so it reads as empty. */
  async read(): Promise<StoredEntries> {
    const { cached, sentCount } = this.header;
    const names = await this.pageNames();
    const pages = await Promise.all(
      names.map((name) =>
        cached ? this.storage.readCache(name, pageSchema) : this.storage.read(name, pageSchema),
      ),
    );
    const entries = pages.flatMap((page) => page ?? []);
    const isIntact =
      entries.length >= sentCount &&
      pages.slice(0, -1).every((page) => page?.length === PAGE_ENTRIES) &&
      names.every((name, page) => name === STORED.logPage(this.header.game.id, page));
    return { entries: cached && !isIntact ? [] : entries, isIntact };
  }

  /** Notes that storage holds the entries and the header as they stand. */
  markSaved(): void {
    this.savedCount = this.entries.length;
    this.savedHeader = JSON.stringify(this.header);
  }

  save(header: LogHeader): void {
    // While it was a cache, any of its pages may have been evicted.
    if (this.header.cached && !header.cached) this.savedCount = 0;
    this.header = header;
    // A kill between two writes must not leave unsent entries under a header that calls them a cache.
    if (!header.cached) this.saveHeader();
    if (this.savedCount < this.entries.length) {
      const firstPage = Math.floor(this.savedCount / PAGE_ENTRIES);
      for (let page = firstPage; page * PAGE_ENTRIES < this.entries.length; page++) {
        const entries = this.entries.slice(page * PAGE_ENTRIES, (page + 1) * PAGE_ENTRIES);
        this.write(STORED.logPage(header.game.id, page), entries);
      }
      this.savedCount = this.entries.length;
    }
    if (header.cached) this.saveHeader();
  }

  /** The header goes last, so that no page is ever left without one. */
  async remove(): Promise<void> {
    const gameId = this.header.game.id;
    const pageCount = Math.ceil(
      Math.max(this.entries.length, this.header.sentCount) / PAGE_ENTRIES,
    );
    const names = Array.from({ length: pageCount }, (_, page) => STORED.logPage(gameId, page));
    await Promise.all([...names, STORED.log(gameId)].map((name) => this.storage.remove(name)));
  }

  private async pageNames(): Promise<string[]> {
    const prefix = STORED.logPages(this.header.game.id);
    return (await this.storage.names()).filter((name) => name.startsWith(prefix)).sort();
  }

  private saveHeader(): void {
    const text = JSON.stringify(this.header);
    if (text !== this.savedHeader) this.write(STORED.log(this.header.game.id), this.header);
    this.savedHeader = text;
  }

  private write(name: string, value: unknown): void {
    if (this.header.cached) void this.storage.writeCache(name, value);
    else void this.storage.write(name, value);
  }
}
