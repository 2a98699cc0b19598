import { formatClock, periodName } from '@hlm/shared';
import { useLive } from '../../components/bench/benchContext';
import { Text } from '../../components/kit';
import { LineBoard } from '../../components/lines/LineBoard';
import { useUndo } from '../../components/lines/useUndo';
import { Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import type { ScreenProps } from '../../navigation/routes';
import { tapBench } from '../../stores/gameMode';
import { useLiveGame } from '../../stores/liveGame';

function ClockLine() {
  const reading = useLive(
    ({ clock, bench }) =>
      `${formatClock(clock.clockMs)} · ${periodName(bench.format, clock.period)}`,
  );
  return (
    <Text variant="detail" tabular testID="tonight-clock" className="px-4 pt-1 text-center">
      {`${reading} · For this game only`}
    </Text>
  );
}

function TonightLines() {
  const seasonId = useLive(({ game }) => game.seasonId);
  const slots = useLive(({ bench }) => bench.lineup.slots);
  const { change, undoButton } = useUndo(slots, (patch) =>
    tapBench([{ type: 'lineup', slots: patch }]),
  );
  useHeader('Tonight’s lines', undoButton);
  return (
    <Screen scrolls={false}>
      <ClockLine />
      <LineBoard seasonId={seasonId} slots={slots} onChange={change} />
    </Screen>
  );
}

/** The line editor on the game's own copy of the lines. The bench beneath it follows the game. */
export function TonightLinesScreen({ route }: ScreenProps<'TonightLines'>) {
  const isShown = useLiveGame(({ live }) => live?.game.id === route.params.gameId);
  return isShown ? <TonightLines /> : null;
}
