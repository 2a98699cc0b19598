import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { askToConfirm, attempt, showToast } from '../../stores/shell/feedback';
import { discardLog, restoreGame } from '../../stores/game/gameLog';
import { selectKeptGames } from '../../stores/game/keptGames';
import { useSync, type DeviceLog } from '../../stores/sync/sync';
import { Box, Button, Card, Text, useFormatMoment } from '../kit';
import { MoveGameSheet } from './MoveGameSheet';

async function confirmErasing({ id, opponent }: DeviceLog['game']): Promise<void> {
  const isSure = await askToConfirm({
    title: 'Discard a recorded game?',
    message: `The ice time that this device holds for the ${opponent} game is erased. This can’t be undone.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (isSure) discardLog(id);
}

function KeptGameCard({ kept }: { kept: DeviceLog }) {
  const { game, refusal } = kept;
  const formatMoment = useFormatMoment();
  const [isMoving, setIsMoving] = useState(false);
  const title = `Ice time of the ${game.opponent} game`;
  const action = (label: string) => ({
    label,
    spokenLabel: `${label}: ${title}`,
    className: 'grow',
  });
  const restore = () => {
    restoreGame(game.id);
    showToast(`The ${game.opponent} game is back on the schedule`);
  };
  return (
    <Card stripe="amber" className="gap-3 p-4">
      <Box className="gap-1">
        <Text variant="name">{title}</Text>
        <Text variant="detail">{formatMoment(game.startsAt, 'dateAndTime')}</Text>
        <Text tone="amber">{refusal?.reason}</Text>
        <Text>
          It is kept on this device
          {refusal?.cause === 'roleLost' ? ', and uploads once you are an editor again.' : '.'}
        </Text>
      </Box>
      <Box className="flex-row flex-wrap gap-2">
        {refusal?.cause === 'gameDeleted' && (
          <Button {...action('Restore game')} onPress={() => attempt(restore)} />
        )}
        {refusal?.cause === 'teamGone' && (
          <Button {...action('Put in a team')} onPress={() => setIsMoving(true)} />
        )}
        <Button kind="danger" {...action('Discard')} onPress={() => confirmErasing(game)} />
      </Box>
      {isMoving && <MoveGameSheet kept={kept} onClose={() => setIsMoving(false)} />}
    </Card>
  );
}

/** A card for each recorded game that the server won't take. */
export function KeptGames() {
  return useSync(useShallow(selectKeptGames)).map((kept) => (
    <KeptGameCard key={kept.game.id} kept={kept} />
  ));
}
