import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLive } from '../../components/bench/benchContext';
import { BenchLayout } from '../../components/bench/BenchLayout';
import { GameGone } from '../../components/schedule/GameGone';
import { useLiveGameOf } from '../../hooks/useLiveGameOf';
import { useStayOnScreen } from '../../hooks/useStayOnScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useStayAwake } from '../../platform/stayAwake';
import { selectBenchSources } from '../../stores/game/benchSession';
import { useSync } from '../../stores/sync/sync';

type Props = ScreenProps<'GameMode'>;

function Bench({ route, navigation }: Props) {
  const { gameId } = route.params;
  const hasEnded = useLive(({ replay }) => !!replay.end);
  const isRecording = useLive(({ draft, duties }) => !draft && duties.length > 0);
  const isFocused = useIsFocused();
  useStayAwake();
  useStayOnScreen('Use the arrow at the top to leave game mode', isRecording);
  useEffect(() => {
    if (hasEnded && isFocused) navigation.replace('Summary', { gameId });
  }, [hasEnded, isFocused, navigation, gameId]);
  return <BenchLayout gameId={gameId} />;
}

export function GameModeScreen(props: Props) {
  const { gameId } = props.route.params;
  const isShown = useLiveGameOf(gameId);
  const exists = useSync((state) => selectBenchSources(state, gameId) !== undefined);
  if (!exists) return <GameGone />;
  return isShown ? <Bench {...props} /> : null;
}
