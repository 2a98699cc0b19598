import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useLive } from '../../components/bench/benchContext';
import { BenchLayout } from '../../components/bench/BenchLayout';
import { GameGone } from '../../components/schedule/GameGone';
import { useStayOnScreen } from '../../hooks/useStayOnScreen';
import { useSeasonRecords, useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { useStayAwake } from '../../platform/stayAwake';
import { selectBenchSources } from '../../stores/benchSession';
import { useLogLoading } from '../../stores/gameLog';
import { liveGame } from '../../stores/gameMode';
import { followGame, useLiveGame } from '../../stores/liveGame';
import { useSync } from '../../stores/sync';

type Props = ScreenProps<'GameMode'>;

function Bench({ route, navigation }: Props) {
  const { gameId } = route.params;
  const seasonId = useLive(({ game }) => game.seasonId);
  const roster = useSeasonRecords('players', seasonId);
  const hasEnded = useLive(({ replay }) => replay.timeline.endedAt !== null);
  const isRecording = useLive(({ replay, duties }) => replay.hasBegun && duties.length > 0);
  const isFocused = useIsFocused();
  useStayAwake();
  useStayOnScreen('Use the arrow at the top to leave game mode', isRecording);
  useEffect(() => {
    // The first draw may be of the bench as it was last left, before an end was undone.
    const isOver = hasEnded && liveGame().replay.timeline.endedAt !== null;
    if (isOver && isFocused) navigation.replace('Summary', { gameId });
  }, [hasEnded, isFocused, navigation, gameId]);
  return <BenchLayout gameId={gameId} roster={roster} />;
}

export function GameModeScreen(props: Props) {
  const { gameId } = props.route.params;
  useLogLoading(useTeam(({ team }) => team.id) ?? '', gameId);
  useLayoutEffect(() => followGame(gameId), [gameId]);
  const isShown = useLiveGame(({ live }) => live?.game.id === gameId);
  const exists = useSync((state) => selectBenchSources(state, gameId) !== undefined);
  useLayoutEffect(() => props.navigation.setOptions({ headerShown: false }), [props.navigation]);
  if (!exists) return <GameGone />;
  return isShown ? <Bench {...props} /> : null;
}
