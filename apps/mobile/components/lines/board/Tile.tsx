import { isOffPosition, slotMark, type Player, type SlotKey } from '@hlm/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { Box, Icon, PositionChip, Text } from '../../kit';
import type { Frame } from './layout';

/** Tiles have a set size, which holds text up to this scale. Sheets list names at any size. */
export const MAX_TEXT_SCALE = 1.3;

export interface TileProps {
  player?: Player;
  /** The player's short name. */
  name?: string;
  /** Absent in the drawer. */
  slot?: SlotKey;
  /** The copy that follows the finger. */
  isLifted?: boolean;
}

function SlotMark({ slot }: { slot: SlotKey }) {
  return (
    <Text variant="detail" className="font-semibold" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {slotMark(slot)}
    </Text>
  );
}

/** A swap seldom changes it. */
const Chip = memo(PositionChip);

const DASHED = 'items-center justify-center rounded-md border-dashed';

/** Covers the tile that a player is leaving. With no frame, it fills its parent. */
export function Ghost({ slot, frame }: { slot?: SlotKey; frame?: Frame }) {
  return (
    <View
      testID="ghost"
      aria-hidden
      pointerEvents="none"
      className={`${DASHED} border-2 border-teal bg-page ${frame ? 'absolute' : 'flex-1'}`}
      style={frame}
    >
      {slot && <SlotMark slot={slot} />}
    </View>
  );
}

/** A player, or an empty slot. It fills its parent. */
export function Tile({ player, name, slot, isLifted }: TileProps) {
  if (!player)
    return (
      <Box className={`${DASHED} flex-1 border border-muted bg-page/70`}>
        {slot && <SlotMark slot={slot} />}
      </Box>
    );
  const isOff = slot && isOffPosition(player, slot);
  const resting = isOff ? 'border-2 border-amber px-[7px]' : 'border border-muted/40 px-2';
  const border = isLifted ? 'border-2 border-teal px-[7px]' : resting;
  return (
    <Box className={`flex-1 justify-center overflow-hidden rounded-md bg-input ${border}`}>
      <Box className="flex-row items-center justify-between">
        <Text
          variant="plain"
          tabular
          className="text-18 font-bold leading-[1.1]"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {player.jersey}
        </Text>
        <Chip position={player.position} maxTextScale={MAX_TEXT_SCALE} />
      </Box>
      <Box className="flex-row items-center">
        <Text
          variant="detail"
          tone="soft"
          className="flex-1 leading-tight"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {name}
        </Text>
        {isOff && <Icon name="warning" size={14} colour="amber" />}
      </Box>
    </Box>
  );
}
