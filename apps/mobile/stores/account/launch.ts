import { create } from 'zustand';
import { claimStorage } from '../../platform/deviceStorage';
import { keepAppForOffline } from '../../platform/offlineShell';
import { takeNewReleases } from '../../platform/releases';
import { onWake } from '../../platform/wakeEvents';
import { restoreAccount, useAccount } from './account';
import { restoreAwaitedCode } from './awaitedCode';
import { loadDeviceId } from './device';
import { reasonOf } from '../shell/feedback';
import { noteLostTeams } from '../team/lostTeams';
import { openTeam, restoreOpenTeam } from '../team/openTeam';
import { restorePendingInvite, watchInviteLinks } from '../team/pendingInvite';
import { showPushMessages } from './push';
import { revokeRetiredTokens } from './retiredTokens';
import { announceLossOfEditing } from '../team/roleChanges';
import { keepPreparedLines } from '../game/preparedLines';
import { selectRunningGame } from '../game/runningGame';
import { holdShownSeason } from '../season/shownSeason';
import { closeSyncClient, refreshTeams, useSync } from '../sync/sync';

type LaunchState =
  { phase: 'loading' | 'ready' | 'openElsewhere' } | { phase: 'failed'; reason: string };

export const useLaunch = create<LaunchState>(() => ({ phase: 'loading' }));

let releaseStorage: (() => void) | undefined;

function stepAside(): void {
  releaseStorage?.();
  useLaunch.setState({ phase: 'openElsewhere' });
  useAccount.setState({ user: undefined });
  void closeSyncClient();
}

/** Loads what the device holds. It also takes the app back from another browser tab. */
export async function openApp(): Promise<void> {
  useLaunch.setState({ phase: 'loading' });
  try {
    releaseStorage?.();
    releaseStorage = claimStorage(stepAside);
    await Promise.all([
      loadDeviceId().then(restoreAccount),
      restoreOpenTeam(),
      restoreAwaitedCode(),
      restorePendingInvite(),
    ]);
    const running = selectRunningGame(useSync.getState());
    if (running) openTeam(running.teamId, running.game.seasonId);
    useLaunch.setState({ phase: 'ready' });
  } catch (error) {
    useLaunch.setState({ phase: 'failed', reason: reasonOf(error) });
  }
}

/** Whether a restart would interrupt no game, and find everything stored. */
function mayRestart(): boolean {
  const state = useSync.getState();
  const isOpenHere = useLaunch.getState().phase === 'ready';
  return isOpenHere && !selectRunningGame(state) && state.unsaved.length === 0;
}

/** Starts the app, and returns the function that stops it. */
export function launch(): () => void {
  void openApp().then(keepAppForOffline);
  void revokeRetiredTokens();
  const stopListening = onWake(() => {
    void refreshTeams();
    void revokeRetiredTokens();
  });
  const stopShowingPush = showPushMessages();
  const stopNoting = noteLostTeams();
  const stopHolding = holdShownSeason();
  const stopAnnouncing = announceLossOfEditing();
  const stopKeeping = keepPreparedLines();
  const stopWatchingLinks = watchInviteLinks();
  const stopUpdating = takeNewReleases(mayRestart);
  return () => {
    stopUpdating();
    stopWatchingLinks();
    stopKeeping();
    stopListening();
    stopShowingPush();
    stopNoting();
    stopHolding();
    stopAnnouncing();
    releaseStorage?.();
    void closeSyncClient();
  };
}
