import type { Game } from '@hlm/shared';
import { useLogOf } from '../../hooks/useGame';
import {
  discardOwnPart,
  discardRecording,
  discardWholeGame,
  partsIn,
} from '../../stores/game/discards';
import { attempt, showToast } from '../../stores/shell/feedback';
import { ActionSheet, Text } from '../kit';
import { useRecorders } from './useRecorders';

export interface DiscardProps {
  game: Game;
  /** One recording that is shown alone. */
  sessionId?: string;
  onDiscarded?: () => void;
}

/** It offers a choice only where this device and another both have a part. */
export function DiscardSheet(props: DiscardProps & { onClose: () => void }) {
  const { game, sessionId, onDiscarded, onClose } = props;
  const { own, others } = partsIn(useLogOf(game).log);
  const names = useRecorders(others);
  const choice = (label: string, detail: string, discard: (game: Game) => void) => ({
    label,
    detail,
    icon: 'trash' as const,
    destructive: true,
    onPress: () =>
      attempt(() => {
        discard(game);
        onDiscarded?.();
        showToast('Recording discarded');
      }),
  });
  const unplayed = 'The game goes back to scheduled, with no ice time.';
  const choices = sessionId
    ? [choice('Discard', 'None of it will count.', () => discardRecording(game, sessionId))]
    : others.length === 0
      ? [choice('Discard', unplayed, discardOwnPart)]
      : [
          own.length > 0 &&
            choice('Discard this device’s part', `What ${names} recorded stays.`, discardOwnPart),
          choice(
            'Discard the whole game',
            `What ${names} recorded goes. ${unplayed}`,
            discardWholeGame,
          ),
        ];
  return (
    <ActionSheet title="Discard this recording?" actions={choices} onClose={onClose}>
      <Text>You can restore it from the game’s page.</Text>
    </ActionSheet>
  );
}
