import { GameLinesEditor } from '../../components/lines/GameLinesEditor';
import { GameGone } from '../../components/schedule/GameGone';
import { Screen } from '../../components/shell/Screen';
import { useGame } from '../../hooks/useGame';
import type { ScreenProps } from '../../navigation/routes';

export function GameLinesScreen({ route }: ScreenProps<'GameLines'>) {
  const game = useGame(route.params.gameId);
  if (!game) return <GameGone />;
  return (
    <Screen scrolls={false}>
      <GameLinesEditor key={game.id} game={game} />
    </Screen>
  );
}
