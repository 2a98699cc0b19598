import { isOffTheClock, type Game } from '@hlm/shared';
import { useState } from 'react';
import { DoorChanges } from '../../components/changes/DoorChanges';
import { PeriodChanges } from '../../components/changes/PeriodChanges';
import { PeriodTabs } from '../../components/changes/PeriodTabs';
import { GameGone } from '../../components/schedule/GameGone';
import { Screen } from '../../components/shell/Screen';
import { NoIceTime } from '../../components/summary/NoIceTime';
import { useRecordedGame, useShownGame } from '../../hooks/useGame';
import { useHeader } from '../../hooks/useHeader';
import type { ScreenProps } from '../../navigation/routes';
import { deviceId } from '../../stores/account/device';

function Changes({ game, route: { params }, navigation }: ScreenProps<'Changes'> & { game: Game }) {
  const { shown, isLoading, error } = useShownGame(game, params.sessionId);
  const [chosen, setChosen] = useState(Number(params.period) || undefined);
  const { format, periods = [] } = shown?.played ?? {};
  const count = periods.length;
  const period = Math.min(chosen ?? count, count);
  const isDoor = !!shown?.isCounted && isOffTheClock(shown.played.replay, deviceId());
  useHeader(
    'Changes',
    format && count > 1 && !isDoor && (
      <PeriodTabs format={format} count={count} period={period} onChange={setChosen} />
    ),
  );
  // The play goes on, so a late tap ends on the bench.
  const returnToBench = () => {
    if (navigation.getState().routes.at(-2)?.name === 'GameMode') navigation.goBack();
  };
  if (isDoor) return <DoorChanges shown={shown} onLateTap={returnToBench} />;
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
