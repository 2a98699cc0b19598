import { useController } from 'react-hook-form';
import type { FormControl } from '../../hooks/useSchemaForm';
import { Box, Button, FieldFrame, TextBox } from '../kit';
import { Choice } from './Choice';
import type { TimeInput } from './timeInput';

const STEP_MS = 5000;

/** A form's `clockMs`: typed, or stepped with no keyboard. */
export function TimeStepper({ control, input }: { control: FormControl; input: TimeInput }) {
  const { label, leastMs, mostMs } = input;
  const { field, fieldState } = useController({ control, name: 'clockMs' });
  const typedMs = input.parse(field.value);
  // A phone's number pad has no plus, so it stays while the digits are retyped.
  const isPastZero = leastMs < 0 && field.value.startsWith('+');
  const type = (typed: string, hasPlus: boolean) =>
    field.onChange((hasPlus ? '+' : '') + typed.replace('+', ''));
  const stepButton = (name: string, byMs: number) => (
    <Button
      kind="secondary"
      label={name}
      spokenLabel={`5 seconds ${name.toLowerCase()}`}
      guardMs={0}
      disabled={typedMs === null}
      onPress={() =>
        field.onChange(input.format(Math.min(Math.max((typedMs ?? 0) + byMs, leastMs), mostMs)))
      }
      className="grow"
    />
  );
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Box className="flex-row gap-2">
        {stepButton('Earlier', STEP_MS)}
        <TextBox
          aria-label={label}
          placeholder="0:00"
          inputMode="decimal"
          selectTextOnFocus
          invalid={!!fieldState.error}
          value={field.value}
          onChangeText={(typed) => type(typed, isPastZero || typed.includes('+'))}
          className="w-20 text-center font-bold"
        />
        {stepButton('Later', -STEP_MS)}
        {leastMs < 0 && (
          <Choice
            label="Past"
            detail="0:00"
            spokenLabel="Past 0:00"
            isChosen={isPastZero}
            onPress={() => type(field.value, !isPastZero)}
          />
        )}
      </Box>
    </FieldFrame>
  );
}
