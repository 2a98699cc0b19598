import {
  allIdsOf,
  gameInput,
  idsOf,
  may,
  type Game,
  type RestoreInput,
  type TeamData,
} from '@hlm/shared';
import type { GameLogs } from '../logs/gameLogs';
import { creationOf } from '../logs/logStatus';
import { STORED } from '../storage/names';
import { copyOfSeason, idsIn, keptSeasonSchema, lostSeasonOf, type KeptSeason } from './keptSeason';
import type { SyncContext } from './state';
import type { WriteQueue } from './writeQueue';
import { subjectIdOf, type Write } from './writes';

/**
 * Holds on to a season that work on this device needs, once the confirmed copy has lost it: to a
 * colleague's delete, to a backup that was restored, or to a sign-out.
 */
export class SeasonKeeper {
  constructor(
    private readonly context: SyncContext,
    private readonly queue: WriteQueue,
    private readonly logs: GameLogs,
  ) {}

  async load(): Promise<void> {
    const { storage, store } = this.context;
    const keptSeasons = await storage.read(STORED.keptSeasons, keptSeasonSchema.array());
    store.setState({ keptSeasons: keptSeasons ?? [] });
  }

  /** Keeps the seasons in use that `after` lacks, and lets go of those that it has. */
  keepLost(before: TeamData | undefined, after?: TeamData): void {
    if (before?.seasons === after?.seasons) return;
    const [thereIds, formerIds] = [idsOf(after?.seasons ?? []), idsOf(before?.seasons ?? [])];
    const lost = before?.seasons
      .filter(({ id }) => !thereIds.includes(id))
      .map((season) => this.withGamesInUse(copyOfSeason(before, season)));
    const still = this.kept.filter(
      ({ season }) => ![...thereIds, ...formerIds].includes(season.id),
    );
    this.keep([...still, ...(lost ?? [])]);
  }

  dropUnused(): void {
    this.keep(this.kept);
  }

  /**
   * Offers the server the players that a snapshot lacks, from seasons whose games this device could
   * refill. Only the server can tell whether they were deleted. True if anything was queued.
   */
  refillPlayers(before: TeamData | undefined, snapshot: TeamData): boolean {
    const teamId = snapshot.team.id;
    const member = snapshot.memberships.find(({ userId }) => userId === this.context.user.id);
    if (!member || !may(member.role, 'edit')) return false;
    const knownIds = new Set(snapshot.players.flatMap(allIdsOf));
    const copies = before
      ? before.seasons.map((season) => copyOfSeason(before, season))
      : this.kept.filter(({ season }) => season.teamId === teamId);
    const writes = copies.flatMap((copy): Write[] => {
      const players = copy.players.filter(({ id }) => !knownIds.has(id));
      if (players.length === 0 || this.logsOf(copy).length === 0) return [];
      return [
        { type: 'restoreSeason', body: { season: copy.season, players, unlessDeleted: true } },
      ];
    });
    if (writes.length > 0) this.queue.append(teamId, writes);
    return writes.length > 0;
  }

  /** Queues what waited for a season that is back, whoever brought it. True if there was any. */
  resumeWaiting({ seasons }: TeamData): boolean {
    const { refused } = this.context.store.getState();
    const waiting = refused.filter((entry) => seasons.some(({ id }) => id === entry.lostSeasonId));
    for (const { key } of waiting) this.queue.retry(key);
    return waiting.length > 0;
  }

  /** Queues the season with its players and lines, then the games in use, then all that waited on it. */
  bringBack(lost: KeptSeason): void {
    const state = this.context.store.getState();
    const { teamId, id } = lost.season;
    const unsent = this.logsOf(lost).filter(({ isCache }) => !isCache);
    const games = new Map(
      [...lost.games, ...unsent.map(({ game }) => game)].map((game) => [game.id, game]),
    );
    const creations = [...games.values()]
      .filter((game) => !creationOf(state, game.id))
      .flatMap((game) => writesMaking(game, idsOf(lost.lineConfigs)));
    const waiting = state.refused.filter((entry) => lostSeasonOf(state, entry)?.season.id === id);
    this.queue.append(teamId, [
      { type: 'restoreSeason', body: restoreInputOf(lost) },
      ...creations,
    ]);
    for (const { key } of waiting) this.queue.retry(key);
    for (const held of unsent) {
      held.refusal = undefined;
      this.logs.publish(held);
    }
  }

  private get kept(): KeptSeason[] {
    return this.context.store.getState().keptSeasons;
  }

  private logsOf({ season }: KeptSeason) {
    return this.logs.all().filter((held) => held.game.seasonId === season.id && !held.isEmpty);
  }

  private subjectIds(): Set<string> {
    const { queue, refused } = this.context.store.getState();
    const unsent = [...queue, ...refused.flatMap((entry) => [entry, ...entry.dependants])];
    return new Set(unsent.map(({ write }) => subjectIdOf(write)));
  }

  /** Other games are not brought back, since their recordings are gone. Nor are their own lines. */
  private withGamesInUse(copy: KeptSeason): KeptSeason {
    const edited = this.subjectIds();
    const games = copy.games.filter(({ id }) => edited.has(id));
    const inUse = [...games, ...this.logsOf(copy).map(({ game }) => game)];
    const lineConfigs = copy.lineConfigs.filter(
      ({ id, madeForGameId }) =>
        !madeForGameId || edited.has(id) || inUse.some((game) => game.lineConfigId === id),
    );
    return { ...copy, games, lineConfigs };
  }

  private keep(copies: KeptSeason[]): void {
    if (copies.length + this.kept.length === 0) return;
    const subjectIds = this.subjectIds();
    const keptSeasons = copies.filter(
      (copy) => this.logsOf(copy).length > 0 || idsIn(copy).some((id) => subjectIds.has(id)),
    );
    const { kept } = this;
    if (keptSeasons.length === kept.length && keptSeasons.every((copy) => kept.includes(copy)))
      return;
    const { storage, store } = this.context;
    store.setState({ keptSeasons });
    if (keptSeasons.length === 0) void storage.remove(STORED.keptSeasons);
    else void storage.write(STORED.keptSeasons, keptSeasons);
  }
}

const restoreInputOf = ({ season, players, lineConfigs }: KeptSeason): RestoreInput => ({
  season,
  players,
  lineConfigs: lineConfigs.map((config) => ({
    ...config,
    sourceId: config.sourceId ?? undefined,
    madeForGameId: config.madeForGameId ?? undefined,
  })),
});

function writesMaking(game: Game, lineIds: readonly string[]): Write[] {
  const { id, absentIds, callUps } = game;
  const lineConfigId = lineIds.find((other) => other === game.lineConfigId);
  const absent = Object.fromEntries(absentIds.map((playerId) => [playerId, true]));
  return [
    { type: 'createGame', body: gameInput.parse({ ...game, lineConfigId }) },
    { type: 'updateGame', id, body: { absent, callUps } },
  ];
}
