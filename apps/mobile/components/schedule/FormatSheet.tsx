import {
  LIMITS,
  periodLengthField,
  periodLengthText,
  periodShortName,
  STANDARD_FORMAT,
  type GameFormat,
} from '@hlm/shared';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Box, Button, ChoiceField, ErrorText, Sheet, TextField } from '../kit';

const range = (count: number) => Array.from({ length: count }, (_, index) => index);
const countsUpTo = (most: number) =>
  range(most + 1).map((count) => ({ value: String(count), label: count ? String(count) : 'None' }));

// Every period has a length in the form, so that adding one back restores it. Only those in use count.
const schema = z
  .object({
    periods: z.coerce.number(),
    overtimes: z.coerce.number(),
    lengths: z.array(z.string()),
    overtimeLength: z.string(),
  })
  .transform(({ periods, overtimes, lengths, overtimeLength }) => ({
    overtimes,
    lengths: lengths.slice(0, periods),
    overtimeLength: overtimes ? overtimeLength : undefined,
  }))
  .pipe(
    z.object({
      overtimes: z.number(),
      lengths: z.array(periodLengthField),
      overtimeLength: periodLengthField.or(z.undefined()),
    }),
  );

function formValuesOf({ periodsSec, overtimesSec }: GameFormat) {
  return {
    periods: String(periodsSec.length),
    overtimes: String(overtimesSec.length),
    lengths: range(LIMITS.periods).map((index) =>
      periodLengthText(periodsSec[index] ?? periodsSec.at(-1) ?? 0),
    ),
    overtimeLength: periodLengthText(overtimesSec[0] ?? STANDARD_FORMAT.overtimesSec[0] ?? 0),
  };
}

interface FormatSheetProps {
  format: GameFormat;
  onSave: (format: GameFormat) => void;
  onClose: () => void;
}

export function FormatSheet({ format, onSave, onClose }: FormatSheetProps) {
  const { control, submit, error, isDirty, getValues, setValue } = useSchemaForm(
    schema,
    formValuesOf(format),
  );
  const [periods, overtimes] = useWatch({ control, name: ['periods', 'overtimes'] }).map(Number);
  const shown = range(periods ?? 0);
  const save = submit(({ lengths, overtimes: count, overtimeLength = 0 }) => {
    onSave({ periodsSec: lengths, overtimesSec: range(count).map(() => overtimeLength) });
    onClose();
  });
  /** Later periods of the same length follow the one being typed, so 15, 15, 15 is typed once. */
  const typeLength = (typedIndex: number, typed: string) => {
    const lengths: string[] = getValues('lengths');
    const before = lengths[typedIndex];
    lengths.forEach((length, index) => {
      if (index >= typedIndex && length === before)
        setValue(`lengths.${index}`, typed, { shouldDirty: true });
    });
  };
  return (
    <Sheet
      title="Period lengths"
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save lengths" onPress={save} />}
    >
      <ChoiceField
        control={control}
        name="periods"
        label="Periods"
        options={countsUpTo(LIMITS.periods).slice(1)}
      />
      <Box className="flex-row flex-wrap gap-3">
        {shown.map((index) => (
          <TextField
            key={index}
            control={control}
            name={`lengths.${index}`}
            label={`${periodShortName({ periodsSec: shown, overtimesSec: [] }, index + 1)} minutes`}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(typed) => typeLength(index, typed)}
            className="grow basis-[28%]"
          />
        ))}
      </Box>
      <Box className="flex-row gap-3">
        <ChoiceField
          control={control}
          name="overtimes"
          label="Overtimes"
          options={countsUpTo(LIMITS.overtimes)}
          className="flex-1"
        />
        {overtimes !== 0 && (
          <TextField
            control={control}
            name="overtimeLength"
            label="OT minutes"
            inputMode="numeric"
            selectTextOnFocus
            className="flex-1"
          />
        )}
      </Box>
      <ErrorText message={error} />
    </Sheet>
  );
}
