import type { SyncState } from '@hlm/api-client';
import {
  EMPTY_LOG,
  entriesFor,
  type Action,
  type Entry,
  type Game,
  type GameLog,
  type Replay,
  type Signature,
} from '@hlm/shared';
import { useEffect, useState } from 'react';
import { newId } from '../../platform/ids';
import { useAccount } from '../account/account';
import { deviceId } from '../account/device';
import { reasonOf } from '../shell/feedback';
import { isSyncOpen, syncClient, useSync } from '../sync/sync';

export const selectLog = ({ logs }: SyncState, gameId: string): GameLog =>
  logs[gameId]?.log ?? EMPTY_LOG;

/** The log as it stands, for actions. Screens use `useLogOf`. */
export const logOf = (gameId: string): GameLog => selectLog(useSync.getState(), gameId);

/** Loads a game's log and keeps it current, without redrawing the caller at each entry. */
export function useLogLoading(teamId: string, gameId: string) {
  const [outcome, setOutcome] = useState<{ gameId: string; error?: string }>();
  const isHeld = useSync(({ logs }) => gameId in logs);
  const isOnline = useSync(({ connection }) => connection === 'online');
  const hasTeam = useSync(({ teams }) => teamId in teams);
  const hasEntries = useSync((state) => Object.keys(selectLog(state, gameId).sessions).length > 0);
  useEffect(() => {
    if (!hasTeam) return;
    let isCurrent = true;
    const settle = (error?: string) => isCurrent && setOutcome({ gameId, error });
    syncClient()
      .loadLog(teamId, gameId)
      .then(
        () => settle(),
        (error: unknown) => settle(reasonOf(error)),
      );
    return () => void (isCurrent = false);
  }, [teamId, gameId, hasTeam, isHeld, isOnline]);
  const isSettled = outcome?.gameId === gameId;
  return {
    /** Only while there is nothing to show. */
    isLoading: hasTeam && !isSettled && !hasEntries,
    /** The server has entries that the device lacks, and they can't be fetched. */
    error: isSettled ? outcome.error : undefined,
  };
}

/** The server's time, by which entries are stamped and game clocks are read. */
export const gameNow = (): number => (isSyncOpen() ? syncClient().now() : Date.now());

export const signature = (at = gameNow()): Signature => ({
  newId,
  userId: useAccount.getState().user?.id ?? '',
  deviceId: deviceId(),
  at: Math.round(at),
});

export const addEntries = (teamId: string, game: Game, entries: readonly Entry[]): void =>
  syncClient().addEntries(teamId, game, entries);

/** Logs one thing that a coach did. Returns its entries, none if it changes nothing, or throws a `Refusal`. */
export function enter(
  teamId: string,
  game: Game,
  replay: Replay,
  actions: readonly Action[],
  at?: number,
): Entry[] {
  const entries = entriesFor(replay, actions, signature(at));
  if (entries.length > 0) addEntries(teamId, game, entries);
  return entries;
}

/** Schedules a game that only this device still has, with its log. */
export const moveGameToTeam = (gameId: string, teamId: string): void =>
  syncClient().moveLogToTeam(gameId, teamId);

/** Puts a deleted game back in its own team. */
export function restoreGame(gameId: string): void {
  const teamId = useSync.getState().logs[gameId]?.teamId;
  if (teamId) moveGameToTeam(gameId, teamId);
}

export const discardLog = (gameId: string): void => syncClient().discardLog(gameId);
