import { partsOf, replayOf, resultOf, type Recording } from '@hlm/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGame } from '../../hooks/useGame';
import { useMay } from '../../hooks/useTeam';
import { deviceId } from '../../stores/account/device';
import { restoreDiscarded } from '../../stores/game/discards';
import { undoEnd, type ShownGame } from '../../stores/game/mends';
import { changeGame } from '../../stores/season/schedule';
import { attempt } from '../../stores/shell/feedback';
import { Box, Button, Card, Text } from '../kit';
import { ScoreSheet } from '../schedule/ScoreRow';
import { useRecorders, useSenders } from '../schedule/useRecorders';
import { RecordingSaveTag } from '../shell/SaveTag';

/** What one recording, shown alone, is to the game, and the way to make it count. */
export function NotCounted({ shown: { game, played } }: { shown: ShownGame }) {
  const [recording] = played.replay.recordings as [Recording];
  const { sessionId, opening, discard } = recording;
  const name = useRecorders([opening]);
  const canEdit = useMay('edit');
  const standing = discard
    ? 'It was discarded.'
    : replayOf(played.replay.log, game.sessionId)?.recordings.includes(recording)
      ? 'The game joins it with the counted one, which leads where they differ.'
      : 'It is kept, but not counted.';
  return (
    <Card stripe="amber" className="gap-2 p-4">
      <Text>{`This is ${name}’s recording alone. ${standing}`}</Text>
      {canEdit && (
        <Button
          kind="secondary"
          label={discard ? 'Restore this recording' : 'Count this recording instead'}
          onPress={() =>
            attempt(() =>
              discard ? restoreDiscarded(game, discard) : changeGame(game, { sessionId }),
            )
          }
        />
      )}
    </Card>
  );
}

/** What follows End game: the score, or the way back if it was tapped by mistake. */
function AfterTheEnd({ shown: { game, played } }: { shown: ShownGame }) {
  const navigation = useNavigation();
  const [isScoring, setIsScoring] = useState(false);
  const isScheduled = !!useGame(game.id);
  const { replay } = played;
  const { end } = replay;
  const hasScore = !!resultOf(game);
  return (
    <Box className="flex-row gap-2">
      {isScheduled && (
        <Button
          kind={hasScore ? 'secondary' : 'primary'}
          label={hasScore ? 'Change the score' : 'Enter the score'}
          onPress={() => setIsScoring(true)}
          className="flex-[3]"
        />
      )}
      {end?.type === 'end' && end.deviceId === deviceId() && (
        <Button
          kind="secondary"
          label="Undo end"
          spokenLabel="Undo end of game"
          onPress={() =>
            attempt(() => {
              undoEnd(game, replay, end);
              navigation.dispatch(StackActions.replace('GameMode', { gameId: game.id }));
            })
          }
          className="flex-[2]"
        />
      )}
      {isScoring && <ScoreSheet game={game} onClose={() => setIsScoring(false)} />}
    </Box>
  );
}

/** Who recorded the game, and whether it is safe. */
export function RecordingStatus({ shown }: { shown: ShownGame }) {
  const { replay, isLive } = shown.played;
  const canEdit = useMay('edit');
  const names = useRecorders(replay.recordings.flatMap(partsOf));
  const senders = useSenders(replay.entries);
  return (
    <>
      {canEdit && !isLive && <AfterTheEnd shown={shown} />}
      <Box className="flex-row items-center gap-2">
        <RecordingSaveTag gameId={shown.game.id} />
        <Text variant="detail" className="flex-1">
          {`${isLive ? 'Being recorded' : 'Recorded'} by ${names}. ${senders}`.trim()}
        </Text>
      </Box>
    </>
  );
}
