import { useEffect } from 'react';
import { useLogLoading } from '../stores/game/gameLog';
import { holdLiveGame, useLiveGame } from '../stores/game/liveGame';
import { useTeam } from './useTeam';

/** Keeps `useLiveGame` on this game, even beneath another screen. True once it can be read. */
export function useLiveGameOf(gameId: string): boolean {
  useLogLoading(useTeam(({ team }) => team.id) ?? '', gameId);
  useEffect(() => holdLiveGame(gameId), [gameId]);
  return useLiveGame(({ followedId }) => followedId === gameId);
}
