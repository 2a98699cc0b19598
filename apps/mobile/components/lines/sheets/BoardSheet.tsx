import type { SpotKey } from '@hlm/shared';
import { PlayerSheet } from '../../roster/PlayerSheet';
import type { RinkPage } from '../board/pages';
import type { Lifted } from '../drag/pieces';
import { CandidatesSheet } from './CandidatesSheet';
import type { EditingProps } from './editingProps';
import { FillSheet } from './FillSheet';
import { PlayerMoves } from './PlayerMoves';
import { TradeLineSheet } from './TradeLineSheet';

/** What was tapped: a player, a line's handle, an empty spot, or Fill. */
export type BoardSubject = Lifted | { kind: 'spot'; spot: SpotKey } | { kind: 'fill' };

interface BoardSheetProps extends EditingProps {
  subject: BoardSubject;
  page: RinkPage;
  readOnly: boolean;
}

/** Between them, these sheets do all that a drag does, for gloves and screen readers. */
export function BoardSheet({ subject, page, readOnly, ...editing }: BoardSheetProps) {
  if (subject.kind === 'player')
    return (
      <PlayerSheet playerId={subject.playerId} onClose={editing.onClose}>
        {!readOnly && (
          <PlayerMoves playerId={subject.playerId} from={subject.from} page={page} {...editing} />
        )}
      </PlayerSheet>
    );
  if (readOnly) return null;
  if (subject.kind === 'line') return <TradeLineSheet line={subject.line} {...editing} />;
  if (subject.kind === 'fill') return <FillSheet {...editing} />;
  return <CandidatesSheet spot={subject.spot} {...editing} />;
}
