import { joinSessions, shownReplays, type Game, type Replay, type ShownGame } from '@hlm/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { gameNow, selectLog, useLogLoading } from '../stores/game/gameLog';
import { useOpenTeam } from '../stores/team/openTeam';
import { useSyncInView } from './useSyncInView';
import { useTeam } from './useTeam';

export const useGame = (gameId: string): Game | undefined =>
  useTeam(({ games }) => games.find(({ id }) => id === gameId));

/** The game, or this device's copy if a colleague deleted it while it was being recorded here. */
export function useRecordedGame(gameId: string): Game | undefined {
  const copy = useSyncInView(({ logs }) => logs[gameId]?.game);
  return useGame(gameId) ?? copy;
}

export const useStaffName = (userId: string | undefined): string =>
  useTeam(
    ({ memberships }) => memberships.find((member) => member.userId === userId)?.displayName,
  ) ?? 'A former member';

/** The log of one of the open team's games. */
export function useLogOf({ id }: Game) {
  const teamId = useOpenTeam((choice) => choice.teamId ?? '');
  return { log: useSyncInView((state) => selectLog(state, id)), ...useLogLoading(teamId, id) };
}

/** The time, which moves on each second while a clock runs on a screen in view. */
function useClockTime(replays: readonly Replay[]): number {
  const [now, setNow] = useState(gameNow);
  const isRunning = replays.some(({ timeline }) => timeline.marks.at(-1)?.running);
  useFocusEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(gameNow()), 1000);
    return () => clearInterval(timer);
  });
  return now;
}

/** `shown` is the whole game, or with `sessionId` a recording that doesn't count. */
export function useShownGame(game: Game, sessionId?: string) {
  const { log, isLoading, error } = useLogOf(game);
  const { replays, isCounted } = shownReplays(log, game.sessionId, sessionId);
  const now = useClockTime(replays);
  const played = joinSessions(replays, now);
  const shown: ShownGame | undefined = played && { game, replays, played, isCounted };
  return { shown, log, isLoading, error };
}
