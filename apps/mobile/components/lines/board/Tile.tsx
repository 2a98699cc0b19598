import { isOffPosition, slotMark, type Player, type SlotKey } from '@hlm/shared';
import { View } from 'react-native';
import { Icon, PositionChip, Text } from '../../kit';

/** Tiles have a set size, which holds text up to this scale. Sheets list names at any size. */
export const MAX_TEXT_SCALE = 1.3;

export interface TileProps {
  player?: Player;
  /** The player's short name. */
  name?: string;
  /** Absent in the drawer. */
  slot?: SlotKey;
  /** `ghost` stays behind while the `lifted` copy is dragged. */
  look?: 'ghost' | 'lifted';
}

function Vacancy({ slot, look }: TileProps) {
  const border = look ? 'border-2 border-teal' : 'border border-muted';
  return (
    <View
      className={`flex-1 items-center justify-center rounded-md border-dashed bg-page/70 ${border}`}
    >
      <Text variant="detail" className="font-semibold" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {slot && slotMark(slot)}
      </Text>
    </View>
  );
}

/** A player, or an empty slot. It fills its parent. */
export function Tile({ player, name, slot, look }: TileProps) {
  if (!player || look === 'ghost') return <Vacancy slot={slot} look={look} />;
  const isOff = slot && isOffPosition(player, slot);
  const resting = isOff ? 'border-2 border-amber px-[7px]' : 'border border-muted/40 px-2';
  const border = look ? 'border-2 border-teal px-[7px]' : resting;
  return (
    <View className={`flex-1 justify-center overflow-hidden rounded-md bg-input ${border}`}>
      <View className="flex-row items-center justify-between">
        <Text
          variant="plain"
          tabular
          className="text-18 font-bold leading-tight"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {player.jersey}
        </Text>
        <PositionChip position={player.position} maxTextScale={MAX_TEXT_SCALE} />
      </View>
      <View className="flex-row items-center">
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
      </View>
    </View>
  );
}
