import { playerName, Refusal, type Player } from '@hlm/shared';
import { useMay } from '../../hooks/useTeam';
import { attempt } from '../../stores/shell/feedback';
import { restorePlayer } from '../../stores/season/roster';
import { Button } from '../kit';

interface RestoreButtonProps {
  player: Player;
  /** Opens the editor, where the player can be given another number. */
  onNumberTaken: (playerId: string) => void;
}

export function RestoreButton({ player, onNumberTaken }: RestoreButtonProps) {
  const restore = () => {
    try {
      restorePlayer(player);
    } catch (error) {
      if (!(error instanceof Refusal && error.field === 'jersey')) throw error;
      onNumberTaken(player.id);
    }
  };
  return (
    <Button
      kind="link"
      label="Restore"
      spokenLabel={`Restore ${playerName(player)}`}
      onPress={() => attempt(restore)}
      disabled={!useMay('edit')}
    />
  );
}
