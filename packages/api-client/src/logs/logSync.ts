import {
  changeSetSchema,
  gameLogSchema,
  groupBy,
  may,
  type ChangeSet,
  type Entry,
  type LogUpload,
  type Refusal,
} from '@hlm/shared';
import { isFinal, isRefusal } from '../errors';
import type { ConfirmedCopy } from '../sync/confirmedCopy';
import { tryEach } from '../sync/retryLoop';
import type { SyncContext } from '../sync/state';
import { gameDigestOf, isMissingFrom, type LogRefusal } from './deviceLog';
import type { GameLogs } from './gameLogs';
import type { HeldLog } from './heldLog';
import { creationOf, REFUSALS } from './logStatus';
import { gameInputFor } from './movedLog';

/** About 500 taps. It keeps a request under the server's limits on bytes and on list items. */
const VALUES_PER_REQUEST = 10_000;
const LIVE_GAMES_FOLLOWED = 2;

/** Brings each log and the server's to their union. It waits for no queued write but its game's own. */
export class LogSync {
  /** By game, the server's digest that was last compared entry by entry. */
  private readonly compared = new Map<string, string>();
  /** By game, how things stood when the server last said no. It is asked again once they change. */
  private readonly refusedWhen = new Map<string, string>();

  constructor(
    private readonly context: SyncContext,
    private readonly logs: GameLogs,
    private readonly confirmed: ConfirmedCopy,
  ) {}

  syncAll(watchedTeamId: string | undefined): Promise<void> {
    this.context.storage.retryUnsaved({ withCaches: false });
    if (watchedTeamId) this.followLiveGames(watchedTeamId);
    const unsentFirst = this.logs.all().sort((a, b) => Number(a.isCache) - Number(b.isCache));
    for (const held of unsentFirst) this.logs.publish(held);
    return tryEach(unsentFirst, (held) => this.sync(held));
  }

  /** The next sync asks again about everything that was refused. */
  forgetRefusals(): void {
    this.refusedWhen.clear();
  }

  /** A log that is not loaded lets a push pass, and its digest then shows it to be behind. */
  takePush({ entries }: ChangeSet): void {
    const held = entries && this.logs.get(entries.gameId);
    if (!held?.isLoaded || !entries?.added) return;
    this.compared.delete(entries.gameId);
    void this.logs.add(held, entries.added, 'server');
  }

  /** Rejects only if the server is known to have more, and it can't be fetched. */
  async catchUp(held: HeldLog): Promise<void> {
    const { sessions } = this.standingOf(held);
    if (sessions.some((session) => isMissingFrom(held.log, session)))
      await this.fetchIfDifferent(held);
  }

  private async fetchIfDifferent(held: HeldLog): Promise<void> {
    const { digest, isListed } = this.standingOf(held);
    if (!isListed || digest === held.digest || digest === this.compared.get(held.game.id)) return;
    await this.fetch(held);
    this.compared.set(held.game.id, digest);
  }

  private followLiveGames(teamId: string): void {
    const live = (this.context.store.getState().teams[teamId]?.games ?? [])
      .filter(({ status }) => status === 'live')
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
    for (const game of live.slice(-LIVE_GAMES_FOLLOWED)) this.logs.hold(teamId, game);
  }

  private standingOf({ teamId, game }: HeldLog) {
    const data = this.context.store.getState().confirmed[teamId];
    const role = data?.memberships.find(({ userId }) => userId === this.context.user.id)?.role;
    const isListed = !!data?.games.some(({ id }) => id === game.id);
    const sessions = data?.sessions.filter(({ gameId }) => gameId === game.id) ?? [];
    return {
      data,
      sessions,
      isListed,
      mayEdit: !!role && may(role, 'edit'),
      digest: gameDigestOf(sessions),
      key: `${role}/${isListed}`,
    };
  }

