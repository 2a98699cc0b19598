import type { Game } from '@hlm/shared';
import { useEffect } from 'react';
import { useLive } from '../../components/bench/benchContext';
import { Text } from '../../components/kit';
import { LineBoard } from '../../components/lines/LineBoard';
import { useUndo } from '../../components/lines/useUndo';
import { Screen } from '../../components/shell/Screen';
import { useRecordedGame } from '../../hooks/useGame';
import { useHeader } from '../../hooks/useHeader';
import { useSeasonRecords } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { changeTonightLines } from '../../stores/liveGame';
import { useIsRecording } from '../../stores/runningGame';

function TonightLines({ game }: { game: Game }) {
  const slots = useLive((live) => live.game.slots);
  const { change, undoButton } = useUndo({ slots, units: {} }, (patch) =>
    changeTonightLines(patch.slots),
  );
  const players = useSeasonRecords('players', game.seasonId);
  useHeader('Tonight’s lines', undoButton);
  return (
    <Screen scrolls={false}>
      <Text variant="detail" className="px-4 pt-1 text-center">
        For this game only, from the next time a line is sent
      </Text>
      <LineBoard
        seasonId={game.seasonId}
        players={players}
        slots={slots}
        units={{}}
        onChange={change}
      />
    </Screen>
  );
}

/** The line editor on the running game's own copy of the lines. */
export function TonightLinesScreen({ route, navigation }: ScreenProps<'TonightLines'>) {
  const game = useRecordedGame(route.params.gameId);
  const isRecording = useIsRecording(route.params.gameId);
  useEffect(() => {
    if (!isRecording) navigation.goBack();
  }, [isRecording, navigation]);
  return game && isRecording ? <TonightLines game={game} /> : null;
}
