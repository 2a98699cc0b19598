import { joinSessions, shownReplays, type Game, type ShownGame } from '@hlm/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { gameNow, useGameLog } from '../stores/gameLog';
import { useOpenTeam } from '../stores/openTeam';
import { useSync } from '../stores/sync';
import { useTeam } from './useTeam';

export const useGame = (gameId: string): Game | undefined =>
  useTeam(({ games }) => games.find(({ id }) => id === gameId));

/** The game, or this device's copy if a colleague deleted it while it was being recorded here. */
export function useRecordedGame(gameId: string): Game | undefined {
  const copy = useSync(({ logs }) => logs[gameId]?.game);
  return useGame(gameId) ?? copy;
}

export const useStaffName = (userId: string | undefined): string =>
  useTeam(
    ({ memberships }) => memberships.find((member) => member.userId === userId)?.displayName,
  ) ?? 'A former member';

/** The log of one of the open team's games. */
export const useLogOf = (game: Game) =>
  useGameLog(
    useOpenTeam(({ teamId }) => teamId ?? ''),
    game.id,
  );

/** The time, which moves on each second while a clock runs on a screen in view. */
function useClockTime(isRunning: boolean): number {
  const [now, setNow] = useState(gameNow);
  const isTicking = useIsFocused() && isRunning;
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setNow(gameNow()), 1000);
    return () => clearInterval(timer);
  }, [isTicking]);
  return now;
}

/** `shown` is the whole game, or with `sessionId` a recording that doesn't count. */
export function useShownGame(game: Game, sessionId?: string) {
  const { log: latest, isLoading, error } = useLogOf(game);
  // A screen that another covers stays mounted, and needn't add the game up at each entry.
  const [log, setLog] = useState(latest);
  if (useIsFocused() && log !== latest) setLog(latest);
  const { replays, isCounted } = shownReplays(log, game.sessionId, sessionId);
  const now = useClockTime(replays.some(({ timeline }) => timeline.marks.at(-1)?.running));
  const played = joinSessions(replays, now);
  const shown: ShownGame | undefined = played && { game, replays, played, isCounted };
  return { shown, log, isLoading, error };
}
