import type { Group } from '@hlm/shared';
import { create } from 'zustand';
import { hapticTick } from '../platform/haptics';
import { tapBench } from './liveGame';

/** A place on the ice: a player's, an open one, or (with neither player nor spot) an extra one. */
export interface Pick {
  group: Group;
  spot?: number;
  playerId?: string;
}

/** The first of the two taps that change one player. */
export const usePick = create<{ pick?: Pick }>(() => ({}));

export const isSamePick = (a: Pick | undefined, b: Pick): boolean =>
  a?.group === b.group && a.spot === b.spot;

export const clearPick = (): void => usePick.setState({ pick: undefined });

export function togglePick(pick: Pick): void {
  hapticTick();
  usePick.setState((state) => ({ pick: isSamePick(state.pick, pick) ? undefined : pick }));
}

export function putOnForPick(playerId: string): void {
  const { pick } = usePick.getState();
  if (!pick) return;
  clearPick();
  tapBench(
    pick.playerId
      ? { type: 'sub', playerId, replaces: pick.playerId }
      : { type: 'on', playerId, group: pick.group, spot: pick.spot },
  );
}

export function removePicked(type: 'off' | 'sit'): void {
  const playerId = usePick.getState().pick?.playerId;
  clearPick();
  if (playerId) tapBench({ type, playerId });
}
