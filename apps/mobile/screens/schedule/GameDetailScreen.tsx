import { matchup } from '@hlm/shared';
import { useMemo, useState } from 'react';
import { Button } from '../../components/kit';
import { GameLines } from '../../components/lines/GameLines';
import { FormatRow } from '../../components/schedule/FormatRow';
import { GameActions } from '../../components/schedule/GameActions';
import { GameCard } from '../../components/schedule/GameCard';
import { GameGone } from '../../components/schedule/GameGone';
import { GameSheet } from '../../components/schedule/GameSheet';
import { RecordingList } from '../../components/schedule/RecordingList';
import { Screen } from '../../components/shell/Screen';
import { useGame, useShiftsAhead } from '../../hooks/useGame';
import { useHeader } from '../../hooks/useHeader';
import { useMay } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { useIsRecording } from '../../stores/runningGame';
import { changeGame } from '../../stores/schedule';

export function GameDetailScreen({ route, navigation }: ScreenProps<'GameDetail'>) {
  const game = useGame(route.params.gameId);
  const isRecordingHere = useIsRecording(route.params.gameId);
  const canEdit = useMay('edit');
  const [isEditing, setIsEditing] = useState(false);
  const isThere = game !== undefined;
  const edit = useMemo(
    () =>
      isThere && (
        <Button
          kind="link"
          label="Edit"
          spokenLabel="Edit game or score"
          disabled={!canEdit}
          onPress={() => setIsEditing(true)}
        />
      ),
    [isThere, canEdit],
  );
  useHeader(game ? matchup(game) : 'Game', edit);
  useShiftsAhead(game);
  if (!game) return <GameGone />;

  const canChangeFormat = canEdit && game.status === 'scheduled' && !isRecordingHere;
  return (
    <Screen footer={<GameActions game={game} />}>
      <GameCard game={game} />
      <FormatRow
        format={game.format}
        onChange={canChangeFormat ? (format) => changeGame(game, { format }) : undefined}
      />
      {!isRecordingHere && <RecordingList game={game} />}
      {!isRecordingHere && <GameLines game={game} />}
      {isEditing && canEdit && (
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
