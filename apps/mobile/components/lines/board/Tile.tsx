import { slotMark, type SpotKey } from '@hlm/shared';
import { Box, Icon, PositionChip, Text } from '../../kit';
import type { Face } from './placement';

/** Tiles have a set size, which holds text up to this scale. Sheets list names at any size. */
export const MAX_TEXT_SCALE = 1.3;

const DASHED = 'flex-1 items-center justify-center rounded-md border-dashed';

/** An empty spot, or the one that a player is leaving. It fills its parent. */
export function EmptyTile({ label, isLeft }: { label?: string; isLeft?: boolean }) {
  return (
    <Box
      data-testid={isLeft ? 'ghost' : undefined}
      className={`${DASHED} ${isLeft ? 'border-2 border-teal' : 'border border-muted'}`}
    >
      <Text variant="detail" className="font-semibold" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {label}
      </Text>
    </Box>
  );
}

interface TileProps extends Face {
  /** Absent in the drawer. */
  spot?: SpotKey;
  /** The copy that follows the finger. */
  isLifted?: boolean;
  /** Has a spot on the page that is shown. */
  isPlaced?: boolean;
}

/** A player off the ice: in the drawer, in a list of lines, or under the finger. It fills its parent. */
export function Tile({ player, name, spot, isOffPosition, isOut, isLifted, isPlaced }: TileProps) {
  if (!player) return <EmptyTile label={spot && slotMark(spot)} />;
  const outline = isLifted ? 'border-teal' : isOffPosition && 'border-amber';
  const usual = isOut ? 'border-dashed border-muted' : 'border-muted/40';
  const border = outline ? `border-2 px-[5px] ${outline}` : `border px-1.5 ${usual}`;
  return (
    <Box className={`flex-1 justify-center overflow-hidden rounded-md bg-input ${border}`}>
      <Box className="flex-row items-center justify-between">
        <Text
          variant="plain"
          tone={isOut || isPlaced ? 'muted' : 'white'}
          tabular
          className="text-18 font-bold leading-[1.1]"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {player.jersey}
        </Text>
        {isOut ? (
          <Text variant="plain" tone="red" className="text-12 font-bold">
            OUT
          </Text>
        ) : (
          <PositionChip position={player.position} maxTextScale={MAX_TEXT_SCALE} />
        )}
      </Box>
      <Box className="flex-row items-center">
        <Text
          variant="detail"
          tone={isOut || isPlaced ? 'muted' : 'soft'}
          className="flex-1 leading-tight"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {name}
        </Text>
        {isOffPosition && <Icon name="warning" size={14} colour="amber" />}
        {isPlaced && <Icon name="checkmark" size={14} />}
      </Box>
    </Box>
  );
}
