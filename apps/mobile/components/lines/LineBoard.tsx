import {
  keepingAbsent,
  spotsOf,
  withoutAbsent,
  type Game,
  type Lineup,
  type Player,
  type SpareSpots,
  type SpotKey,
  type Spots,
} from '@hlm/shared';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSize } from '../../hooks/useSize';
import { useToastsAtTop } from '../../hooks/useToastsAtTop';
import { showToast } from '../../stores/shell/feedback';
import { Box } from '../kit';
import { CallUpSheet } from '../roster/CallUpSheet';
import { Board } from './board/Board';
import { pageOfSpot, type RinkPage } from './board/pages';
import { PageTabs } from './board/PageTabs';
import { placementOf } from './board/placement';
import { liftedFrom, type Piece } from './drag/pieces';
import { BoardSheet, type BoardSubject } from './sheets/BoardSheet';
import { fillsOf, sizeOf } from './sheets/FillSheet';

const NONE: never[] = [];

export interface LineBoardProps extends Lineup {
  /** The spares of saved lines, who get a row under the rink. */
  spareSpots?: SpareSpots;
  /** With a game, everyone without a slot is a spare, in the drawer, and call-ups can be added. */
  game?: Game;
  /** They are left out, and their spots show as open. */
  absentIds?: readonly string[];
  onCalledUp?: (player: Player) => void;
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
  const { game, players, slots, spareSpots, units, onChange, onCalledUp, undone, children } = props;
  const { readOnly = false, absentIds = NONE, sittingIds, litSpots = NONE } = props;
  const { size, measured } = useSize();
  const [subject, setSubject] = useState<BoardSubject>();
  const [isCallingUp, setIsCallingUp] = useState(false);
  const [chosen, setChosen] = useState({ page: 'lines' as RinkPage, undone });
  const [undoneSpot] = Object.keys(undone ?? {}) as SpotKey[];
  const page = undoneSpot && undone !== chosen.undone ? pageOfSpot(undoneSpot) : chosen.page;

  useToastsAtTop();

  const saved = spotsOf({ slots, spareSpots: game ? {} : spareSpots, units });
  const spots = withoutAbsent(saved, absentIds);
  const here = players.filter(({ id }) => !absentIds.includes(id));
  const placement = { ...placementOf(spots, here, sittingIds), isForGame: !!game };
  const change = (patch: Spots) => {
    if (!readOnly && sizeOf(patch) > 0) onChange(keepingAbsent(saved, absentIds, patch));
  };
  const open = (piece: Piece) =>
    setSubject(liftedFrom(piece, spots) ?? (piece.kind === 'spot' ? piece : undefined));
  const fill = () => {
    const { own, everyone } = fillsOf(placement);
    if (sizeOf(everyone) > sizeOf(own)) setSubject({ kind: 'fill' });
    else if (sizeOf(own) > 0) change(own);
    else showToast('Nobody who is left can take the empty slots');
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
            onCallUp={game && (() => setIsCallingUp(true))}
          />
        )}
      </View>
      {subject && (
        <BoardSheet
          subject={subject}
          page={page}
          placement={placement}
          readOnly={readOnly}
          onChange={change}
          onClose={() => setSubject(undefined)}
        />
      )}
      {isCallingUp && game && !readOnly && (
        <CallUpSheet game={game} onAdded={onCalledUp} onClose={() => setIsCallingUp(false)} />
      )}
    </>
  );
}
