import { formatClock, isAvailable, lineupTap, periodShortName } from '@hlm/shared';
import { useLive, useLiveValues } from '../../components/bench/benchContext';
import { Text } from '../../components/kit';
import { GameLinesEditor } from '../../components/lines/GameLinesEditor';
import { LineBoard } from '../../components/lines/LineBoard';
import { useUndo } from '../../components/lines/useUndo';
import { Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import { useLiveGameOf } from '../../hooks/useLiveGameOf';
import type { ScreenProps } from '../../navigation/routes';
import { absentIdsOf, placeCallUp } from '../../stores/game/benchPlayers';
import { liveGame, tapBench } from '../../stores/game/gameMode';

function GameTime() {
  const reading = useLive(
    ({ clock, bench }) =>
      `${periodShortName(bench.format, clock.period)} ${formatClock(clock.clockMs - clock.overrunMs)}`,
  );
  return (
    <Text variant="heading" tabular testID="tonight-clock" className="px-2">
      {reading}
    </Text>
  );
}

function TonightLines() {
  const game = useLive((live) => live.game);
  const players = useLive(({ roster }) => roster);
  const absentIds = useLiveValues(({ bench }) => absentIdsOf(bench));
  const lineup = useLive(({ bench }) => bench.lineup);
  const sittingIds = useLiveValues(({ bench }) =>
    Object.keys(bench.lineup.players).filter((playerId) => !isAvailable(bench, playerId)),
  );
  const { change, undone, undoButton } = useUndo(lineup, ({ slots, units }) =>
    tapBench([lineupTap(liveGame().bench, { slots, units })]),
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
        absentIds={absentIds}
        onCalledUp={placeCallUp}
        undone={undone}
        onChange={change}
      >
        <GameTime />
      </LineBoard>
    </Screen>
  );
}

/** Until the faceoff they are the game's one lineup. After it they are the log's. */
function Lines() {
  const scheduled = useLive(({ game, draft }) => draft && game);
  if (!scheduled) return <TonightLines />;
  return (
    <Screen scrolls={false}>
      <GameLinesEditor game={scheduled} />
    </Screen>
  );
}

export function TonightLinesScreen({ route }: ScreenProps<'TonightLines'>) {
  return useLiveGameOf(route.params.gameId) ? <Lines /> : null;
}
