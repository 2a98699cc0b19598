import { matchup, type Game } from '@hlm/shared';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { BenchActions, BenchTitle } from '../../components/bench/BenchHeader';
import { BenchLayout } from '../../components/bench/BenchLayout';
import { closeBenchSheet } from '../../components/bench/benchSheet';
import { BenchSheets } from '../../components/bench/BenchSheets';
import { useRecordedGame } from '../../hooks/useGame';
import { useHeader } from '../../hooks/useHeader';
import { useSeasonRecords } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { useStayAwake } from '../../platform/stayAwake';
import { clearPick } from '../../stores/benchPick';
import { leaveGameMode } from '../../stores/recordings';
import { useIsRecording } from '../../stores/runningGame';
import { useSync } from '../../stores/sync';

type Props = ScreenProps<'GameMode'>;

function leaveBench() {
  clearPick();
  closeBenchSheet();
  leaveGameMode();
}

function Bench({ game, navigation }: { game: Game; navigation: Props['navigation'] }) {
  const roster = useSeasonRecords('players', game.seasonId);
  const title = matchup(game);
  useStayAwake();
  useHeader(
    title,
    useMemo(() => <BenchActions gameId={game.id} />, [game.id]),
  );
  useLayoutEffect(
    () => navigation.setOptions({ headerTitle: () => <BenchTitle title={title} /> }),
    [navigation, title],
  );
  useEffect(() => leaveBench, []);
  return (
    <BenchLayout roster={roster}>
      <BenchSheets game={game} roster={roster} />
    </BenchLayout>
  );
}

export function GameModeScreen({ route, navigation }: Props) {
  const { gameId } = route.params;
  const game = useRecordedGame(gameId);
  const isRecording = useIsRecording(gameId);
  const wasRecordedHere = useSync(({ recordings }) =>
    Object.values(recordings).some((local) => local.game.id === gameId),
  );
  useEffect(() => {
    if (isRecording || !navigation.isFocused()) return;
    if (wasRecordedHere) navigation.replace('Summary', { gameId });
    else navigation.goBack();
  }, [isRecording, wasRecordedHere, navigation, gameId]);
  return game && isRecording ? <Bench game={game} navigation={navigation} /> : null;
}
