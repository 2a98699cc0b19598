import {
  changeSetSchema,
  hasEnded,
  progressOf,
  replay,
  shiftChanges,
  wholeSeconds,
  type ChangeSet,
  type Game,
  type GameState,
  type Recording,
  type SessionUpload,
} from '@hlm/shared';
import { isRefusal } from '../errors';
import { STORED } from '../storage/names';
import { setAndOverlay } from './overlay';
import { withIdsReplaced } from './recordingIds';
import { isUploaded, omit, type DeviceRecording, type SyncContext } from './state';
import type { WriteQueue } from './writeQueue';

/** How many uploaded games keep their taps, so that their summaries open with no signal. */
const FINISHED_KEPT = 10;
const A_YEAR_SEC = 365 * 24 * 3600;

/** The games recorded on this device, and their way to the server. */
export class Recordings {
  /** By key, the state whose shifts the server is known to hold. Without it an upload is whole. */
  private readonly acknowledged = new Map<string, GameState>();

  constructor(
    private readonly context: SyncContext,
    private readonly queue: WriteQueue,
  ) {}

  /** A fresh recording stays at version 0, unknown to the server, until its first tap. */
  begin(teamId: string, game: Game, recording: Recording): void {
    const local = { key: recording.id, teamId, game, recording, version: 0, uploadedVersion: 0 };
    if (recording.continues) this.keepForUpload({ ...local, version: 1 });
    else void this.keep(local);
  }

  /** Someone who only looked at game mode leaves no live game behind. */
  removeIfUntapped(key: string): void {
    if (this.get(key)?.version === 0) void this.remove(key);
  }

  /** Saves the recording. If more than the time seen has changed, it is queued for upload too. */
  update(key: string, recording: Recording): void {
    const before = this.get(key);
    if (!before) return;
    const hasNewFormat = before.version > 0 && recording.opening !== before.recording.opening;
    if (recording.taps === before.recording.taps && !hasNewFormat) {
      void this.keep({ ...before, recording });
      return;
    }
    // Rising with the time too keeps it above the server's, should a save be lost to a full disk.
    const ageSec = Math.min(wholeSeconds(recording.seenAt - recording.opening.at), A_YEAR_SEC);
    this.keepForUpload({ ...before, recording, version: Math.max(before.version + 1, ageSec) });
  }

  /** Covers a kill between saving a recording and saving the queue. */
  queueUnsent(): void {
    for (const local of this.all().filter((other) => !isUploaded(other))) {
      this.queue.addUpload(local.teamId, local.game.id, local.key);
    }
  }

  needsUpload(key: string): boolean {
    const local = this.get(key);
    return local !== undefined && !isUploaded(local);
  }

  /** Sends what has changed, in one request. */
  async upload(key: string, catchUp: (answer: ChangeSet) => Promise<void>): Promise<void> {
    const sent = this.get(key);
    if (!sent) return;
    // Sent unsaved, a kill would let a later tap reuse this version, and the server would ignore it.
    await this.context.storage.saved();
    const { id, ...progress } = progressOf(sent.recording, Date.now());
    const [current, known] = [replay(sent.recording), this.acknowledged.get(key)];
    this.acknowledged.delete(key);
    const data: SessionUpload = {
      ...progress,
      ...shiftChanges(id, current, known),
      version: sent.version,
      whole: !known,
    };
    try {
      const answer = await this.context.http.request(changeSetSchema, {
        method: 'PUT',
        url: `/sessions/${id}`,
        data,
      });
      await catchUp(answer);
      this.acknowledged.set(key, current);
      await this.change(key, (local) => ({ ...local, uploadedVersion: sent.version }));
      await this.evictFinished();
    } catch (error) {
      if (!isRefusal(error, 409) || error.field !== 'version') throw error;
      // A colleague has corrected this session. Both are kept: this one goes on under a new id.
      await this.change(key, (local) => ({
        ...local,
        recording: { ...local.recording, id: this.context.newId(), continues: id },
      }));
    }
  }

  replacePlayerIds(replacements: Record<string, string>): void {
    for (const { key, recording } of this.all()) {
      const replaced = withIdsReplaced(recording, replacements);
      if (replaced !== recording) this.update(key, replaced);
    }
  }

  /** Removes finished games that the server has. Unsent and running games always stay. */
  async removeFinished(
    shouldGo: (local: DeviceRecording, newestFirst: number) => boolean,
  ): Promise<void> {
    const finished = this.all()
      .filter((local) => isUploaded(local) && hasEnded(local.recording))
      .sort((a, b) => b.recording.seenAt - a.recording.seenAt);
    await Promise.all(finished.filter(shouldGo).map(({ key }) => this.remove(key)));
  }

  remove(key: string): Promise<void> {
    this.acknowledged.delete(key);
    this.context.store.setState(({ recordings }) => ({ recordings: omit(recordings, key) }));
    return this.context.storage.remove(STORED.recording(key));
  }

  private evictFinished(): Promise<void> {
    return this.removeFinished((_, newestFirst) => newestFirst >= FINISHED_KEPT);
  }

  private all(): DeviceRecording[] {
    return Object.values(this.context.store.getState().recordings);
  }

  private get(key: string): DeviceRecording | undefined {
    return this.context.store.getState().recordings[key];
  }

  private async change(
    key: string,
    changed: (local: DeviceRecording) => DeviceRecording,
  ): Promise<void> {
    const local = this.get(key);
    if (local) await this.keep(changed(local));
  }

  private keepForUpload(local: DeviceRecording): void {
    void this.keep(local);
    this.queue.addUpload(local.teamId, local.game.id, local.key);
  }

  private keep(local: DeviceRecording): Promise<void> {
    const { recordings } = this.context.store.getState();
    const change = { recordings: { ...recordings, [local.key]: local } };
    const before = recordings[local.key]?.recording;
    // Outside game mode only a recording's start and end show, so other taps redraw nothing there.
    if (before?.id === local.recording.id && hasEnded(before) === hasEnded(local.recording))
      this.context.store.setState(change);
    else setAndOverlay(this.context, change);
    return this.context.storage.write(STORED.recording(local.key), local);
  }
}
