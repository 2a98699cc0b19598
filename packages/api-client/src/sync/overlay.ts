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
      return rules.deleteSeason(data, write.id);
    case 'importPlayers':
      return rules.importPlayers(data, write.seasonId, write.body, stamp);
    case 'createPlayer':
      return rules.createPlayer(data, write.body, stamp);
    case 'updatePlayer':
      return rules.updatePlayer(data, write.id, write.body, stamp);
    case 'deletePlayer':
      return rules.deletePlayer(data, write.id, stamp);
    case 'createLineConfig':
      return rules.createLineConfig(data, write.body, stamp);
    case 'updateLineConfig':
      return rules.updateLineConfig(data, write.id, write.body, stamp);
    case 'deleteLineConfig':
      return rules.deleteLineConfig(data, write.id);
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

/** Applies the server's own rule for a write, and throws the `Refusal` that it would answer. */
export function withWrite(
  { teams, recordings }: Pick<SyncState, 'teams' | 'recordings'>,
  { teamId, at, write }: QueuedWrite,
  user: Author,
): SyncState['teams'] {
  const stamp = { userId: user.id, now: at };
  const data = teams[teamId];
  if (data)
    return { ...teams, [teamId]: applyChanges(data, changesOf(data, write, stamp, recordings)) };
  if (write.type !== 'createTeam') throw new Refusal(404, 'You are no longer on this team');
  return { ...teams, [teamId]: rules.newTeamData(write.body, user.displayName, stamp) };
}

/** Changes the state, and lays the queue over the confirmed copy afresh. */
export function setAndOverlay({ store, user }: SyncContext, change: Partial<SyncState>): void {
  const { confirmed, queue, recordings } = { ...store.getState(), ...change };
  let teams = confirmed;
  for (const queued of queue) {
    try {
      teams = withWrite({ teams, recordings }, queued, user);
    } catch (error) {
      // It has landed already, or no longer fits. Either way the server's answer will tell.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  store.setState({ ...change, teams });
}
