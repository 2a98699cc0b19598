import { isOffPosition, placePlayer, slotOfPlayer, slotTitle, type SlotKey } from '@hlm/shared';
import { use, useState } from 'react';
import { Box, Button, SheetIsDirty, Tag, Text } from '../../kit';
import { tileOf } from '../board/lineup';
import { SlotGrid } from '../SlotGrid';
import type { EditingProps } from './BoardSheet';

/** The top of the player editor: where the player is, and where else they can go. */
export function PlayerMoves({
  playerId,
  lineup,
  onChange,
  onClose,
}: EditingProps & { playerId: string }) {
  const hasTypedText = use(SheetIsDirty);
  const [isChoosing, setIsChoosing] = useState(false);
  const { player } = tileOf(lineup, playerId);
  const slot = slotOfPlayer(lineup.slots, playerId);
  if (!player || (player.archived && !slot)) return null;

  const moveTo = (target: SlotKey | null) => {
    onChange(placePlayer(lineup.slots, playerId, target));
    if (hasTypedText) setIsChoosing(false);
    else onClose();
  };
  return (
    <Box className="gap-2 border-b border-raised pb-4">
      <Box className="flex-row flex-wrap items-center gap-2">
        <Text>{slot ? slotTitle(slot) : 'Unassigned'}</Text>
        {slot && isOffPosition(player, slot) && <Tag tone="amber" label="Off position" />}
      </Box>
      <Box className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          label={isChoosing ? 'Cancel move' : 'Move to…'}
          onPress={() => setIsChoosing(!isChoosing)}
          className="grow"
        />
        {slot && (
          <Button
            kind="secondary"
            label="Remove from lines"
            onPress={() => moveTo(null)}
            className="grow"
          />
        )}
      </Box>
      {isChoosing && <SlotGrid lineup={lineup} from={slot} onPick={moveTo} />}
    </Box>
  );
}
