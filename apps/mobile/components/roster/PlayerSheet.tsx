import { useEffect, useState, type ReactNode } from 'react';
import { usePlayer } from '../../hooks/useTeam';
import { EditPlayerSheet } from './EditPlayerSheet';

interface PlayerSheetProps {
  playerId: string;
  onClose: () => void;
  /** Actions of the caller's own, shown above the player's fields. */
  children?: ReactNode;
}

function SheetForPlayer({ playerId, onClose, children }: PlayerSheetProps) {
  const [opened] = useState(usePlayer(playerId));
  useEffect(() => {
    if (!opened) onClose();
  }, [opened, onClose]);

  if (!opened) return null;
  return (
    <EditPlayerSheet opened={opened} onClose={onClose}>
      {children}
    </EditPlayerSheet>
  );
}

/** The player editor. Mount it to show it. */
export const PlayerSheet = (props: PlayerSheetProps) => (
  <SheetForPlayer key={props.playerId} {...props} />
);
