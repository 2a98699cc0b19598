import {
  fillEmptySlots,
  SLOT_KEYS,
  sortByJersey,
  unassignedPlayers,
  type SlotKey,
  type Slots,
  type SlotsPatch,
} from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useLatest } from '../../hooks/useLatest';
import { useSize } from '../../hooks/useSize';
import { useSeasonRecords } from '../../hooks/useTeam';
import { showToast } from '../../stores/feedback';
import { Drawer } from './board/Drawer';
import { layOutBoard, type Size } from './board/layout';
import { Rink } from './board/Rink';
import { Spares } from './board/Spares';
import { DragLayer } from './drag/DragLayer';
import { liftedFrom, type Piece } from './drag/pieces';
import { useDrag } from './drag/useDrag';
import { BoardSheet, type Subject } from './sheets/BoardSheet';

/** From this window height, the whole rink fits above two rows of unassigned players. */
const TALL_FROM = 800;

export interface LineBoardProps {
  seasonId: string;
  slots: Slots;
  /** Given only the slots that change. A swap is one patch. */
  onChange: (patch: SlotsPatch) => void;
  readOnly?: boolean;
  /** Slots to pick out, such as those that a colleague has just changed. */
  litSlots?: readonly SlotKey[];
}

function SizedBoard(props: LineBoardProps & { size: Size }) {
  const { seasonId, slots, onChange, readOnly = false, litSlots = [], size } = props;
  const roster = useSeasonRecords('players', seasonId);
  const rowsBelow = useWindowDimensions().height >= TALL_FROM ? 2 : 1;
  const drawerRows = useIsWide() ? undefined : rowsBelow;
  const layout = useMemo(() => layOutBoard(size, drawerRows), [size, drawerRows]);
  const lineup = { slots, roster };
  const spares = unassignedPlayers(slots, roster);
  const scene = { layout, lineup, spares };

  const [subject, setSubject] = useState<Subject>();
  const open = (piece: Piece) =>
    setSubject(liftedFrom(piece, slots) ?? { kind: 'vacancy', id: piece.id as SlotKey });
  const change = (patch: SlotsPatch) => {
    if (!readOnly && Object.keys(patch).length > 0) onChange(patch);
  };
  const board = useRef<View>(null);
  const { drag, carried } = useDrag({ board, scene, onDrop: change, onTap: open });

  // A drag from the drawer must go on even if a colleague places that player, so the tile stays.
  const held = roster.find(({ id }) => id === carried?.piece.id);
  const inDrawer = held && !spares.includes(held) ? sortByJersey([...spares, held]) : spares;

  const latestFill = useLatest(() => {
    const patch = fillEmptySlots(slots, roster);
    if (Object.keys(patch).length > 0) change(patch);
    else showToast('No unassigned player plays the empty positions');
  });
  const fill = useCallback(() => latestFill.current(), [latestFill]);
  const mayFill = !readOnly && spares.length > 0 && SLOT_KEYS.some((slot) => !slots[slot]);

  return (
    <>
      <View ref={board} collapsable={false} className="flex-1">
        <Rink
          layout={layout.rink}
          lineup={lineup}
          drag={drag}
          carried={carried}
          litSlots={litSlots}
          readOnly={readOnly}
        />
        <Drawer
          layout={layout.drawer}
          count={inDrawer.length}
          hasPlayers={roster.some(({ archived }) => !archived)}
          onFill={mayFill ? fill : undefined}
        />
        <Spares
          layout={layout.drawer}
          players={inDrawer}
          roster={roster}
          held={held}
          drag={drag}
          readOnly={readOnly}
        />
        {carried && <DragLayer drag={drag} carried={carried} scene={scene} />}
      </View>
      {subject && (
        <BoardSheet
          subject={subject}
          lineup={lineup}
          readOnly={readOnly}
          onChange={change}
          onClose={() => setSubject(undefined)}
        />
      )}
    </>
  );
}

/** The line editor: the rink, the drawer of unassigned players, and their sheets. It fills its parent. */
export function LineBoard(props: LineBoardProps) {
  const { size, measured } = useSize();
  const navigation = useNavigation();
  // On iOS, the swipe that goes back would take every drag to the right.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return (
    <View testID="line-board" className="flex-1 overflow-hidden" {...measured}>
      {size && <SizedBoard {...props} size={size} />}
    </View>
  );
}
