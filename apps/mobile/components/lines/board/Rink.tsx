import { lineTitle, type LineKey, type SlotKey } from '@hlm/shared';
import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { Draggable, type PieceProps } from '../drag/Draggable';
import type { DragControls } from '../drag/useDrag';
import type { Lifted } from '../drag/pieces';
import type { Frame, RinkLayout } from './layout';
import { LineHandle } from './LineHandle';
import { spokenSlot, tileOf, type Lineup } from './lineup';
import { RinkDrawing } from './RinkDrawing';
import { ScrollWindow } from './ScrollWindow';
import { Tile, type TileProps } from './Tile';

type SlotProps = PieceProps & TileProps & { slot: SlotKey; frame: Frame; isLit: boolean };

const Slot = memo(function Slot({ slot, frame, player, name, look, isLit, ...piece }: SlotProps) {
  return (
    <View className="absolute" style={frame}>
      <Draggable
        {...piece}
        kind="slot"
        id={slot}
        label={spokenSlot(slot, player)}
        isEmpty={!player && !look}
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
  lifted: Lifted | undefined;
  litSlots: readonly SlotKey[];
  readOnly: boolean;
}

export function Rink({ layout, lineup, drag, lifted, litSlots, readOnly }: RinkProps) {
  const scrollAxis = layout.contentHeight > layout.window.height ? ('y' as const) : undefined;
  const piece = { drag, scrollAxis, readOnly };
  const isLifted = (slot: SlotKey, line: LineKey | undefined) =>
    lifted?.kind === 'line' ? lifted.id === line : lifted?.id === lineup.slots[slot];
  return (
    <ScrollWindow
      testID="rink"
      scroller={drag.rink}
      frame={layout.window}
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
              isLit={litSlots.includes(slot)}
            />
          ))}
        </Fragment>
      ))}
    </ScrollWindow>
  );
}
