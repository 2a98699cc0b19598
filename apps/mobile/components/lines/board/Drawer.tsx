import { numberAndName, sortByJersey, type Player } from '@hlm/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { Button, SectionLabel, Text } from '../../kit';
import { Draggable, type PieceProps } from '../drag/Draggable';
import type { Carried, DragControls } from '../drag/useDrag';
import {
  DRAWER_HEADING,
  drawerContentSize,
  drawerOverflows,
  drawerTileFrame,
  type DrawerLayout,
} from './layout';
import { tileOf, type Lineup } from './lineup';
import { Viewport } from './Viewport';
import { Tile, type TileProps } from './Tile';

type SpareProps = PieceProps & TileProps & { player: Player };

const Spare = memo(function Spare({ player, name, look, ...piece }: SpareProps) {
  const label = `Unassigned: ${numberAndName(player)}, ${player.position}`;
  return (
    <Draggable {...piece} kind="spare" id={player.id} label={label}>
      <Tile player={player} name={name} look={look} />
    </Draggable>
  );
});

function emptyNote({ roster }: Lineup, readOnly: boolean): string {
  if (roster.every(({ archived }) => archived))
    return 'No players yet. Add them on the Roster tab.';
  return `Everyone has a slot.${readOnly ? '' : ' Drag a player here to take them out.'}`;
}

interface DrawerProps {
  layout: DrawerLayout;
  lineup: Lineup;
  spares: readonly Player[];
  drag: DragControls;
  carried: Carried | undefined;
  readOnly: boolean;
  /** Absent when there is nothing to fill. */
  onFill?: () => void;
}

/** The unassigned players. Its size never changes with their number, so the rink stays still. */
export function Drawer({ layout, lineup, spares, drag, carried, readOnly, onFill }: DrawerProps) {
  // A drag that began here must go on even if a colleague places that player, so the tile stays.
  const held = lineup.roster.find(({ id }) => id === carried?.piece.id);
  const tiles = held && !spares.includes(held) ? sortByJersey([...spares, held]) : spares;
  const overflows = drawerOverflows(layout, tiles.length);
  const isBelow = layout.axis === 'x';
  return (
    <>
      <View
        testID="drawer"
        className={`absolute border-edge bg-card ${isBelow ? 'rounded-t-xl border-t' : 'border-l'}`}
        style={layout.frame}
      >
        <View className="justify-center pl-3 pr-1" style={{ height: DRAWER_HEADING }}>
          <SectionLabel label="Unassigned" count={spares.length}>
            {onFill && (
              <Button
                kind="link"
                label={layout.frame.width < 340 ? 'Fill' : 'Fill empty slots'}
                spokenLabel="Fill empty slots"
                onPress={onFill}
              />
            )}
          </SectionLabel>
        </View>
        {tiles.length === 0 && (
          <Text variant="detail" className="px-3">
            {emptyNote(lineup, readOnly)}
          </Text>
        )}
      </View>
      <Viewport
        testID="spares"
        scroller={drag.drawer}
        frame={layout.viewport}
        content={drawerContentSize(layout, tiles.length)}
        axis={layout.axis}
        overflows={overflows}
      >
        {tiles.map((player, index) => (
          <View
            key={player.id}
            className="absolute"
            style={drawerTileFrame(layout, index, tiles.length)}
          >
            <Spare
              player={player}
              name={tileOf(lineup, player.id).name}
              look={carried?.lifted.id === player.id ? 'ghost' : undefined}
              drag={drag}
              scrollAxis={overflows ? layout.axis : undefined}
              readOnly={readOnly}
            />
          </View>
        ))}
      </Viewport>
    </>
  );
}
