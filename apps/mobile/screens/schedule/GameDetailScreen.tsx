import { matchup, replayOf, resultOf, type Game } from '@hlm/shared';
import { useState } from 'react';
import { Button, Callout, Loading } from '../../components/kit';
import { GameLines } from '../../components/lines/GameLines';
import { DiscardButton } from '../../components/schedule/DiscardButton';
import { FormatRow } from '../../components/schedule/FormatRow';
import { GameActions } from '../../components/schedule/GameActions';
import { GameCard } from '../../components/schedule/GameCard';
import { GameGone } from '../../components/schedule/GameGone';
import { GameSheet } from '../../components/schedule/GameSheet';
import { PlayedLines } from '../../components/schedule/PlayedLines';
import { RecordingList } from '../../components/schedule/RecordingList';
import { ScoreRow } from '../../components/schedule/ScoreRow';
import { useStartingFormat } from '../../components/schedule/useStartingFormat';
import { WhosHere } from '../../components/schedule/WhosHere';
import { Screen } from '../../components/shell/Screen';
import { useGame, useLogOf } from '../../hooks/useGame';
import { useHeader } from '../../hooks/useHeader';
import { useMay } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { useIsRecording } from '../../stores/game/runningGame';
import { changeGame } from '../../stores/season/schedule';

function BeforeTheGame({ game }: { game: Game }) {
  const canEdit = useMay('edit');
  const { log } = useLogOf(game);
  const format = useStartingFormat(game.format);
  return (
    <>
      {!resultOf(game) && <WhosHere game={game} />}
      <FormatRow
        format={format}
        onChange={canEdit ? (chosen) => changeGame(game, { format: chosen }) : undefined}
      />
      {canEdit && <ScoreRow game={game} />}
      <RecordingList game={game} log={log} />
      <GameLines game={game} />
    </>
  );
}

function AsPlayed({ game }: { game: Game }) {
  const canEdit = useMay('edit');
  const isRecordingHere = useIsRecording(game.id);
  const { log, error } = useLogOf(game);
  const bench = replayOf(log, game.sessionId)?.bench;
  return (
    <>
      {canEdit && game.status === 'final' && <ScoreRow game={game} />}
      {bench && <FormatRow format={bench.format} />}
      {!isRecordingHere && <RecordingList game={game} log={log} />}
      {bench ? (
        <PlayedLines seasonId={game.seasonId} bench={bench} />
      ) : error ? (
        <Callout message="The lines that this game was played with will show when you’re connected." />
      ) : (
        <Loading label="Loading the game" />
      )}
      {bench && canEdit && <DiscardButton game={game} />}
    </>
  );
}

export function GameDetailScreen({ route, navigation }: ScreenProps<'GameDetail'>) {
  const game = useGame(route.params.gameId);
  const canEdit = useMay('edit');
  const [isEditing, setIsEditing] = useState(false);
  const edit = (
    <Button
      kind="link"
      label="Edit"
      spokenLabel="Edit game or score"
      disabled={!canEdit}
      onPress={() => setIsEditing(true)}
    />
  );
  useHeader(game ? matchup(game) : 'Game', game && edit);
  if (!game) return <GameGone />;

  return (
    <Screen footer={<GameActions game={game} />}>
      <GameCard game={game} />
      {game.status === 'scheduled' ? <BeforeTheGame game={game} /> : <AsPlayed game={game} />}
      {isEditing && (
        <GameSheet
          seasonId={game.seasonId}
          game={game}
          onClose={() => setIsEditing(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
