import { Box, Icon, Text } from '../../kit';
import { MAX_TEXT_SCALE } from './Tile';

interface LineLabelProps {
  label: string;
  /** Shows that the whole line can be dragged by it. */
  isHandle?: boolean;
  isOnIce?: boolean;
}

export function LineLabel({ label, isHandle, isOnIce }: LineLabelProps) {
  const tone = isOnIce ? 'slate' : 'soft';
  const plate = isHandle ? 'border border-slate/30 bg-white' : 'bg-ice';
  return (
    <Box className="flex-1 items-center justify-center">
      <Box className={`items-center rounded-md ${isOnIce ? `min-w-8 px-0.5 pt-0.5 ${plate}` : ''}`}>
        <Text
          variant="detail"
          tone={tone}
          className="font-bold leading-[1.2]"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {label}
        </Text>
        {isHandle && <Icon name="reorder-two" size={14} colour={tone} />}
      </Box>
    </Box>
  );
}
