import type { FormControl } from '../../hooks/useSchemaForm';
import { Box, TextField } from '../kit';

export function ScoreFields({ control }: { control: FormControl }) {
  return (
    <Box className="flex-row gap-3">
      <TextField
        control={control}
        name="scoreFor"
        label="Our goals"
        inputMode="numeric"
        className="flex-1"
      />
      <TextField
        control={control}
        name="scoreAgainst"
        label="Their goals"
        inputMode="numeric"
        className="flex-1"
      />
    </Box>
  );
}
