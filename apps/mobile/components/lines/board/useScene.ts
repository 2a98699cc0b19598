import { sortByJersey, unassignedPlayers } from '@hlm/shared';
import { useIsWide } from '../../../hooks/useIsWide';
import type { Scene } from '../drag/pieces';
import { drawerBelow, drawerBeside } from './drawerLayout';
import type { Size } from './frames';
import type { RinkPage } from './pages';
import type { Placement } from './placement';
import { layOutRink, spareRowsFor } from './rinkLayout';

/** A player may be in several units, so on their pages the drawer keeps every skater. */
const playersInDrawer = (page: RinkPage, { spots, roster }: Placement) =>
  page === 'lines'
    ? unassignedPlayers(spots, roster)
    : sortByJersey(roster.filter(({ archived, position }) => !archived && position !== 'G'));

/** The layouts keep their identity when players move, so a drop redraws only what it changed. */
export function useScene(size: Size, page: RinkPage, placement: Placement): Scene {
  const isWide = useIsWide();
  const drawer = isWide ? drawerBeside(size) : drawerBelow(size);
  const spareRows = page === 'lines' && !placement.isForGame ? spareRowsFor(placement.spots) : 0;
  const rink = layOutRink(drawer.rinkViewport, page, spareRows);
  return { rink, drawer, placement, inDrawer: playersInDrawer(page, placement) };
}
