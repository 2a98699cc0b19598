import {
  isOffTheClock,
  playedAsOf,
  replayAlone,
  replayOf,
  type Game,
  type Replay,
} from '@hlm/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { deviceId } from '../stores/account/device';
import { gameNow, selectLog, useLogLoading } from '../stores/game/gameLog';
import type { ShownGame } from '../stores/game/mends';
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

/** The log of one of the open team's games. */
export function useLogOf({ id }: Game) {
  const teamId = useOpenTeam((choice) => choice.teamId ?? '');
  return { log: useSyncInView((state) => selectLog(state, id)), ...useLogLoading(teamId, id) };
}

/** The time, which moves on each second while play may be going on and the screen is in view. */
function useClockTime(replay: Replay | undefined): number {
  const [now, setNow] = useState(gameNow);
  const isRunning = replay && (replay.marks.at(-1)?.running || isOffTheClock(replay, deviceId()));
  useFocusEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(gameNow()), 1000);
    return () => clearInterval(timer);
  });
  return now;
}

/** `shown` is the whole game, or with the `sessionId` of another recording, that one alone. */
export function useShownGame(game: Game, sessionId = '') {
  const { log, isLoading, error } = useLogOf(game);
  const whole = replayOf(log, game.sessionId);
  const alone = sessionId === whole?.sessionId ? undefined : replayAlone(log, sessionId);
  const replay = alone ?? whole;
  const now = useClockTime(replay);
  const played = replay && playedAsOf(replay, now);
  const shown: ShownGame | undefined = played && { game, played, isCounted: !alone, now };
  return { shown, isLoading, error };
}
