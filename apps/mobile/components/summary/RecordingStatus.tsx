import { describeReading, type Game, type SessionDetail } from '@hlm/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useStaffName } from '../../hooks/useGame';
import { useMay } from '../../hooks/useTeam';
import { attempt } from '../../stores/feedback';
import { selectOwnTaps, undoEndOfGame } from '../../stores/recordings';
import { changeGame } from '../../stores/schedule';
import { useSync } from '../../stores/sync';
import { Box, Button, Card, Text } from '../kit';
import { RecordingSaveTag } from '../shell/SaveTag';

/** Whose recording this is, whether it counts, and what can be done about it. */
export function RecordingStatus({
  game,
  session,
  recordingCount,
}: {
  game: Game;
  session: SessionDetail;
  recordingCount: number;
}) {
  const navigation = useNavigation();
  const name = useStaffName(session.recordedBy);
  const canEdit = useMay('edit');
  const canUndoEnd = useSync(
    (state) => session.endedAt !== null && selectOwnTaps(state, session) !== undefined,
  );
  const isCounted = (game.sessionId ?? session.id) === session.id;
  const undoEnd = () =>
    attempt(() => {
      undoEndOfGame(session);
      navigation.dispatch(StackActions.replace('GameMode', { gameId: game.id }));
    });

  if (!isCounted) {
    return (
      <Card stripe="amber" className="gap-2 p-4">
        <Text>
          {name}’s recording is kept, but not counted. A game has one recording that counts.
        </Text>
        {canEdit && (
          <Button
            kind="secondary"
            label="Count this recording instead"
            onPress={() => attempt(() => changeGame(game, { sessionId: session.id }))}
          />
        )}
      </Card>
    );
  }
  const reading = describeReading(session.bench.format, session);
  const others =
    recordingCount > 1 ? ` The game’s page lists all ${recordingCount} recordings.` : '';
  return (
    <Box className="flex-row items-center gap-2">
      <RecordingSaveTag gameId={game.id} />
      <Text variant="detail" className="flex-1">
        {(session.endedAt
          ? `Recorded by ${name}.`
          : `${name} is recording. Totals up to ${reading}.`) + others}
      </Text>
      {canUndoEnd && canEdit && (
        <Button kind="link" label="Undo end" spokenLabel="Undo end of game" onPress={undoEnd} />
      )}
    </Box>
  );
}
