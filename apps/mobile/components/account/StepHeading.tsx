import { Box, Text } from '../kit';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Box className="gap-1">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text>{message}</Text>
    </Box>
  );
}
