import type { Closing, Group, IceSpot, UnitKind } from '@hlm/shared';
import { create } from 'zustand';
import { hapticTick } from '../../platform/haptics';
import type { Charge } from './benchPlayers';
import { gameNow } from './gameLog';

export type BenchSheet =
  | { name: 'menu' | 'clock' | 'players' | 'others' | 'format' | 'takeover' }
  | { name: 'timeLeft'; type: Closing['type'] }
  | { name: 'whoServes'; charge: Charge }
  | { name: 'sit'; playerId: string }
  | { name: 'callUp'; group: Group };

interface BenchView {
  /** The first of the two taps that change one player. */
  picked?: IceSpot;
  /** The units shown in place of the lines. */
  unitKind?: UnitKind;
  /** What a sheet enters is dated when it opened, however long the typing takes. */
  sheet?: BenchSheet & { openedAt: number };
}

/** What the bench has open. None of it is recorded. */
export const useBenchView = create<BenchView>(() => ({}));

export const resetBenchView = (): void => useBenchView.setState({}, true);

export const openBenchSheet = (sheet: BenchSheet, openedAt = gameNow()): void =>
  useBenchView.setState({ sheet: { ...sheet, openedAt } });

export const closeBenchSheet = (): void => useBenchView.setState({ sheet: undefined });

export const showUnits = (unitKind: UnitKind | undefined): void =>
  useBenchView.setState({ unitKind });

export const isSameSpot = (a: IceSpot | undefined, b: IceSpot): boolean =>
  a?.group === b.group && a.spot === b.spot;

export function togglePicked(spot: IceSpot): void {
  hapticTick();
  useBenchView.setState(({ picked }) => ({ picked: isSameSpot(picked, spot) ? undefined : spot }));
}

export const clearPicked = (): void =>
  useBenchView.setState((view) => (view.picked ? { picked: undefined } : view));