  private async sync(held: HeldLog): Promise<void> {
    const gameId = held.game.id;
    const { isListed, key } = this.standingOf(held);
    if (this.logs.get(gameId) !== held || this.context.isClosed()) return;
    if (!isListed && (held.isEmpty || creationOf(this.context.store.getState(), gameId))) return;
    try {
      if (this.refusedWhen.get(gameId) === key) return await this.fetchIfDifferent(held);
      if (!isListed) await this.fetch(held);
      await this.upload(held);
      // Taps that came during the upload are no reason to fetch. They go after the next lull.
      if (held.shown.hasUnsent) return;
      await this.fetchIfDifferent(held);
      await this.upload(held);
    } catch (error) {
      if (!isFinal(error)) throw error;
      await this.takeRefusal(held, error);
      if (held.refusal) this.refusedWhen.set(gameId, this.standingOf(held).key);
    }
  }

  private async fetch(held: HeldLog): Promise<void> {
    const url = `/games/${held.game.id}/log`;
    const { entries } = await this.context.http.request(gameLogSchema, { url });
    await held.load();
    held.add(entries, 'server');
    if (this.standingOf(held).mayEdit) held.markUnsentExcept(entries);
    if (!held.shown.hasUnsent) held.refusal = undefined;
    this.logs.publish(held);
  }

  private async upload(held: HeldLog): Promise<void> {
    const gameId = held.game.id;
    for (const entries of batchesOf(held.unsentEntries)) {
      const data: LogUpload = { gameId, entries };
      const url = `/sessions/${entries[0]?.sessionId}`;
      const answer = await this.context.http.request(changeSetSchema, { method: 'PUT', url, data });
      await this.confirmed.takeAnswer(answer);
      this.compared.delete(gameId);
      held.refusal = undefined;
      await this.logs.add(held, entries, 'server');
    }
  }

  private async takeRefusal(held: HeldLog, error: Refusal): Promise<void> {
    await held.load();
    if (error.status === 403) return this.refuse(held, REFUSALS.roleLost);
    if (![404, 410].includes(error.status))
      return this.refuse(held, { cause: 'other', reason: error.message });
    if (error.status === 410 && held.isCache) return this.logs.remove(held);
    await this.confirmed.fetch(held.teamId);
    const { data, mayEdit, isListed } = this.standingOf(held);
    if (data && error.status === 404 && mayEdit) {
      if (!isListed) await this.putGameBack(held);
      return;
    }
    if (held.isCache && !held.isOwn) return this.logs.remove(held);
    // The server has none of it now, so this may be the last copy.
    held.markUnsentExcept([]);
    const cause = !data ? 'teamGone' : error.status === 410 ? 'gameDeleted' : 'roleLost';
    this.refuse(held, REFUSALS[cause]);
  }

  /** The server was restored to before the game existed. A colleague may be putting it back too. */
  private async putGameBack(held: HeldLog): Promise<void> {
    const { data } = this.standingOf(held);
    // Its season may be on its way back too.
    const isSeasonQueued = this.context.store
      .getState()
      .queue.some(
        ({ write }) =>
          write.type === 'restoreSeason' && write.body.season.id === held.game.seasonId,
      );
    if (!data || isSeasonQueued) return;
    held.markUnsentExcept([]);
    this.logs.publish(held);
    try {
      const request = { method: 'POST', url: '/games', data: gameInputFor(data, held.game) };
      await this.confirmed.takeAnswer(await this.context.http.request(changeSetSchema, request));
    } catch (error) {
      if (isRefusal(error, 409)) await this.confirmed.fetch(held.teamId);
      else if (isFinal(error)) this.refuse(held, { cause: 'other', reason: error.message });
      else throw error;
    }
  }

  private refuse(held: HeldLog, refusal: LogRefusal): void {
    held.refusal = refusal;
    this.logs.publish(held);
  }
}

const countValues = (entry: Entry) => JSON.stringify(entry).split(/[,[]/).length;

/** Each request carries entries of one session. */
function batchesOf(entries: readonly Entry[]): Entry[][] {
  const batches: Entry[][] = [];
  for (const own of groupBy(entries, ({ sessionId }) => sessionId).values()) {
    let room = 0;
    for (const entry of own) {
      const values = countValues(entry);
      if (values > room) {
        batches.push([]);
        room = VALUES_PER_REQUEST;
      }
      batches.at(-1)?.push(entry);
      room -= values;
    }
  }
  return batches;
}
