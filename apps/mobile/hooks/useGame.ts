import type { Game, SessionDetail } from '@hlm/shared';
import { useCallback, useEffect, useMemo } from 'react';
import { useAccount } from '../stores/account';
import { loadShifts, sessionsOfGame } from '../stores/shifts';
import { useSync } from '../stores/sync';
import { useFetched } from './useFetched';
import { useHasPainted } from './useHasPainted';
import { useTeam } from './useTeam';

export const useGame = (gameId: string): Game | undefined =>
  useTeam(({ games }) => games.find(({ id }) => id === gameId));

/** The game, or this device's copy if a colleague deleted it while it was being recorded here. */
export function useRecordedGame(gameId: string): Game | undefined {
  const copy = useSync(
    ({ recordings }) => Object.values(recordings).find(({ game }) => game.id === gameId)?.game,
  );
  return useGame(gameId) ?? copy;
}

export const useStaffName = (userId: string | undefined): string =>
  useTeam(
    ({ memberships }) => memberships.find((member) => member.userId === userId)?.displayName,
  ) ?? 'A former member';

/** A game's recordings with their shifts, kept up with the server. `problem` says why they may be behind. */
export function useSessionDetails(gameId: string): { sessions: SessionDetail[]; problem?: string } {
  const userId = useAccount(({ user }) => user?.id ?? '');
  const fetchedSessions = useSync((state) => state.fetchedSessions);
  const recordings = useSync((state) => state.recordings);
  const queue = useSync((state) => state.queue);
  const versions = useTeam(({ sessions }) =>
    sessions
      .filter((session) => session.gameId === gameId)
      .map(({ version }) => version)
      .join(),
  );
  const isCached = gameId in fetchedSessions;
  const load = useCallback(() => loadShifts(gameId), [gameId]);
  const { error: problem } = useFetched(load, `${versions} ${isCached}`);

  const sessions = useMemo(
    () => sessionsOfGame({ fetchedSessions, recordings, queue }, gameId, userId),
    [fetchedSessions, recordings, queue, gameId, userId],
  );
  return { sessions, problem };
}

/** Gets a played game's shifts ready for its summary, which says so itself if they can't be had. */
export function useShiftsAhead(game: Game | undefined): void {
  const playedId = useHasPainted() && game?.status === 'final' && game.id;
  useEffect(() => {
    if (playedId) loadShifts(playedId).catch(() => undefined);
  }, [playedId]);
}
