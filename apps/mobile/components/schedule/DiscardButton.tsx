import type { Game } from '@hlm/shared';
import { askToConfirm, attempt, showToast } from '../../stores/shell/feedback';
import { discardRecordings, restoreRecordings } from '../../stores/game/mends';
import { Button } from '../kit';

interface DiscardButtonProps {
  game: Game;
  /** Without it, all of the game's recordings go. */
  sessionId?: string;
  onDiscarded?: () => void;
}

export function DiscardButton({ game, sessionId, onDiscarded }: DiscardButtonProps) {
  const discard = async () => {
    const effect = sessionId
      ? 'None of it will count.'
      : 'The game goes back to scheduled, with no ice time.';
    const isMeant = await askToConfirm({
      title: 'Discard this recording?',
      message: `${effect} You can restore it from the game’s page.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!isMeant) return;
    const discardedIds = discardRecordings(game, sessionId);
    onDiscarded?.();
    showToast('Recording discarded', {
      label: 'Undo',
      onPress: () => void attempt(() => restoreRecordings(game, discardedIds)),
    });
  };
  return <Button kind="danger" label="Discard recording" onPress={() => attempt(discard)} />;
}
