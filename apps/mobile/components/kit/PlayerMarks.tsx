import type { Position } from '@hlm/shared';
import { Box } from './primitives';
import { Text } from './Text';
import { FILLS, type Tone } from './tones';

const POSITION_TONES: Record<Position, Tone> = {
  G: 'teal',
  D: 'blue',
  C: 'purple',
  LW: 'green',
  RW: 'green',
};

export function PositionChip({
  position,
  maxTextScale,
}: {
  position: Position;
  maxTextScale?: number;
}) {
  return (
    <Text
      variant="plain"
      tone="page"
      className={`shrink-0 rounded-sm px-1.5 py-[1px] text-11 font-bold ${FILLS[POSITION_TONES[position]]}`}
      maxFontSizeMultiplier={maxTextScale}
    >
      {position}
    </Text>
  );
}

export function JerseyCircle({ jersey }: { jersey: number | undefined }) {
  return (
    <Box className="min-h-10 min-w-10 items-center justify-center rounded-full bg-raised">
      <Text variant="plain" tabular className="text-16 font-bold">
        {jersey ?? '–'}
      </Text>
    </Box>
  );
}
