import type { Game, SessionDetail } from '@hlm/shared';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '../stores/account';
import { reasonOf } from '../stores/feedback';
import { loadShifts, sessionsOfGame } from '../stores/recordings';
import { useSync } from '../stores/sync';
import { useTeam } from './useTeam';

const RETRY_MS = 5000;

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
  const isOnline = useSync(({ connection }) => connection === 'online');
  const versions = useTeam(({ sessions }) =>
    sessions
      .filter((session) => session.gameId === gameId)
      .map(({ version }) => version)
      .join(),
  );
  const isCached = gameId in fetchedSessions;
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    let retry: ReturnType<typeof setTimeout>;
    let isWanted = true;
    const load = () =>
      loadShifts(gameId).then(
        () => setProblem(undefined),
        (error: unknown) => {
          setProblem(reasonOf(error));
          if (isWanted) retry = setTimeout(load, RETRY_MS);
        },
      );
    void load();
    return () => {
      isWanted = false;
      clearTimeout(retry);
    };
  }, [gameId, versions, isOnline, isCached]);

  const sessions = useMemo(
    () => sessionsOfGame({ fetchedSessions, recordings, queue }, gameId, userId),
    [fetchedSessions, recordings, queue, gameId, userId],
  );
  return { sessions, problem };
}
