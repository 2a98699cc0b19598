import { spotsOf, type Lineup, type Player, type SpotKey, type Spots } from '@hlm/shared';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSize } from '../../hooks/useSize';
import { useToastsAtTop } from '../../hooks/useToastsAtTop';
import { showToast } from '../../stores/shell/feedback';
import { Box } from '../kit';
import { Board } from './board/Board';
import { pageOfSpot, type RinkPage } from './board/pages';
import { PageTabs } from './board/PageTabs';
import { placementOf } from './board/placement';
import { liftedFrom, type Piece } from './drag/pieces';
import { BoardSheet, type BoardSubject } from './sheets/BoardSheet';
import { fillsOf, sizeOf } from './sheets/FillSheet';

const NONE: never[] = [];

export interface LineBoardProps extends Lineup {
  /** The season that a call-up joins. */
  seasonId: string;
  players: readonly Player[];
  /** Given only the spots that change. A swap is one patch. */
  onChange: (patch: Spots) => void;
  readOnly?: boolean;
  /** Players to mark as out. */
  sittingIds?: readonly string[];
  /** Spots to pick out, such as those that a colleague has just changed. */
  litSpots?: readonly SpotKey[];
  /** The latest patch from Undo, whose page the rink turns to. */
  undone?: Spots;
  /** Stands beside the rink's tabs. */
  children?: ReactNode;
}

/** The line editor: the rink, the drawer of players, and their sheets. It fills its parent. */
export function LineBoard(props: LineBoardProps) {
  const { seasonId, players, slots, units, onChange, undone, children } = props;
  const { readOnly = false, sittingIds, litSpots = NONE } = props;
  const { size, measured } = useSize();
  const [subject, setSubject] = useState<BoardSubject>();
  const [chosen, setChosen] = useState({ page: 'lines' as RinkPage, undone });
  const [undoneSpot] = Object.keys(undone ?? {}) as SpotKey[];
  const page = undoneSpot && undone !== chosen.undone ? pageOfSpot(undoneSpot) : chosen.page;

  useToastsAtTop();

  const spots = spotsOf({ slots, units });
  const placement = placementOf(spots, players, sittingIds);
  const change = (patch: Spots) => {
    if (!readOnly && sizeOf(patch) > 0) onChange(patch);
  };
  const open = (piece: Piece) =>
    setSubject(liftedFrom(piece, spots) ?? (piece.kind === 'spot' ? piece : undefined));
  const fill = () => {
    const { own, everyone } = fillsOf(placement);
    if (sizeOf(everyone) > sizeOf(own)) setSubject({ kind: 'fill' });
    else if (sizeOf(own) > 0) change(own);
    else showToast('No unassigned player can take the empty slots');
  };

  return (
    <>
      <Box className="flex-row items-center gap-1 pl-2 pr-1">
        <PageTabs page={page} onChange={(other) => setChosen({ page: other, undone })} />
        {children}
      </Box>
      <View testID="line-board" className="flex-1 overflow-hidden" {...measured}>
        {size && (
          <Board
            size={size}
            page={page}
            placement={placement}
            litSpots={litSpots}
            readOnly={readOnly}
            onChange={change}
            onTap={open}
            onFill={fill}
            onCallUp={() => setSubject({ kind: 'callUp' })}
          />
        )}
      </View>
      {subject && (
        <BoardSheet
          subject={subject}
          seasonId={seasonId}
          page={page}
          placement={placement}
          readOnly={readOnly}
          onChange={change}
          onClose={() => setSubject(undefined)}
        />
      )}
    </>
  );
}
