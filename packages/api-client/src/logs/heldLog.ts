import {
  EMPTY_LOG,
  isRecordedBy,
  withEntries,
  type Entry,
  type Game,
  type GameLog,
} from '@hlm/shared';
import type { SyncContext } from '../sync/state';
import { digestOfLog, type DeviceLog, type LogRefusal } from './deviceLog';
import { StoredLog, type LogHeader, type StoredEntries } from './storedLog';

/** One game's log on this device: its entries, which of them are unsent, and their saving. */
export class HeldLog {
  readonly teamId: string;
  game: Game;
  log: GameLog = EMPTY_LOG;
  refusal: LogRefusal | undefined;
  isOwn: boolean;
  usedAt: number;
  isLoaded: boolean;
  private readonly stored: StoredLog;
  private readonly ids = new Set<string>();
  private readonly unsent = new Map<string, Entry>();
  private loading?: Promise<void>;

  constructor(
    private readonly context: SyncContext,
    header: LogHeader,
    isStored: boolean,
  ) {
    this.stored = new StoredLog(context.storage, header);
    this.teamId = header.teamId;
    this.game = header.game;
    this.refusal = header.refusal;
    this.isOwn = header.isOwn;
    this.usedAt = header.cached?.usedAt ?? Date.now();
    this.isLoaded = !isStored;
  }

  get isEmpty(): boolean {
    return this.isLoaded && this.ids.size === 0;
  }

  /** The server has all of it, as far as is known, and this device is not recording it. */
  get isCache(): boolean {
    if (this.unsent.size > 0) return false;
    if (!this.isLoaded) return !!this.stored.header.cached;
    return !this.isBeingRecorded;
  }

  get isBeingRecorded(): boolean {
    return isRecordedBy(this.log, this.game.sessionId, this.context.deviceId);
  }

  get digest(): string {
    return this.isLoaded ? digestOfLog(this.log) : (this.stored.header.cached?.digest ?? '');
  }

  get unsentEntries(): Entry[] {
    return [...this.unsent.values()];
  }

  get shown(): DeviceLog {
    const { teamId, game, log, refusal } = this;
    return { teamId, game, log, refusal, hasUnsent: this.unsent.size > 0 };
  }

  load(): Promise<void> {
    if (this.isLoaded) return Promise.resolve();
    this.loading ??= this.stored
      .read()
      .then((stored) => this.takeStored(stored))
      .finally(() => (this.loading = undefined));
    return this.loading;
  }

  add(entries: readonly Entry[], from: 'device' | 'server'): void {
    const added = entries.filter(({ id }) => !this.ids.has(id) && this.ids.add(id));
    for (const entry of added) this.stored.entries.push(entry);
    this.log = withEntries(this.log, added);
    this.isOwn ||= added.some(({ userId }) => userId === this.context.user.id);
    if (added.length > 0) this.usedAt = Date.now();
    if (from === 'server') for (const { id } of entries) this.unsent.delete(id);
    else for (const entry of added) this.unsent.set(entry.id, entry);
  }

  /** Everything but `onServer` is to be sent, or sent again. */
  markUnsentExcept(onServer: readonly Entry[]): void {
    const sentIds = new Set(onServer.map(({ id }) => id));
    for (const entry of this.stored.entries)
      if (!sentIds.has(entry.id)) this.unsent.set(entry.id, entry);
  }

  /** Looking at a game that has no entries leaves nothing behind. */
  save(): void {
    if (!this.isLoaded || this.isEmpty) return;
    const { teamId, game, isOwn, refusal, usedAt } = this;
    const { entries } = this.stored;
    // From the end, where the unsent ones are.
    let sentCount = entries.length;
    for (let left = this.unsent.size; left > 0 && sentCount > 0;)
      if (this.unsent.has((entries[--sentCount] as Entry).id)) left--;
    const cached = this.isCache ? { digest: this.digest, usedAt } : undefined;
    this.stored.save({ teamId, game, isOwn, sentCount, refusal, cached });
  }

  remove(): Promise<void> {
    return this.stored.remove();
  }

  private takeStored({ entries, isIntact }: StoredEntries): void {
    const { cached, sentCount } = this.stored.header;
    const { usedAt } = this;
    this.add(entries, 'device');
    if (isIntact) {
      for (const { id } of cached ? entries : entries.slice(0, sentCount)) this.unsent.delete(id);
      this.stored.markSaved();
    }
    this.usedAt = usedAt;
    this.isLoaded = true;
  }
}
