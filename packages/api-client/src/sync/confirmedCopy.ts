import {
  applyChanges,
  COLLECTIONS,
  listedTeamSchema,
  teamDataSchema,
  type ChangeSet,
  type TeamData,
} from '@hlm/shared';
import { isRefusal } from '../http';
import { STORED } from '../storage/names';
import { setAndOverlay } from './overlay';
import { omit, type SyncContext } from './state';

/** A live game's progress arrives with every tap, and is not worth rewriting the whole team for. */
const isLiveProgress = (before: TeamData, after: TeamData, { changed }: ChangeSet) =>
  changed?.sessions?.every((session) => session.endedAt === null) &&
  before.team === after.team &&
  before.sessions.length === after.sessions.length &&
  COLLECTIONS.every((name) => name === 'sessions' || before[name] === after[name]);

/** The server's word on each team. Nothing else changes it, and it changes nothing else. */
export class ConfirmedCopy {
  constructor(
    private readonly context: SyncContext,
    private readonly onTeamGone: (teamId: string) => Promise<void>,
  ) {}

  /** False if the change set doesn't follow on from the copy, which then needs fetching. */
  async apply(changeSet: ChangeSet): Promise<boolean> {
    const before = this.get(changeSet.teamId);
    if (!before) return false;
    if (changeSet.revision <= before.revision) return true;
    if (changeSet.repeated || changeSet.revision > before.revision + 1) return false;
    const after = { ...applyChanges(before, changeSet), revision: changeSet.revision };
    const isMember = after.memberships.some(({ userId }) => userId === this.context.user.id);
    if (!isMember || after.team.deletedAt) await this.forget(changeSet.teamId);
    else if (isLiveProgress(before, after, changeSet)) this.show(after);
    else await this.keep(after);
    return true;
  }

  /** Brings the copy up to a write's answer. */
  async catchUp(changeSet: ChangeSet): Promise<void> {
    if (!(await this.apply(changeSet))) await this.fetch(changeSet.teamId);
  }

  /** Fetches every team that has changed, so that each one opens later with no signal. */
  async refresh(): Promise<void> {
    const knownIds = Object.keys(this.context.store.getState().confirmed);
    const listed = await this.context.http.request(listedTeamSchema.array(), { url: '/teams' });
    for (const teamId of knownIds) {
      if (!listed.some(({ id }) => id === teamId)) await this.forget(teamId);
    }
    for (const { id, revision } of listed) {
      if (this.get(id)?.revision !== revision) await this.fetch(id);
    }
  }

  async forget(teamId: string): Promise<void> {
    setAndOverlay(this.context, {
      confirmed: omit(this.context.store.getState().confirmed, teamId),
    });
    await this.context.storage.remove(STORED.team(teamId));
    await this.onTeamGone(teamId);
  }

  private async fetch(teamId: string): Promise<void> {
    const before = this.get(teamId);
    try {
      const data = await this.context.http.request(teamDataSchema, {
        url: `/teams/${teamId}/snapshot`,
      });
      const current = this.get(teamId);
      // A lower revision is the truth after a restored backup, unless a push overtook the fetch.
      const isOvertaken = current !== before && data.revision <= (current?.revision ?? Infinity);
      if (!isOvertaken) await this.keep(data);
    } catch (error) {
      if (!isRefusal(error, 404)) throw error;
      await this.forget(teamId);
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

  private keep(data: TeamData): Promise<void> {
    this.show(data);
    return this.context.storage.write(STORED.team(data.team.id), data);
  }
}
