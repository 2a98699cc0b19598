import { lineTitle, type SlotKey } from '@hlm/shared';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { Box } from '../../kit';
import { Draggable, type PieceProps } from '../drag/Draggable';
import { slotsOfLifted } from '../drag/pieces';
import type { Carried, DragControls } from '../drag/useDrag';
import type { Frame, RinkLayout } from './layout';
import { LineHandle } from './LineHandle';
import { spokenSlot, tileOf, type Lineup } from './lineup';
import { RinkDrawing } from './RinkDrawing';
import { Ghost, Tile, type TileProps } from './Tile';
import { Viewport } from './Viewport';

interface SlotProps extends PieceProps, TileProps {
  slot: SlotKey;
  frame: Frame;
  /** A drag that began here goes on even if a colleague empties the slot. */
  isEmpty: boolean;
}

const Slot = memo(function Slot({ slot, frame, player, name, ...piece }: SlotProps) {
  return (
    <Draggable {...piece} kind="slot" id={slot} label={spokenSlot(slot, player)} style={frame}>
      <Tile slot={slot} player={player} name={name} />
    </Draggable>
  );
});

type HandleProps = PieceProps & { row: RinkLayout['rows'][number] };

const Handle = memo(function Handle({ row: { label, line, handle }, ...piece }: HandleProps) {
  if (!line || piece.readOnly)
    return (
      <Box className="absolute" style={handle}>
        <LineHandle label={label} hasGrip={false} />
      </Box>
    );
  return (
    <Draggable {...piece} kind="line" id={line} label={`Move ${lineTitle(line)}`} style={handle}>
      <LineHandle label={label} hasGrip />
    </Draggable>
  );
});

interface RinkProps {
  layout: RinkLayout;
  lineup: Lineup;
  drag: DragControls;
  carried: Carried | undefined;
  litSlots: readonly SlotKey[];
  readOnly: boolean;
}

export function Rink({ layout, lineup, drag, carried, litSlots, readOnly }: RinkProps) {
  const scrollAxis = layout.contentHeight > layout.viewport.height ? ('y' as const) : undefined;
  const piece = { drag, scrollAxis, readOnly };
  const ghosts = carried ? slotsOfLifted(carried.lifted, lineup.slots) : [];

  const drawSlot = (slot: SlotKey) => {
    const tile = tileOf(lineup, lineup.slots[slot]);
    const isEmpty = !tile.player && carried?.piece.id !== slot;
    return (
      <Slot
        key={slot}
        {...piece}
        {...tile}
        slot={slot}
        frame={layout.slots[slot]}
        isEmpty={isEmpty}
      />
    );
  };
  return (
    <Viewport
      testID="rink"
      scroller={drag.rink}
      frame={layout.viewport}
      content={{ height: layout.contentHeight }}
      axis="y"
      overflows={!!scrollAxis}
    >
      <RinkDrawing layout={layout} />
      {layout.rows.map((row) => (
        <Fragment key={row.label}>
          <Handle {...piece} row={row} />
          {row.slots.map(drawSlot)}
        </Fragment>
      ))}
      {ghosts.map((slot) => (
        <Ghost key={slot} slot={slot} frame={layout.slots[slot]} />
      ))}
      {litSlots.map((slot) => (
        <View
          key={slot}
          testID={`lit-${slot}`}
          pointerEvents="none"
          className="absolute rounded-md border-2 border-purple bg-purple/20"
          style={layout.slots[slot]}
        />
      ))}
    </Viewport>
  );
}
