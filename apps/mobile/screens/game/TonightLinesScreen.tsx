import { formatClock, isAvailable, periodShortName } from '@hlm/shared';
import { useLive, useLiveValues } from '../../components/bench/benchContext';
import { Text } from '../../components/kit';
import { LineBoard } from '../../components/lines/LineBoard';
import { useUndo } from '../../components/lines/useUndo';
import { Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import { useLiveGameOf } from '../../hooks/useLiveGameOf';
import { useSeasonRecords } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { tapBench } from '../../stores/game/gameMode';

function GameTime() {
  const reading = useLive(
    ({ clock, bench }) =>
      `${periodShortName(bench.format, clock.period)} ${formatClock(clock.clockMs)}`,
  );
  return (
    <Text variant="heading" tabular testID="tonight-clock" className="px-2">
      {reading}
    </Text>
  );
}

function TonightLines() {
  const game = useLive((live) => live.game);
  const players = useSeasonRecords('players', game.seasonId);
  const lineup = useLive(({ bench }) => bench.lineup);
  const sittingIds = useLiveValues(({ bench }) =>
    Object.keys(bench.lineup.players).filter((playerId) => !isAvailable(bench, playerId)),
  );
  const { change, undone, undoButton } = useUndo(lineup, ({ slots, units }) =>
    tapBench([{ type: 'lineup', slots, units }]),
  );
  useHeader('Tonight’s lines', undoButton);
  return (
    <Screen scrolls={false}>
      <LineBoard
        game={game}
        players={players}
        slots={lineup.slots}
        units={lineup.units}
        sittingIds={sittingIds}
        undone={undone}
        onChange={change}
      >
        <GameTime />
      </LineBoard>
    </Screen>
  );
}

/** The line editor on the game's own copy of the lines. */
export function TonightLinesScreen({ route }: ScreenProps<'TonightLines'>) {
  return useLiveGameOf(route.params.gameId) ? <TonightLines /> : null;
}
