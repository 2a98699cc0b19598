import { joinedReplays, leadingReplay, type Game } from '@hlm/shared';
import { useState } from 'react';
import { PeriodChanges } from '../../components/changes/PeriodChanges';
import { PeriodTabs } from '../../components/changes/PeriodTabs';
import { GameGone } from '../../components/schedule/GameGone';
import { Screen } from '../../components/shell/Screen';
import { NoIceTime } from '../../components/summary/NoIceTime';
import { useRecordedGame, useShownGame } from '../../hooks/useGame';
import { useHeader } from '../../hooks/useHeader';
import type { ScreenProps } from '../../navigation/routes';
import { selectLog } from '../../stores/game/gameLog';
import { useSync } from '../../stores/sync/sync';

function Changes({ game, route: { params }, navigation }: ScreenProps<'Changes'> & { game: Game }) {
  // The recording in which the game goes on is shown with whatever came before it.
  const leadingId = useSync(
    (state) => leadingReplay(joinedReplays(selectLog(state, game.id), game.sessionId))?.sessionId,
  );
  const aloneId = params.sessionId === leadingId ? undefined : params.sessionId;
  const { shown, isLoading, error } = useShownGame(game, aloneId);
  const [chosen, setChosen] = useState(Number(params.period) || undefined);
  const { format, periods = [] } = shown?.played ?? {};
  const count = periods.length;
  const period = Math.min(chosen ?? count, count);
  useHeader(
    'Changes',
    format && count > 1 && (
      <PeriodTabs format={format} count={count} period={period} onChange={setChosen} />
    ),
  );
  // The play goes on, so a late tap ends on the bench.
  const returnToBench = () => {
    if (navigation.getState().routes.at(-2)?.name === 'GameMode') navigation.goBack();
  };
  if (shown) return <PeriodChanges shown={shown} period={period} onLateTap={returnToBench} />;
  return (
    <Screen>
      <NoIceTime game={game} isLoading={isLoading} error={error} />
    </Screen>
  );
}

export function ChangesScreen(props: ScreenProps<'Changes'>) {
  const game = useRecordedGame(props.route.params.gameId);
  return game ? <Changes {...props} game={game} /> : <GameGone />;
}
