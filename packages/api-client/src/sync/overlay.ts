import {
  applyChanges,
  gameFromLog,
  newTeamData,
  playerIdResolver,
  Refusal,
  type Changes,
  type TeamData,
} from '@hlm/shared';
import type { DeviceLog } from '../logs/deviceLog';
import type { Author, SyncContext, SyncState } from './state';
import { kindOf, withNeededIds, type QueuedWrite, type RefusedWrite } from './writes';

type Shown = Pick<SyncState, 'teams'>;

/** Runs the server's own rule for a write, and throws the `Refusal` that it would answer. */
function outcomeOf(
  { teams }: Shown,
  { teamId, at, write }: QueuedWrite,
  user: Author,
  settlesClashes = true,
): { data: TeamData; changes: Changes } {
  const stamp = { userId: user.id, now: at, settlesClashes };
  const data = teams[teamId];
  if (data) {
    const current = withNeededIds(write, playerIdResolver(data.players));
    return { data, changes: kindOf(write).rule(data, current, stamp) };
  }
  if (write.type !== 'createTeam') throw new Refusal(404, 'You are no longer on this team');
  return { data: newTeamData(write.body, user.displayName, stamp), changes: {} };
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

/** Players who are set aside stay in view and in use, for as long as their season is there. */
export const staysInView = (
  entry: RefusedWrite,
  confirmed: SyncState['confirmed'],
  user: Author,
): boolean =>
  (entry.write.type === 'createPlayer' || entry.write.type === 'importPlayers') &&
  wouldBeAccepted({ teams: confirmed }, entry, user);

/** The write, aimed at the records that stand in place of skipped ones. */
export const redirected = <Queued extends QueuedWrite>(
  queued: Queued,
  skipped: Record<string, string>,
): Queued => ({ ...queued, write: withNeededIds(queued.write, (id) => skipped[id] ?? id) });

/** A game shows what the device's log says while that is ahead of the server. */
function withLog(
  teams: SyncState['teams'],
  { teamId, game: { id }, log, hasUnsent }: DeviceLog,
  confirmed: SyncState['confirmed'],
): SyncState['teams'] {
  const gameIn = (data: TeamData | undefined) => data?.games.find((game) => game.id === id);
  const data = teams[teamId];
  const game = gameIn(data);
  const isAhead = hasUnsent || game?.sessionId !== gameIn(confirmed[teamId])?.sessionId;
  if (!data || !game || !isAhead) return teams;
  const shown = gameFromLog(game, log);
  if (shown === game) return teams;
  return { ...teams, [teamId]: applyChanges(data, { changed: { games: [shown] } }) };
}

/** Changes the state, and lays the queue and the logs over the confirmed copy afresh. */
export function setAndOverlay({ store, user }: SyncContext, change: Partial<SyncState>): void {
  const { confirmed, queue, refused, logs } = { ...store.getState(), ...change };
  const setAside = refused
    .filter((entry) => staysInView(entry, confirmed, user))
    .flatMap((entry) => [entry, ...entry.dependants]);
  const skipped: Record<string, string> = {};
  let teams = confirmed;
  for (const queued of [...setAside, ...queue]) {
    try {
      const { data, changes } = outcomeOf({ teams }, redirected(queued, skipped), user);
      teams = { ...teams, [queued.teamId]: applyChanges(data, changes) };
      Object.assign(skipped, changes.skipped);
    } catch (error) {
      // It has landed already, or no longer fits. Either way the server's answer will tell.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  for (const local of Object.values(logs)) teams = withLog(teams, local, confirmed);
  store.setState({ ...change, teams });
}
