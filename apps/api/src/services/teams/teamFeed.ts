import { SOCKET_CLOSE, type ChangeSet, type SocketPush } from '@hlm/shared';
import type { Announcement } from '../../db/storage';
import type { Context } from '../context';
import { readTeam } from './teamAccess';
import { digest, identify } from '../accounts/tokens';

export interface Line {
  send(text: string): void;
  close(code: number): void;
}

interface Follower {
  line: Line;
  tokenHash: string;
  /** Set once the follower is admitted. */
  seat?: { membershipId: string; revision: number };
  /** What was announced while their token was being checked. */
  held: ChangeSet[];
}

/** WebSocket's "try again later". */
export const TRY_AGAIN = 1013;

/** Passes each team's change sets to this instance's sockets. */
export class TeamFeed {
  private readonly followersByTeam = new Map<string, Set<Follower>>();

  constructor(private readonly context: Context) {
    context.storage.news.on('announcement', (announcement) => this.hear(announcement));
    // Devices reconnect, are checked again, and refetch what they missed.
    context.storage.news.on('gap', () =>
      this.everyone().forEach(({ line }) => line.close(TRY_AGAIN)),
    );
  }

  /** Listens before checking the token, so that nothing falls between the check and the first push. */
  follow(teamId: string, token: string, line: Line) {
    const follower: Follower = { line, tokenHash: digest(token), held: [] };
    const followers = this.followersByTeam.get(teamId) ?? new Set();
    this.followersByTeam.set(teamId, followers.add(follower));
    return {
      admitted: this.admit(follower, teamId, token),
      beat: () => beat(follower),
      leave: () => {
        followers.delete(follower);
        if (followers.size === 0) this.followersByTeam.delete(teamId);
      },
    };
  }

  private async admit(follower: Follower, id: string, token: string): Promise<void> {
    const caller = await identify(this.context.storage.db, token);
    follower.seat = await readTeam(
      this.context,
      { caller, anchor: { table: 'teams', id }, needs: 'read' },
      ({ member, revision }) => ({ membershipId: member.id, revision }),
    );
    beat(follower);
    for (const changeSet of follower.held.splice(0)) {
      push(follower, changeSet, JSON.stringify(changeSet));
    }
  }

  private everyone(): Follower[] {
    return [...this.followersByTeam.values()].flatMap((followers) => [...followers]);
  }

  private hear(announcement: Announcement): void {
    if ('revokedTokenHashes' in announcement) {
      const revoked = new Set(announcement.revokedTokenHashes);
      for (const { tokenHash, line } of this.everyone()) {
        if (revoked.has(tokenHash)) line.close(SOCKET_CLOSE.signedOut);
      }
      return;
    }
    const { changeSet } = announcement;
    const followers = this.followersByTeam.get(changeSet.teamId);
    if (!followers) return;
    const text = JSON.stringify(changeSet);
    for (const follower of followers) push(follower, changeSet, text);
  }
}

function beat({ line, seat }: Follower): void {
  if (!seat) return;
  line.send(JSON.stringify({ type: 'heartbeat', revision: seat.revision } satisfies SocketPush));
}

function push({ line, seat, held }: Follower, changeSet: ChangeSet, text: string): void {
  if (!seat) return void held.push(changeSet);
  if (changeSet.revision <= seat.revision) return;
  seat.revision = changeSet.revision;
  line.send(text);
  const removed = changeSet.removed?.memberships?.includes(seat.membershipId);
  if (removed || changeSet.changed?.team?.deletedAt) line.close(SOCKET_CLOSE.notMember);
}
