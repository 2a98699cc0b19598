import type { Game } from '@hlm/shared';
import { Loading, Placeholder } from '../kit';

interface NoIceTimeProps {
  game: Game;
  isLoading: boolean;
  error: string | undefined;
}

/** Stands in for a game's ice time while there is none to show. */
export function NoIceTime({ game, isLoading, error }: NoIceTimeProps) {
  if (game.status !== 'scheduled' && error) {
    return (
      <Placeholder icon="cloud-offline" title="This summary isn’t on this device" message={error} />
    );
  }
  if (isLoading || game.status !== 'scheduled') return <Loading label="Loading the ice time" />;
  return (
    <Placeholder
      icon="stopwatch"
      title="No ice time yet"
      message="It appears once game mode has recorded this game."
    />
  );
}
