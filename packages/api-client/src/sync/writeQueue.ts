import type { Refusal } from '@hlm/shared';
import { STORED } from '../storage/names';
import { splitOffDependants } from './dependants';
import { idsIn, lostSeasonOf } from './keptSeason';
import { mustFitWhatIsShown, redirected, setAndOverlay, staysInView, withWrite } from './overlay';
import type { SyncContext } from './state';
import { withoutUndoneMove } from './undoneMoves';
import { nameOfRecord } from './recordNames';
import {
  idsCreatedBy,
  subjectIdOf,
  writeSchema,
  type Outbox,
  type QueuedWrite,
  type Write,
} from './writes';

/** An unsent season arrives under its latest label, since that decides whether it is a colleague's too. */
function relabelled(earlier: QueuedWrite, later: Write): QueuedWrite {
  const { write } = earlier;
  if (write.type !== 'createSeason' || later.type !== 'updateSeason') return earlier;
  const { label } = later.body;
  if (!label || later.id !== write.body.id) return earlier;
  return { ...earlier, write: { ...write, body: { ...write.body, label } } };
}

/** The writes that wait for the server, in order, and those it refused. */
export class WriteQueue {
  /** The ids that writes turned out not to use. An open screen may still hold one. */
  private readonly skipped: Record<string, string> = {};

  constructor(private readonly context: SyncContext) {}

  /** Throws the server's `Refusal` at once if the write breaks a rule, and then changes nothing. */
  add(teamId: string, write: Write): void {
    const { store, user } = this.context;
    const queued = redirected(this.stamp(teamId, write), this.skipped);
    mustFitWhatIsShown(store.getState(), queued, user);
    store.setState({
      teams: withWrite(store.getState(), queued, user),
      ...this.outboxWith(queued),
    });
    this.save();
  }

  /** Queues writes that the coach didn't type, and leaves it to the server to judge them. */
  append(teamId: string, writes: readonly Write[]): void {
    this.update({
      queue: [...this.outbox.queue, ...writes.map((write) => this.stamp(teamId, write))],
    });
  }

  /** Drops a write that has landed. `skipped` redirects later ones to records that were already there. */
  settle({ key }: QueuedWrite, skipped: Record<string, string> = {}): void {
    const { queue, refused } = this.outbox;
    Object.assign(this.skipped, skipped);
    const redirect = <Queued extends QueuedWrite>(queued: Queued) => redirected(queued, skipped);
    this.update({
      queue: queue.filter((other) => other.key !== key).map(redirect),
      refused: refused.map((entry) => ({
        ...redirect(entry),
        dependants: entry.dependants.map(redirect),
      })),
    });
  }

  /** All the writes to a deleted season, game or set of lines are set aside together. */
  setAside(queued: QueuedWrite, { status, message: reason, field }: Refusal): void {
    const { queue, refused, confirmed, keptSeasons } = this.context.store.getState();
    // A deleted player holds up nothing: lines leave a hole, and an import carries what it copies.
    const isAboutPlayer = ['updatePlayer', 'mergePlayers'].includes(queued.write.type);
    const isSubjectGone = status === 404 && !field && !isAboutPlayer;
    const lost =
      status === 404 ? lostSeasonOf({ teams: confirmed, keptSeasons }, queued) : undefined;
    const { dependants, rest } = splitOffDependants(
      queue.filter(({ key }) => key !== queued.key),
      [...idsCreatedBy(queued.write), ...(isSubjectGone ? [subjectIdOf(queued.write)] : [])],
      this.context.newId,
      lost ? idsIn(lost) : [],
    );
    const entry = { ...queued, reason, field, lostSeasonId: lost?.season.id, dependants };
    this.update({ queue: rest, refused: [...refused, entry] });
  }

  /** Queues a refused write again, as it was or fixed, with its dependants behind it. */
  retry(key: string, fixed?: Write): void {
    const entry = this.outbox.refused.find((other) => other.key === key);
    if (!entry) return;
    const queued = this.stamp(entry.teamId, fixed ?? entry.write);
    if (!fixed) queued.subjectName ??= entry.subjectName;
    this.update({
      queue: [...this.outbox.queue, queued, ...entry.dependants],
      refused: this.outbox.refused.filter((other) => other !== entry),
    });
  }

  discard(key: string): void {
    this.update({ refused: this.outbox.refused.filter((entry) => entry.key !== key) });
  }

  private get outbox(): Outbox {
    const { queue, refused } = this.context.store.getState();
    return { queue, refused };
  }

  /** A write that needs a set-aside player waits with them. Any other joins the queue. */
  private outboxWith(queued: QueuedWrite): Outbox {
    const { store, user, newId } = this.context;
    const { queue, confirmed } = store.getState();
    let { refused } = this.outbox;
    let sendable = [queued];
    for (const entry of refused.filter((other) => staysInView(other, confirmed, user))) {
      const heldIds = [entry, ...entry.dependants].flatMap(({ write }) => idsCreatedBy(write));
      const { dependants, rest } = splitOffDependants(sendable, heldIds, newId);
      const extended = { ...entry, dependants: [...entry.dependants, ...dependants] };
      refused = refused.map((other) => (other === entry ? extended : other));
      sendable = rest;
    }
    const waiting = withoutUndoneMove(queue, queued.write).map((earlier) =>
      relabelled(earlier, queued.write),
    );
    return { queue: [...waiting, ...sendable], refused };
  }

  private stamp(teamId: string, write: Write): QueuedWrite {
    const data = this.context.store.getState().teams[teamId];
    return {
      key: this.context.newId(),
      teamId,
      at: new Date().toISOString(),
      write: writeSchema.parse(write),
      subjectName: data && nameOfRecord(data, subjectIdOf(write)),
    };
  }

  private update(change: Partial<Outbox>): void {
    setAndOverlay(this.context, change);
    this.save();
  }

  private save(): void {
    void this.context.storage.write(STORED.outbox, this.outbox);
  }
}
