import { Box, Icon, Text } from '../../kit';
import { MAX_TEXT_SCALE } from './Tile';

/** A row's label. The grip shows that the whole line can be dragged by it. */
export function LineHandle({ label, hasGrip }: { label: string; hasGrip: boolean }) {
  return (
    <Box className="flex-1 items-center justify-center">
      <Text
        variant="detail"
        tone="soft"
        className="font-bold"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {label}
      </Text>
      {hasGrip && <Icon name="reorder-two" size={16} colour="muted" />}
    </Box>
  );
}
