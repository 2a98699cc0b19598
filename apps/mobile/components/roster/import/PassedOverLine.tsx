import { Box, Button, Text } from '../../kit';
import { CardSlice, type SlicePlace } from '../CardSlice';

const LONGEST_SHOWN = 120;

/** A pasted line that was not read as a player. */
export function PassedOverLine({
  text,
  onAdd,
  ...place
}: SlicePlace & { text: string; onAdd: () => void }) {
  const shown = text.slice(0, LONGEST_SHOWN);
  return (
    <CardSlice {...place}>
      <Box className="flex-row items-center gap-2 pl-3 pr-1">
        <Text tone="muted" numberOfLines={2} className="my-2 flex-1">
          {shown}
        </Text>
        <Button
          kind="link"
          label="Add as player"
          spokenLabel={`Add as player: ${shown}`}
          onPress={onAdd}
        />
      </Box>
    </CardSlice>
  );
}
