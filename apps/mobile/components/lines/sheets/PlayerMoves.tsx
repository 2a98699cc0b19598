import {
  isOffPosition,
  isSlot,
  isSpare,
  placePlayer,
  setOfSpot,
  slotTitle,
  SPARE_KEYS,
  spotOfPlayer,
  unitOfSpot,
  type SpotKey,
} from '@hlm/shared';
import { use, useState } from 'react';
import { Box, Button, SheetIsDirty, Tag, Text } from '../../kit';
import { FORMATIONS, type RinkPage } from '../board/pages';
import { faceOf, withoutSlotTitle } from '../board/placement';
import { SlotGrid } from '../SlotGrid';
import type { EditingProps } from './editingProps';

interface PlayerMovesProps extends EditingProps {
  playerId: string;
  /** The spot that was tapped. Absent for the drawer. */
  from: SpotKey | undefined;
  page: RinkPage;
}

/** The top of the player editor: where the player is, and where else they can go. */
export function PlayerMoves({
  playerId,
  from,
  page,
  placement,
  onChange,
  onClose,
}: PlayerMovesProps) {
  const hasTypedText = use(SheetIsDirty);
  const [isChoosing, setIsChoosing] = useState(false);
  const [lastSpot, setLastSpot] = useState(from);
  const { player } = faceOf(placement, playerId);
  const spot = lastSpot && spotOfPlayer(placement.spots, playerId, setOfSpot(lastSpot));
  if (!player || (player.archived && !spot)) return null;

  const mayBeSpare =
    page === 'lines' && !placement.isForGame && player.position !== 'G' && !(spot && isSpare(spot));
  const openSpare = SPARE_KEYS.find((other) => !placement.spots[other]);
  const moveTo = (target: SpotKey | null) => {
    onChange(placePlayer(placement.spots, playerId, target, spot));
    setLastSpot(target ?? undefined);
    if (hasTypedText) setIsChoosing(false);
    else onClose();
  };
  return (
    <Box className="gap-2 border-b border-raised pb-4">
      {(spot || page === 'lines') && (
        <Box className="flex-row flex-wrap items-center gap-2">
          <Text>{spot ? slotTitle(spot) : withoutSlotTitle(placement)}</Text>
          {spot && isSlot(spot) && isOffPosition(player, spot) && (
            <Tag tone="amber" label="Off position" />
          )}
        </Box>
      )}
      <Box className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          label={isChoosing ? 'Cancel move' : 'Move to…'}
          onPress={() => setIsChoosing(!isChoosing)}
          className="grow"
        />
        {spot && (
          <Button
            kind="secondary"
            label={`Remove from ${unitOfSpot(spot) ?? (isSpare(spot) ? 'spares' : 'lines')}`}
            onPress={() => moveTo(null)}
            className="grow"
          />
        )}
      </Box>
      {isChoosing && (
        <SlotGrid placement={placement} formations={FORMATIONS[page]} from={spot} onPick={moveTo} />
      )}
      {isChoosing && mayBeSpare && openSpare && (
        <Button kind="secondary" label="Make a spare" onPress={() => moveTo(openSpare)} />
      )}
    </Box>
  );
}
