import { formatClock, parseClock } from '@hlm/shared';
import { useController } from 'react-hook-form';
import type { FormControl } from '../../hooks/useSchemaForm';
import { Box, Button, FieldFrame, TextBox } from '../kit';

const STEP_MS = 5000;

/** A form's `clockMs`: typed, or stepped with no keyboard. */
export function ClockStepper({ control, lengthMs }: { control: FormControl; lengthMs: number }) {
  const { field, fieldState } = useController({ control, name: 'clockMs' });
  const clockMs = parseClock(field.value);
  const stepButton = (label: string, byMs: number) => (
    <Button
      kind="secondary"
      label={label}
      spokenLabel={`5 seconds ${label.toLowerCase()}`}
      guardMs={0}
      disabled={clockMs === null}
      onPress={() =>
        field.onChange(formatClock(Math.min(Math.max((clockMs ?? 0) + byMs, 0), lengthMs)))
      }
      className="flex-1"
    />
  );
  return (
    <FieldFrame label="Time on the clock" error={fieldState.error?.message}>
      <Box className="flex-row gap-2">
        {stepButton('Earlier', STEP_MS)}
        <TextBox
          aria-label="Time on the clock"
          placeholder="12:34"
          inputMode="decimal"
          selectTextOnFocus
          invalid={!!fieldState.error}
          value={field.value}
          onChangeText={field.onChange}
          className="w-24 text-center font-bold"
        />
        {stepButton('Later', -STEP_MS)}
      </Box>
    </FieldFrame>
  );
}
