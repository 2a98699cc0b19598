import { formatDuration, type IceTimeSummary } from '@hlm/shared';
import { Box, Card, Text } from '../kit';

export function KeyFigures({ summary }: { summary: IceTimeSummary }) {
  const figures = {
    Played: summary.playedMs,
    'Avg shift': summary.averageSkaterShiftMs,
  };
  return (
    <Box className="flex-row gap-2">
      {Object.entries(figures).map(([label, ms]) => (
        <Card key={label} className="flex-1 items-center justify-center px-1 py-3">
          <Text
            testID={`figure-${label}`}
            variant="plain"
            tone="teal"
            tabular
            className="text-24 font-bold"
          >
            {formatDuration(ms)}
          </Text>
          <Text
            variant="plain"
            tone="muted"
            className="text-center text-12 font-semibold uppercase"
          >
            {label}
          </Text>
        </Card>
      ))}
    </Box>
  );
}
