import { describeEntry, latestMend, undoOf } from '@hlm/shared';
import { deviceId } from '../../stores/account/device';
import { attempt } from '../../stores/shell/feedback';
import { mend, type ShownGame } from '../../stores/game/mends';
import { Box, Button, Text, Touchable } from '../kit';

/** Both keep their places, so that Undo never appears under a thumb. */
export function MendButtons({ shown, onAdd }: { shown: ShownGame; onAdd?: () => void }) {
  const { replay, lineup } = shown.played;
  const latest = latestMend(replay, deviceId());
  const what = latest && describeEntry(latest, lineup.players);
  return (
    <Box className="flex-row gap-2">
      <Touchable
        aria-label={what ? `Undo ${what}` : 'Undo'}
        disabled={!what}
        onPress={() => latest && attempt(() => mend(shown.game, replay, undoOf(replay, latest)))}
        className={`min-h-12 w-1/3 items-center justify-center rounded-md border border-edge bg-raised px-1 ${what ? '' : 'opacity-40'}`}
      >
        <Text variant="name">Undo</Text>
        {what && (
          <Text variant="detail" tone="soft" numberOfLines={1}>
            {what}
          </Text>
        )}
      </Touchable>
      <Button
        kind="secondary"
        label="Add a missed change"
        disabled={!onAdd}
        onPress={() => onAdd?.()}
        className="flex-1"
      />
    </Box>
  );
}
