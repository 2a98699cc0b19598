import type { Game } from '@hlm/shared';
import { Callout } from '../../components/kit';
import { GameGone } from '../../components/schedule/GameGone';
import { RecordingNotice } from '../../components/shell/Notices';
import { Screen } from '../../components/shell/Screen';
import { GameSummary } from '../../components/summary/GameSummary';
import { NoIceTime } from '../../components/summary/NoIceTime';
import { useRecordedGame, useShownGame } from '../../hooks/useGame';
import type { ScreenProps } from '../../navigation/routes';

function Summary({ game, sessionId }: { game: Game; sessionId?: string }) {
  const { shown, isLoading, error } = useShownGame(game, sessionId);
  return (
    <Screen>
      <RecordingNotice gameId={game.id} />
      {shown && error && (
        <Callout
          stripe="amber"
          message="The server has more of this game. It will show when you’re connected."
        />
      )}
      {shown ? (
        <GameSummary shown={shown} />
      ) : (
        <NoIceTime game={game} isLoading={isLoading} error={error} />
      )}
    </Screen>
  );
}

export function SummaryScreen({ route: { params } }: ScreenProps<'Summary'>) {
  const game = useRecordedGame(params.gameId);
  return game ? <Summary game={game} sessionId={params.sessionId} /> : <GameGone />;
}
