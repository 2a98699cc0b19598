import { resultOf, type Game } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../hooks/useTeam';
import { askToConfirm, attempt } from '../../stores/shell/feedback';
import { openGameMode } from '../../stores/game/gameMode';
import { resumeGame } from '../../stores/game/mends';
import { useIsRecording } from '../../stores/game/runningGame';
import { makeLinesFromWhoIsHere } from '../../stores/season/gameLines';
import { Button, Text } from '../kit';
import { useGameLineup } from '../lines/useGameLineup';

/** The way into game mode or the summary, whichever the game is ready for. */
export function GameActions({ game }: { game: Game }) {
  const navigation = useNavigation();
  const canEdit = useMay('edit');
  const isRecordingHere = useIsRecording(game.id);
  const { lineup, roster } = useGameLineup(game);
  const goToBench = () => navigation.navigate('GameMode', { gameId: game.id });
  const openBench = () =>
    attempt(() => {
      openGameMode(game);
      goToBench();
    });
  const openSummary = () => navigation.navigate('Summary', { gameId: game.id });
  const resume = async () => {
    const isMeant = await askToConfirm({
      title: 'Resume the game?',
      message: 'It goes live again on this device, with the clock stopped where it ended.',
      confirmLabel: 'Resume',
    });
    if (!isMeant) return;
    resumeGame(game);
    goToBench();
  };

  if (isRecordingHere)
    return <Button label="Return to game mode" icon="stopwatch" onPress={openBench} />;
  if (game.status === 'live') {
    return (
      <>
        <Button label="Open the bench" icon="stopwatch" onPress={openBench} />
        <Button kind="link" label="Ice time so far" onPress={openSummary} />
      </>
    );
  }
  if (game.status === 'final') {
    return (
      <>
        <Button label="Ice time summary" icon="stats-chart" onPress={openSummary} />
        {canEdit && <Button kind="link" label="Resume the game" onPress={() => attempt(resume)} />}
      </>
    );
  }

  const hasLines = Object.values(lineup.slots).some(Boolean);
  const isOver = resultOf(game) !== undefined;
  if (canEdit && !hasLines && !isOver && roster.length > lineup.absentIds.length)
    return (
      <Button
        label="Make lines from who’s here"
        icon="people"
        onPress={() => attempt(() => makeLinesFromWhoIsHere(game.id))}
      />
    );

  const obstacle = !canEdit
    ? 'Only the owner and editors can run game mode.'
    : !hasLines && 'Game mode needs players. Add them on the Roster tab, or mark who’s here.';
  const note = isOver ? 'This game has a score. Its ice time wasn’t tracked.' : obstacle;
  return (
    <>
      {note && (
        <Text variant="detail" className="text-center">
          {note}
        </Text>
      )}
      {!isOver && (
        <Button label="Start game mode" icon="play" disabled={!!obstacle} onPress={openBench} />
      )}
      {isOver && !obstacle && <Button kind="link" label="Track it anyway" onPress={openBench} />}
    </>
  );
}
