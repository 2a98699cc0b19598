import { describeTaps, latestChange, type Game, type Replay } from '@hlm/shared';
import { deviceId } from '../../stores/account/device';
import { attempt, showToast } from '../../stores/shell/feedback';
import { moveLastChange } from '../../stores/game/mends';
import { Box, Text, Touchable } from '../kit';

const LATE_BY_SEC = [3, 5, 10, 15, 30];

interface LateTapProps {
  game: Game;
  replay: Replay;
  onMoved: () => void;
}

/** The commonest mend, in one tap. */
export function LateTap({ game, replay, onMoved }: LateTapProps) {
  const latest = latestChange(replay, deviceId());
  if (!latest) return null;
  const change = describeTaps(latest.change.taps, replay.bench.lineup.players);
  const move = (seconds: number) =>
    attempt(() => {
      const movedMs = moveLastChange(game, replay, seconds * 1000);
      if (movedMs < seconds * 1000)
        showToast(`Moved ${movedMs / 1000} s, as far as the change before it`);
      onMoved();
    });
  const hasRoom = latest.roomMs > 0;
  return (
    <Box className="gap-2">
      <Text variant="label" role="heading" aria-level={2} numberOfLines={1}>
        {hasRoom ? `“${change}” was late by` : `“${change}” can’t go earlier`}
      </Text>
      <Box className="flex-row gap-2">
        {LATE_BY_SEC.map((seconds) => (
          <Touchable
            key={seconds}
            aria-label={`${seconds} seconds late`}
            disabled={!hasRoom}
            onPress={() => move(seconds)}
            className={`min-h-14 flex-1 items-center justify-center rounded-lg bg-raised ${hasRoom ? '' : 'opacity-40'}`}
          >
            <Text variant="heading" tabular>{`${seconds} s`}</Text>
          </Touchable>
        ))}
      </Box>
    </Box>
  );
}
