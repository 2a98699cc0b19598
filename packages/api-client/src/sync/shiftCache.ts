import { sessionDetailSchema, type SessionDetail } from '@hlm/shared';
import { z } from 'zod';
import { isRefusal } from '../errors';
import { STORED } from '../storage/names';
import { omit, type SyncContext } from './state';

// A shift is about 200 bytes. Android gives an app 6 MB in all, and about 2 MB a key.
const SHIFTS_KEPT = 7000;
const SHIFTS_KEPT_PER_GAME = 4500;
/** What a session weighs besides its shifts. */
const SESSION_AS_SHIFTS = 10;

const detailsSchema = sessionDetailSchema.array();
const indexSchema = z.array(z.object({ teamId: z.string(), gameId: z.string(), shifts: z.int() }));
type Index = z.infer<typeof indexSchema>;

/** The shifts of the games looked at most recently. Any other game's are fetched when opened. */
export class ShiftCache {
  private index: Index = [];

  constructor(private readonly context: SyncContext) {}

  async open(): Promise<void> {
    this.index = (await this.context.storage.readCache(STORED.shiftCacheIndex, indexSchema)) ?? [];
  }

  /** Shows what the device has, then fetches if the server has a newer version of any session. */
  async load(teamId: string, gameId: string): Promise<void> {
    const { store, storage } = this.context;
    if (!store.getState().fetchedSessions[gameId]) {
      this.show(gameId, (await storage.readCache(STORED.shifts(gameId), detailsSchema)) ?? []);
    }
    const { confirmed, fetchedSessions, recordings } = store.getState();
    const held = [
      ...(fetchedSessions[gameId] ?? []),
      ...Object.values(recordings).map(({ recording, version }) => ({ id: recording.id, version })),
    ];
    const isBehind = confirmed[teamId]?.sessions.some(
      (session) =>
        session.gameId === gameId &&
        !held.some(({ id, version }) => id === session.id && version >= session.version),
    );
    if (isBehind) await this.fetch(teamId, gameId);
  }

  async fetch(teamId: string, gameId: string): Promise<void> {
    try {
      const details = this.show(
        gameId,
        await this.context.http.request(detailsSchema, { url: `/games/${gameId}/sessions` }),
      );
      const shifts = details.reduce(
        (count, detail) => count + detail.shifts.length + SESSION_AS_SHIFTS,
        0,
      );
      if (shifts > SHIFTS_KEPT_PER_GAME) return;
      let total = 0;
      const newestFirst = [
        { teamId, gameId, shifts },
        ...this.index.filter((entry) => entry.gameId !== gameId),
      ];
      await this.keepOnly(newestFirst.filter((entry) => (total += entry.shifts) <= SHIFTS_KEPT));
      await this.context.storage.writeCache(STORED.shifts(gameId), details);
    } catch (error) {
      if (!isRefusal(error, 404)) throw error;
    }
  }

  forgetTeam(teamId: string): Promise<void> {
    return this.keepOnly(this.index.filter((entry) => entry.teamId !== teamId));
  }

  /** Two fetches can answer out of order, so each session keeps its newest version. */
  private show(gameId: string, details: SessionDetail[]): SessionDetail[] {
    const { fetchedSessions } = this.context.store.getState();
    const newest = new Map<string, SessionDetail>();
    for (const detail of [...(fetchedSessions[gameId] ?? []), ...details]) {
      if (detail.version >= (newest.get(detail.id)?.version ?? 0)) newest.set(detail.id, detail);
    }
    const shown = [...newest.values()];
    this.context.store.setState({ fetchedSessions: { ...fetchedSessions, [gameId]: shown } });
    return shown;
  }

  private async keepOnly(index: Index): Promise<void> {
    const { store, storage } = this.context;
    const dropped = this.index.filter(
      ({ gameId }) => !index.some((entry) => entry.gameId === gameId),
    );
    this.index = index;
    for (const { gameId } of dropped) {
      store.setState(({ fetchedSessions }) => ({ fetchedSessions: omit(fetchedSessions, gameId) }));
      void storage.remove(STORED.shifts(gameId));
    }
    await storage.write(STORED.shiftCacheIndex, index);
  }
}
