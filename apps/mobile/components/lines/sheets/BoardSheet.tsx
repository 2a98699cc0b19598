import type { SlotKey, SlotsPatch } from '@hlm/shared';
import { PlayerSheet } from '../../roster/PlayerSheet';
import type { Lineup } from '../board/lineup';
import type { Lifted } from '../drag/pieces';
import { CandidatesSheet } from './CandidatesSheet';
import { PlayerMoves } from './PlayerMoves';
import { TradeLineSheet } from './TradeLineSheet';

/** What was tapped: a player, a line's label, or an empty slot. */
export type Subject = Lifted | { kind: 'vacancy'; id: SlotKey };

export interface EditingProps {
  lineup: Lineup;
  onChange: (patch: SlotsPatch) => void;
  onClose: () => void;
}

type BoardSheetProps = EditingProps & { subject: Subject; readOnly: boolean };

/** Between them, these sheets do all that a drag does, for gloves and screen readers. */
export function BoardSheet({ subject, readOnly, ...editing }: BoardSheetProps) {
  if (subject.kind === 'player')
    return (
      <PlayerSheet playerId={subject.id} onClose={editing.onClose}>
        {!readOnly && <PlayerMoves playerId={subject.id} {...editing} />}
      </PlayerSheet>
    );
  if (readOnly) return null;
  if (subject.kind === 'line') return <TradeLineSheet line={subject.id} {...editing} />;
  return <CandidatesSheet slot={subject.id} {...editing} />;
}
