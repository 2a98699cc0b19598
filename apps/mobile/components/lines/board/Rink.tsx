import { lineTitle, type LineKey, type SlotKey } from '@hlm/shared';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { Draggable, type PieceProps } from '../drag/Draggable';
import type { Carried, DragControls } from '../drag/useDrag';
import type { Frame, RinkLayout } from './layout';
import { LineHandle } from './LineHandle';
import { spokenSlot, tileOf, type Lineup } from './lineup';
import { RinkDrawing } from './RinkDrawing';
import { Viewport } from './Viewport';
import { Tile, type TileProps } from './Tile';

interface SlotProps extends PieceProps, TileProps {
  slot: SlotKey;
  frame: Frame;
  isLit: boolean;
  /** A drag began here, and must go on even if a colleague empties the slot. */
  isHeld: boolean;
}

const Slot = memo(function Slot(props: SlotProps) {
  const { slot, frame, player, name, look, isLit, isHeld, ...piece } = props;
  return (
    <View className="absolute" style={frame}>
      <Draggable
        {...piece}
        kind="slot"
        id={slot}
        label={spokenSlot(slot, player)}
        isEmpty={!player && !isHeld}
      >
        <Tile slot={slot} player={player} name={name} look={look} />
      </Draggable>
      {isLit && (
        <View
          testID={`lit-${slot}`}
          pointerEvents="none"
          className="absolute -inset-0.5 rounded-[10px] border-2 border-purple bg-purple/20"
        />
      )}
    </View>
  );
});

const Handle = memo(function Handle({ line, ...piece }: PieceProps & { line: LineKey }) {
  return (
    <Draggable {...piece} kind="line" id={line} label={`Move ${lineTitle(line)}`}>
      <LineHandle label={line} hasGrip />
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
  const lifted = carried?.lifted;
  const isLifted = (slot: SlotKey, line: LineKey | undefined) =>
    lifted?.kind === 'line' ? lifted.id === line : lifted?.id === lineup.slots[slot];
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
      {layout.rows.map(({ label, line, handle, slots }) => (
        <Fragment key={label}>
          <View className="absolute" style={handle}>
            {line && !readOnly ? (
              <Handle {...piece} line={line} />
            ) : (
              <LineHandle label={label} hasGrip={false} />
            )}
          </View>
          {slots.map((slot) => (
            <Slot
              key={slot}
              {...piece}
              {...tileOf(lineup, lineup.slots[slot])}
              slot={slot}
              frame={layout.slots[slot]}
              look={isLifted(slot, line) ? 'ghost' : undefined}
              isHeld={carried?.piece.id === slot}
              isLit={litSlots.includes(slot)}
            />
          ))}
        </Fragment>
      ))}
    </Viewport>
  );
}
