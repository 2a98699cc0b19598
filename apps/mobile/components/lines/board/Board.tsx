import { SLOT_KEYS, sortByJersey, type SpotKey, type Spots } from '@hlm/shared';
import { View } from 'react-native';
import { DragArea } from '../drag/DragArea';
import { DragLayer } from '../drag/DragLayer';
import {
  liftedFrom,
  piecesIn,
  spotsLeftBy,
  type Lifted,
  type Piece,
  type Scene,
} from '../drag/pieces';
import type { BoardTouch } from '../drag/touch';
import { useDrag } from '../drag/useDrag';
import type { Scroller } from '../drag/useScroller';
import { Drawer } from './Drawer';
import { drawerScrollRange } from './drawerLayout';
import { DrawerTiles } from './DrawerTiles';
import type { Frame, Size } from './frames';
import type { RinkPage } from './pages';
import type { Placement } from './placement';
import { Rink } from './Rink';
import { ICE_END } from './rinkLayout';
import { ScrollButtons } from './ScrollButtons';
import { useScene } from './useScene';

const NOTHING: Frame[] = [];
/** The drawer has no bare ground. */
const EVERYTHING: Frame[] = [{ left: 0, top: 0, width: Infinity, height: Infinity }];

interface AreaProps {
  scene: Scene;
  lifted: Lifted | undefined;
  readOnly: boolean;
  scroller: Scroller;
  touch: BoardTouch;
  onPress: (piece: Piece) => void;
}

const movableOnRink = (scene: Scene) =>
  piecesIn('rink', scene)
    .filter(({ piece }) => liftedFrom(piece, scene.placement.spots))
    .map(({ frame }) => frame);

function RinkArea(props: AreaProps & { litSpots: readonly SpotKey[] }) {
  const { scene, lifted, readOnly, scroller, touch, onPress, litSpots } = props;
  const { rink, placement } = scene;
  return (
    <>
      <DragArea
        testID="rink"
        name="rink"
        area={rink}
        scroller={scroller}
        touch={touch}
        movable={readOnly ? NOTHING : movableOnRink(scene)}
      >
        <Rink
          layout={rink}
          placement={placement}
          leftSpots={lifted ? spotsLeftBy(lifted, placement.spots) : []}
          litSpots={litSpots}
          readOnly={readOnly}
          onPress={onPress}
        />
      </DragArea>
      {rink.maxScroll > ICE_END && <ScrollButtons area={rink} scroller={scroller} />}
    </>
  );
}

/** A browser's touch ends with the tile that it began on, so that stays if a colleague places its player. */
const tilesOf = ({ inDrawer, placement }: Scene, leftId: string | undefined) =>
  sortByJersey([...new Set([...inDrawer, ...placement.roster.filter(({ id }) => id === leftId)])]);

function DrawerArea(props: AreaProps & { page: RinkPage }) {
  const { scene, lifted, readOnly, scroller, touch, onPress, page } = props;
  const { drawer, placement } = scene;
  const leftId = lifted?.kind === 'player' && !lifted.from ? lifted.playerId : undefined;
  const tiles = tilesOf(scene, leftId);
  return (
    <DragArea
      testID="spares"
      name="drawer"
      area={{ ...drawer, maxScroll: drawerScrollRange(drawer, tiles.length) }}
      scroller={scroller}
      touch={touch}
      movable={readOnly ? NOTHING : EVERYTHING}
    >
      <DrawerTiles
        layout={drawer}
        page={page}
        players={tiles}
        placement={placement}
        leftId={leftId}
        onPress={onPress}
      />
    </DragArea>
  );
}

interface BoardProps {
  size: Size;
  page: RinkPage;
  placement: Placement;
  litSpots: readonly SpotKey[];
  readOnly: boolean;
  onChange: (patch: Spots) => void;
  onTap: (piece: Piece) => void;
  onFill: () => void;
  onCallUp?: () => void;
}

/** One page of the rink with its drawer, and the dragging between them. */
export function Board(props: BoardProps) {
  const { size, page, placement, litSpots, readOnly, onChange, onTap, onFill, onCallUp } = props;
  const scene = useScene(size, page, placement);
  const { boardRef, touch, rinkScroller, drawerScroller, carried, press } = useDrag({
    scene,
    readOnly,
    onDrop: onChange,
    onTap,
  });
  const area = { scene, lifted: carried?.lifted, readOnly, touch, onPress: press };
  const count = scene.inDrawer.length;
  const mayFill = page === 'lines' && count > 0 && SLOT_KEYS.some((slot) => !placement.spots[slot]);
  return (
    <View ref={boardRef} collapsable={false} className="flex-1">
      <RinkArea {...area} scroller={rinkScroller} litSpots={litSpots} />
      <Drawer
        layout={scene.drawer}
        title={page !== 'lines' ? 'Skaters' : placement.isForGame ? 'Spares' : 'Unassigned'}
        count={count}
        hasPlayers={placement.roster.some(({ archived }) => !archived)}
        onFill={mayFill && !readOnly ? onFill : undefined}
        onCallUp={readOnly ? undefined : onCallUp}
      />
      <DrawerArea {...area} scroller={drawerScroller} page={page} />
      {carried && (
        <DragLayer touch={touch} scroller={rinkScroller} carried={carried} scene={scene} />
      )}
    </View>
  );
}
