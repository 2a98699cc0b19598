import { describeEntry, latestMends, type ShownGame } from '@hlm/shared';
import { deviceId } from '../../stores/account/device';
import { attempt } from '../../stores/shell/feedback';
import { takeBack } from '../../stores/game/mends';
import { Box, Button, Text, Touchable } from '../kit';

/** Both keep their places, so that Undo never appears under a thumb. */
export function MendButtons({ shown, onAdd }: { shown: ShownGame; onAdd?: () => void }) {
  const mends = latestMends(shown.replays, deviceId());
  const what = mends[0] && describeEntry(mends[0], shown.played.lineup.players);
  return (
    <Box className="flex-row gap-2">
      <Touchable
        aria-label={what ? `Undo ${what}` : 'Undo'}
        disabled={!what}
        onPress={() => attempt(() => takeBack(shown.game, mends))}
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
