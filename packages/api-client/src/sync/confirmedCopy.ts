import {
  applyChanges,
  COLLECTIONS,
  listedTeamSchema,
  Refusal,
  teamDataSchema,
  type ChangeSet,
  type TeamData,
} from '@hlm/shared';
import { isRefusal } from '../errors';
import { loadTeams, removeTeam, saveTeam } from '../storage/storedTeams';
import { setAndOverlay, withWrite } from './overlay';
import { tryEach } from './retryLoop';
import { omit, type SyncContext } from './state';
import type { QueuedWrite } from './writes';

/** A live game's progress arrives with every tap, and is not worth rewriting the whole team for. */
const isLiveProgress = (before: TeamData, after: TeamData, { changed }: ChangeSet) =>
  changed?.sessions?.every((session) => session.endedAt === null) &&
  before.team === after.team &&
  before.sessions.length === after.sessions.length &&
  COLLECTIONS.every((name) => name === 'sessions' || before[name] === after[name]);

interface Landed {
  answer: ChangeSet;
  queued?: QueuedWrite;
}

/** The server's word on each team. Nothing else changes it, and it changes nothing else. */
export class ConfirmedCopy {
  /** For each fetch under way, the answers that came since it began. Its snapshot may lack them. */
  private readonly fetches = new Set<Landed[]>();
  /** By team, the revision of a copy whose past was left out of storage. */
  private readonly partialAt = new Map<string, number | undefined>();

  constructor(
    private readonly context: SyncContext,
    private readonly listeners: {
      /** The team was deleted, or this account left it. A team that is merely missing may be back. */
      onTeamLeft: (teamId: string) => Promise<void>;
      onBehind: () => void;
      /** Runs before the new copy is saved over the old. */
      onReplaced: (before: TeamData | undefined, after: TeamData, isSnapshot: boolean) => void;
    },
  ) {}

  async load(): Promise<void> {
    const stored = await loadTeams(this.context.storage);
    for (const { data, partialAt } of stored) this.partialAt.set(data.team.id, partialAt);
    const confirmed = Object.fromEntries(stored.map(({ data }) => [data.team.id, data]));
    setAndOverlay(this.context, { confirmed });
  }

  isPartial(teamId: string): boolean {
    return this.partialAt.get(teamId) !== undefined;
  }

  /** False if the change set doesn't follow on from the copy, which then needs fetching. */
  async apply(changeSet: ChangeSet): Promise<boolean> {
    const before = this.get(changeSet.teamId);
    if (!before) return false;
    if (changeSet.revision <= before.revision) return true;
    if (changeSet.repeated || changeSet.revision > before.revision + 1) return false;
    const after = { ...applyChanges(before, changeSet), revision: changeSet.revision };
    const isMember = after.memberships.some(({ userId }) => userId === this.context.user.id);
    if (!isMember || after.team.deletedAt) {
      await Promise.all([
        this.listeners.onTeamLeft(changeSet.teamId),
        this.forget(changeSet.teamId),
      ]);
    } else if (isLiveProgress(before, after, changeSet)) this.show(after);
    else await this.keep(after);
    return true;
  }

  /** Makes the copy show a write that has landed, without waiting for a snapshot. */
  async takeAnswer(answer: ChangeSet, queued?: QueuedWrite): Promise<void> {
    for (const answers of this.fetches) answers.push({ queued, answer });
    if (await this.apply(answer)) return;
    this.listeners.onBehind();
    const data = this.withLanded(this.get(answer.teamId), { answer, queued });
    if (data) await this.keep(data);
  }

  /** Brings the copy up to the answer of a call that was not queued. */
  async catchUp(changeSet: ChangeSet): Promise<void> {
    if (!(await this.apply(changeSet))) await this.fetch(changeSet.teamId);
  }

  /**
   * Fetches every team that has changed, so that each one opens later with no signal. A past that
   * storage had no room for is fetched only for a team that is in use.
   */
  async refresh(
    onServerTime: (serverMs: number) => void,
    isInUse: (teamId: string) => boolean,
  ): Promise<void> {
    const { store, http } = this.context;
    const knownIds = Object.keys(store.getState().confirmed);
    const listed = await http.request(listedTeamSchema.array(), {
      url: '/teams',
      onServerTime: onServerTime,
    });
    if (store.getState().connection === 'offline') store.setState({ connection: 'connecting' });
    for (const teamId of knownIds) {
      if (!listed.some(({ id }) => id === teamId)) await this.forget(teamId);
    }
    await tryEach(listed, async ({ id, revision }) => {
      const held = (isInUse(id) ? undefined : this.partialAt.get(id)) ?? this.get(id)?.revision;
      if (held !== revision) await this.fetch(id);
    });
    if (store.getState().connection === 'connecting') store.setState({ connection: 'online' });
  }

  async forget(teamId: string): Promise<void> {
    this.partialAt.delete(teamId);
    setAndOverlay(this.context, {
      confirmed: omit(this.context.store.getState().confirmed, teamId),
    });
    await removeTeam(this.context.storage, teamId);
  }

  async fetch(teamId: string): Promise<void> {
    const before = this.get(teamId);
    const answers: Landed[] = [];
    this.fetches.add(answers);
    try {
      let data = await this.context.http.request(teamDataSchema, {
        url: `/teams/${teamId}/snapshot`,
      });
      const current = this.get(teamId);
      // A lower revision is the truth on a replaced server, unless a push overtook the fetch.
      const hasMoved = current?.revision !== before?.revision;
      if (hasMoved && data.revision <= (current?.revision ?? Infinity)) return;
      for (const { queued, answer } of answers) {
        if (answer.teamId === teamId && answer.revision > data.revision)
          data = this.withLanded(data, { answer, queued }) ?? data;
      }
      await this.keep(data, true);
    } catch (error) {
      if (!isRefusal(error, 404)) throw error;
      await this.forget(teamId);
    } finally {
      this.fetches.delete(answers);
    }
  }

  /** The revision stays as it was, so the copy still counts as behind. */
  private withLanded(data: TeamData | undefined, { answer, queued }: Landed) {
    if (data && !answer.repeated) return applyChanges(data, answer);
    if (!queued) return data;
    const teams = data ? { [queued.teamId]: data } : {};
    try {
      return withWrite({ teams }, queued, this.context.user)[queued.teamId];
    } catch (error) {
      if (error instanceof Refusal) return data;
      throw error;
    }
  }

  private get(teamId: string): TeamData | undefined {
    return this.context.store.getState().confirmed[teamId];
  }

  private show(data: TeamData): void {
    setAndOverlay(this.context, {
      confirmed: { ...this.context.store.getState().confirmed, [data.team.id]: data },
    });
  }

  private keep(data: TeamData, isSnapshot = false): Promise<void> {
    const before = this.get(data.team.id);
    this.partialAt.delete(data.team.id);
    this.show(data);
    this.listeners.onReplaced(before, data, isSnapshot);
    const { storage, store } = this.context;
    const gamesInUse = Object.values(store.getState().logs)
      .filter(({ game, hasUnsent }) => hasUnsent || game.status === 'live')
      .map(({ game }) => game);
    return saveTeam(storage, data, gamesInUse);
  }
}
