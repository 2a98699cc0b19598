import type { Game } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMay, useTeam } from '../../hooks/useTeam';
import { attempt } from '../../stores/feedback';
import { hasPlayers, startGameMode } from '../../stores/recordings';
import { useIsRecording } from '../../stores/runningGame';
import { Button, Text } from '../kit';
import { TakeoverSheet } from './TakeoverSheet';

/** The way into game mode or the summary, whichever the game is ready for. */
export function GameActions({ game }: { game: Game }) {
  const navigation = useNavigation();
  const canEdit = useMay('edit');
  const isRecordingHere = useIsRecording(game.id);
  const lines = useTeam(({ lineConfigs }) =>
    lineConfigs.find(({ id }) => id === game.lineConfigId),
  );
  const [isTakingOver, setIsTakingOver] = useState(false);
  const openBench = () => navigation.navigate('GameMode', { gameId: game.id });
  const start = () =>
    attempt(() => {
      startGameMode(game);
      openBench();
    });

  if (isRecordingHere)
    return <Button eager label="Return to game mode" icon="stopwatch" onPress={openBench} />;
  if (game.status === 'scheduled') {
    const obstacle = !canEdit
      ? 'Only the owner and editors can run game mode.'
      : !lines
        ? 'Attach lines above to start.'
        : !hasPlayers(lines) && 'These lines are empty. Open them and place your players.';
    return (
      <>
        {obstacle && (
          <Text variant="detail" className="text-center">
            {obstacle}
          </Text>
        )}
        <Button eager label="Start game mode" icon="play" disabled={!!obstacle} onPress={start} />
      </>
    );
  }
  const isLive = game.status === 'live';
  return (
    <>
      <Button
        eager
        label={isLive ? 'Ice time so far' : 'Ice time summary'}
        icon="stats-chart"
        onPress={() => navigation.navigate('Summary', { gameId: game.id })}
      />
      {canEdit && (
        <Button
          kind={isLive ? 'secondary' : 'link'}
          label={isLive ? 'Take over' : 'Resume the game'}
          onPress={() => setIsTakingOver(true)}
        />
      )}
      {isTakingOver && (
        <TakeoverSheet game={game} onClose={() => setIsTakingOver(false)} onStarted={openBench} />
      )}
    </>
  );
}
