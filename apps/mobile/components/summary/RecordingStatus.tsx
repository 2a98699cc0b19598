import { ownEnd, type Game, type Replay, type ShownGame } from '@hlm/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useStaffName } from '../../hooks/useGame';
import { useMay } from '../../hooks/useTeam';
import { deviceId } from '../../stores/account/device';
import { attempt } from '../../stores/shell/feedback';
import { restoreRecordings, undoEnd } from '../../stores/game/mends';
import { changeGame } from '../../stores/season/schedule';
import { Box, Button, Card, Text } from '../kit';
import { useRecorders } from '../schedule/useRecorders';
import { RecordingSaveTag } from '../shell/SaveTag';

interface NotCountedProps {
  game: Game;
  replay: Replay;
  /** The game takes from it what the counted recording lacks. */
  fillsIn: boolean;
}

/** Why a recording is not the game's, and the way to make it so. */
export function NotCounted({ game, replay, fillsIn }: NotCountedProps) {
  const name = useStaffName(replay.opening.userId);
  const canEdit = useMay('edit');
  const { sessionId, discard } = replay;
  const standing = discard
    ? 'was discarded, so none of it counts.'
    : fillsIn
      ? 'counts only where the counted one has nobody on the ice.'
      : 'is kept, but not counted. A game has one recording that counts.';
  return (
    <Card stripe="amber" className="gap-2 p-4">
      <Text>{`${name}’s recording ${standing}`}</Text>
      {canEdit && (
        <Button
          kind="secondary"
          label={discard ? 'Restore this recording' : 'Count this recording instead'}
          onPress={() =>
            attempt(() =>
              discard ? restoreRecordings(game, [sessionId]) : changeGame(game, { sessionId }),
            )
          }
        />
      )}
    </Card>
  );
}

/** Who recorded the game, whether it is safe, and the way back from an end tapped by mistake. */
export function RecordingStatus({ shown: { game, replays, played } }: { shown: ShownGame }) {
  const navigation = useNavigation();
  const canEdit = useMay('edit');
  const counted = replays.filter(({ sessionId }) => played.sessionIds.includes(sessionId));
  const names = useRecorders(counted);
  const end = played.isLive
    ? undefined
    : counted.flatMap((each) => ownEnd(each, deviceId()) ?? [])[0];
  return (
    <Box className="flex-row items-center gap-2">
      <RecordingSaveTag gameId={game.id} />
      <Text variant="detail" className="flex-1">
        {`${played.isLive ? 'Being recorded' : 'Recorded'} by ${names}.`}
      </Text>
      {end && canEdit && (
        <Button
          kind="link"
          label="Undo end"
          spokenLabel="Undo end of game"
          onPress={() =>
            attempt(() => {
              undoEnd(game, end);
              navigation.dispatch(StackActions.replace('GameMode', { gameId: game.id }));
            })
          }
        />
      )}
    </Box>
  );
}
