import { numberAndName, shortName, type Player } from '@hlm/shared';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { useHasPainted } from '../../../hooks/useHasPainted';
import { Box } from '../../kit';
import { Draggable, type PieceProps } from '../drag/Draggable';
import type { DragControls } from '../drag/useDrag';
import {
  drawerContent,
  drawerOverflows,
  drawerTileFrame,
  type DrawerLayout,
  type Size,
} from './layout';
import { Ghost, Tile } from './Tile';
import { Viewport } from './Viewport';

type SpareProps = PieceProps & { player: Player; roster: readonly Player[]; size: Size };

const Spare = memo(function Spare({ player, roster, size, ...piece }: SpareProps) {
  const label = `Unassigned: ${numberAndName(player)}, ${player.position}`;
  return (
    <Draggable {...piece} kind="spare" id={player.id} label={label} style={size}>
      {/* A browser needn't draw the faces that are scrolled out of view. */}
      <Box className="flex-1 web:[content-visibility:auto]">
        <Tile player={player} name={shortName(player, roster)} />
      </Box>
    </Draggable>
  );
});

interface SparesProps {
  layout: DrawerLayout;
  players: readonly Player[];
  roster: readonly Player[];
  /** The player whose tile is being dragged. */
  held: Player | undefined;
  drag: DragControls;
  readOnly: boolean;
}

const isSame = (
  { players, ...rest }: SparesProps,
  { players: nextPlayers, ...next }: SparesProps,
) => shallow(players, nextPlayers) && shallow(rest, next);

/** The drawer's tiles. They flow, so that one leaving doesn't redraw all those after it. */
export const Spares = memo(function Spares({ layout, players, held, ...spare }: SparesProps) {
  const drawn = useHasPainted() ? players : players.slice(0, (layout.columns + 1) * layout.rows);
  const overflows = drawerOverflows(layout, players.length);
  return (
    <Viewport
      testID="spares"
      scroller={spare.drag.drawer}
      frame={layout.viewport}
      content={drawerContent(layout, players.length)}
      axis={layout.axis}
      overflows={overflows}
    >
      {drawn.map((player) => (
        <Spare
          key={player.id}
          {...spare}
          player={player}
          size={layout.tile}
          scrollAxis={overflows ? layout.axis : undefined}
        />
      ))}
      {held && <Ghost frame={drawerTileFrame(layout, players.indexOf(held), players.length)} />}
    </Viewport>
  );
}, isSame);
