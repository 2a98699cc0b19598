import * as rules from '@hlm/shared';
import {
  applyChanges,
  hasEnded,
  Refusal,
  type Changes,
  type Stamp,
  type TeamData,
} from '@hlm/shared';
import type { Author, DeviceRecording, SyncContext, SyncState } from './state';
import { withNeededIds } from './writeIds';
import type { QueuedWrite, Write } from './writes';

/** The session that uploading this recording would make, without its shifts. */
export const sessionOfRecording = ({ recording, version }: DeviceRecording, userId: string) => ({
  ...rules.progressOf(recording, recording.seenAt - recording.setBackMs),
  version,
  recordedBy: userId,
  updatedAt: new Date(recording.seenAt).toISOString(),
});

function changesOfUpload(
  data: TeamData,
  local: DeviceRecording | undefined,
  stamp: Stamp,
): Changes {
  if (!local) return {};
  const known = data.sessions.find(({ id }) => id === local.recording.id);
  if (known && (known.endedAt !== null) === hasEnded(local.recording)) return {};
  return rules.recordSession(
    data,
    rules.sessionSchema.parse(sessionOfRecording(local, stamp.userId)),
  );
}

function changesOf(
  data: TeamData,
  write: Write,
  stamp: Stamp,
  recordings: SyncState['recordings'],
): Changes {
  switch (write.type) {
    case 'updateTeam':
      return rules.updateTeam(data, write.body);
    case 'createSeason':
      return rules.createSeason(data, write.body, stamp);
    case 'updateSeason':
      return rules.updateSeason(data, write.id, write.body);
    case 'deleteSeason':
      return rules.deleteSeason(data, write.id, write.covers);
    case 'importPlayers':
      return rules.importPlayers(data, write.seasonId, write.body, stamp);
    case 'createPlayer':
      return rules.createPlayer(data, write.body, stamp);
    case 'updatePlayer':
      return rules.updatePlayer(data, write.id, write.body, stamp);
    case 'deletePlayer':
      return rules.deletePlayer(data, write.id, stamp, write.covers);
    case 'mergePlayers':
      return rules.mergePlayers(data, write.id, write.body.intoId, stamp);
    case 'createLineConfig':
      return rules.createLineConfig(data, write.body, stamp);
    case 'updateLineConfig':
      return rules.updateLineConfig(data, write.id, write.body, stamp);
    case 'deleteLineConfig':
      return rules.deleteLineConfig(data, write.id, write.covers);
    case 'createGame':
      return rules.createGame(data, write.body);
    case 'updateGame':
      return rules.updateGame(data, write.id, write.body);
    case 'deleteGame':
      return rules.deleteGame(data, write.id);
    case 'uploadRecording':
      return changesOfUpload(data, recordings[write.recordingKey], stamp);
    case 'createTeam':
    case 'putShift':
    case 'deleteShift':
      return {};
  }
}

type Shown = Pick<SyncState, 'teams' | 'recordings'>;

/** Runs the server's own rule for a write, and throws the `Refusal` that it would answer. */
function outcomeOf(
  { teams, recordings }: Shown,
  { teamId, at, write }: QueuedWrite,
  user: Author,
  settlesClashes = true,
): { data: TeamData; changes: Changes } {
  const stamp = { userId: user.id, now: at, settlesClashes };
  const data = teams[teamId];
  if (data) {
    const current = withNeededIds(write, rules.playerIdResolver(data.players));
    return { data, changes: changesOf(data, current, stamp, recordings) };
  }
  if (write.type !== 'createTeam') throw new Refusal(404, 'You are no longer on this team');
  return { data: rules.newTeamData(write.body, user.displayName, stamp), changes: {} };
}

/** Refuses a new write that breaks a rule, or clashes with anything that the coach can see. */
export function mustFitWhatIsShown(shown: Shown, queued: QueuedWrite, user: Author): void {
  outcomeOf(shown, queued, user, false);
}

/** The teams as the server would leave them. Throws the `Refusal` that it would answer. */
export function withWrite(shown: Shown, queued: QueuedWrite, user: Author): SyncState['teams'] {
  const { data, changes } = outcomeOf(shown, queued, user);
  return { ...shown.teams, [queued.teamId]: applyChanges(data, changes) };
}

export function wouldBeAccepted(shown: Shown, queued: QueuedWrite, user: Author): boolean {
  try {
    outcomeOf(shown, queued, user);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The write, aimed at the records that stand in place of skipped ones. */
export const redirected = <Queued extends QueuedWrite>(
  queued: Queued,
  skipped: Record<string, string>,
): Queued => ({ ...queued, write: withNeededIds(queued.write, (id) => skipped[id] ?? id) });

/** Changes the state, and lays the queue over the confirmed copy afresh. */
export function setAndOverlay({ store, user }: SyncContext, change: Partial<SyncState>): void {
  const { confirmed, queue, recordings } = { ...store.getState(), ...change };
  const skipped: Record<string, string> = {};
  let teams = confirmed;
  for (const queued of queue) {
    try {
      const { data, changes } = outcomeOf({ teams, recordings }, redirected(queued, skipped), user);
      teams = { ...teams, [queued.teamId]: applyChanges(data, changes) };
      Object.assign(skipped, changes.skipped);
    } catch (error) {
      // It has landed already, or no longer fits. Either way the server's answer will tell.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  store.setState({ ...change, teams });
}
