import { SLOT_KEYS, sortByJersey, unassignedPlayers, type SpotKey, type Spots } from '@hlm/shared';
import { View } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { DragArea } from '../drag/DragArea';
import { DragLayer } from '../drag/DragLayer';
import { liftedFrom, piecesIn, spotsLeftBy, type Piece, type Scene } from '../drag/pieces';
import type { AreaName } from '../drag/touch';
import { useDrag } from '../drag/useDrag';
import { Drawer } from './Drawer';
import { drawerArea, drawerBelow, drawerBeside } from './drawerLayout';
import { DrawerTiles } from './DrawerTiles';
import type { Size } from './frames';
import type { RinkPage } from './pages';
import type { Placement } from './placement';
import { Rink } from './Rink';
import { layOutRink } from './rinkLayout';
import { ScrollButtons } from './ScrollButtons';

interface BoardProps {
  size: Size;
  page: RinkPage;
  placement: Placement;
  litSpots: readonly SpotKey[];
  readOnly: boolean;
  onChange: (patch: Spots) => void;
  onTap: (piece: Piece) => void;
  onFill: () => void;
  onCallUp: () => void;
}

/** A player may be in several units, so on their pages the drawer keeps every skater. */
const playersInDrawer = (page: RinkPage, { spots, roster }: Placement) =>
  page === 'lines'
    ? unassignedPlayers(spots, roster)
    : sortByJersey(roster.filter(({ archived, position }) => !archived && position !== 'G'));

const movableIn = (area: AreaName, scene: Scene) =>
  piecesIn(area, scene)
    .filter(({ piece }) => liftedFrom(piece, scene.placement.spots))
    .map(({ frame }) => frame);

/** One page of the rink with its drawer, and the dragging between them. */
export function Board(props: BoardProps) {
  const { size, page, placement, litSpots, readOnly, onChange, onTap, onFill, onCallUp } = props;
  const drawer = useIsWide() ? drawerBeside(size) : drawerBelow(size);
  const rink = layOutRink(drawer.rinkViewport, page);
  const inDrawer = playersInDrawer(page, placement);
  const scene = { rink, drawer, placement, inDrawer };
  const { boardRef, touch, rinkScroller, drawerScroller, carried, press } = useDrag({
    scene,
    readOnly,
    onDrop: onChange,
    onTap,
  });

  // A browser's touch ends with the tile that it began on, so that stays even if a colleague places its player.
  const lifted = carried?.lifted;
  const leftId = lifted?.kind === 'player' && !lifted.from ? lifted.playerId : undefined;
  const tiles = sortByJersey([
    ...new Set([...inDrawer, ...placement.roster.filter(({ id }) => id === leftId)]),
  ]);
  const mayFill =
    page === 'lines' && inDrawer.length > 0 && SLOT_KEYS.some((slot) => !placement.spots[slot]);

  return (
    <View ref={boardRef} collapsable={false} className="flex-1">
      <DragArea
        testID="rink"
        name="rink"
        area={rink}
        scroller={rinkScroller}
        touch={touch}
        movable={readOnly ? [] : movableIn('rink', scene)}
      >
        <Rink
          layout={rink}
          placement={placement}
          leftSpots={lifted ? spotsLeftBy(lifted, placement.spots) : []}
          litSpots={litSpots}
          readOnly={readOnly}
          onPress={press}
        />
      </DragArea>
      {rink.maxScroll > 0 && <ScrollButtons area={rink} scroller={rinkScroller} />}
      <Drawer
        layout={drawer}
        title={page === 'lines' ? 'Unassigned' : 'Skaters'}
        count={tiles.length}
        hasPlayers={placement.roster.some(({ archived }) => !archived)}
        onFill={mayFill && !readOnly ? onFill : undefined}
        onCallUp={readOnly ? undefined : onCallUp}
      />
      <DragArea
        testID="spares"
        name="drawer"
        area={drawerArea(drawer, tiles.length)}
        scroller={drawerScroller}
        touch={touch}
        movable={readOnly ? [] : movableIn('drawer', scene)}
      >
        <DrawerTiles
          layout={drawer}
          page={page}
          players={tiles}
          placement={placement}
          leftId={leftId}
          onPress={press}
        />
      </DragArea>
      {carried && (
        <DragLayer touch={touch} scroller={rinkScroller} carried={carried} scene={scene} />
      )}
    </View>
  );
}
