import { useEffect, useState, type ReactNode } from 'react';
import { usePlayer } from '../../hooks/useTeam';
import { useRefusedWrite } from '../../stores/refused';
import { EditPlayerSheet } from './EditPlayerSheet';
import { NewPlayerSheet } from './NewPlayerSheet';
import { RefusedPlayerSheet } from './RefusedPlayerSheet';

interface PlayerSheetProps {
  /** Without it, the sheet adds a player to the shown season. */
  playerId?: string;
  /** A refused `createPlayer` or `updatePlayer` of the open team, to fix and send again. */
  refusedKey?: string;
  onClose: () => void;
  /** Actions of the caller's own, shown above an existing player's fields. */
  children?: ReactNode;
}

function SheetForSubject({ playerId, refusedKey, onClose, children }: PlayerSheetProps) {
  const [opened] = useState(usePlayer(playerId));
  const refused = useRefusedWrite(refusedKey);
  const isMissing = refusedKey ? !refused : !!playerId && !opened;
  useEffect(() => {
    if (isMissing) onClose();
  }, [isMissing, onClose]);

  if (isMissing) return null;
  if (refused) return <RefusedPlayerSheet refused={refused} onClose={onClose} />;
  if (!opened) return <NewPlayerSheet onClose={onClose} />;
  return (
    <EditPlayerSheet opened={opened} onClose={onClose}>
      {children}
    </EditPlayerSheet>
  );
}

/** The player editor. Mount it to show it. */
export const PlayerSheet = (props: PlayerSheetProps) => (
  <SheetForSubject key={props.refusedKey ?? props.playerId} {...props} />
);
