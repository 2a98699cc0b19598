import {
  changedFields,
  gameFormatSchema,
  LIMITS,
  minutesAndSeconds,
  periodLengthField,
  periodLengthText,
  periodShortName,
  ROTATIONS,
  settingsOf,
  skatersSchema,
  STANDARD_FORMAT,
  type GameFormat,
  type Rotation,
} from '@hlm/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Box, Button, ChoiceField, ErrorText, optionsOf, Sheet, Text, TextField } from '../kit';

const range = (count: number) => Array.from({ length: count }, (_, index) => index);
const countsUpTo = (most: number) =>
  range(most + 1).map((count) => ({ value: String(count), label: count ? String(count) : 'None' }));

export const ROTATION_NAMES = { position: 'By position', even: 'Even time', pool: 'No positions' };
const ROTATION_NOTES: Record<Rotation, string> = {
  position: 'Forward lines and defence pairs take turns.',
  even: 'Lines take turns, and players who are behind catch up.',
  pool: 'All skaters are one group, as in cross-ice games. Those who are behind catch up.',
};
const SKATER_OPTIONS = ['5', '4', '3'].map((count) => ({ value: count, label: count }));
const USUAL_LENGTHS_SEC = {
  shiftSec: [30, 40, 45, 50, 60, 75, 90, 120, 150, 180, 240],
  minorSec: [60, 90, 120],
  majorSec: [180, 240, 300],
  misconductSec: [300, 360, 480, 600],
};
const PENALTIES = [
  ['minorSec', 'Minor'],
  ['majorSec', 'Major'],
  ['misconductSec', 'Misconduct'],
] as const;

const lengthOptions = (name: keyof typeof USUAL_LENGTHS_SEC, format: GameFormat) =>
  [...new Set([...USUAL_LENGTHS_SEC[name], settingsOf(format)[name]])]
    .sort((a, b) => a - b)
    .map((seconds) => ({ value: String(seconds), label: minutesAndSeconds(seconds) }));

// Every period has a length in the form, so that adding one back restores it. Only those in use count.
const schema = z
  .object({
    periods: z.coerce.number(),
    overtimes: z.coerce.number(),
    lengths: z.array(z.string()),
    overtimeLength: z.string(),
    skaters: z.coerce.number().pipe(skatersSchema),
    rotation: z.enum(ROTATIONS),
    shiftSec: z.coerce.number(),
    minorSec: z.coerce.number(),
    majorSec: z.coerce.number(),
    misconductSec: z.coerce.number(),
  })
  .transform(({ periods, overtimes, lengths, overtimeLength, ...settings }) => ({
    settings,
    overtimes,
    lengths: lengths.slice(0, periods),
    overtimeLength: overtimes ? overtimeLength : undefined,
  }))
  .pipe(
    z.object({
      settings: gameFormatSchema.omit({ periodsSec: true, overtimesSec: true }).required(),
      overtimes: z.number(),
      lengths: z.array(periodLengthField),
      overtimeLength: periodLengthField.or(z.undefined()),
    }),
  );

function formValuesOf(format: GameFormat) {
  const { periodsSec, overtimesSec } = format;
  const settings = Object.entries(settingsOf(format)).map(([name, value]) => [name, String(value)]);
  return {
    ...Object.fromEntries(settings),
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
  /** For mending a game, where the bench's settings no longer matter. */
  lengthsOnly?: boolean;
  onSave: (format: GameFormat) => void;
  onClose: () => void;
}

/** A game's settings: its periods, skaters, rotation, and the lengths of shifts and penalties. */
export function FormatSheet({ format, lengthsOnly, onSave, onClose }: FormatSheetProps) {
  const [opened] = useState({ ...format, ...settingsOf(format) });
  const { control, submit, error, isDirty, getValues, setValue } = useSchemaForm(
    schema,
    formValuesOf(opened),
  );
  const rotation: Rotation = useWatch({ control, name: 'rotation' });
  const [periods, overtimes] = useWatch({ control, name: ['periods', 'overtimes'] }).map(Number);
  const shown = range(periods ?? 0);
  const save = submit(({ settings, lengths, overtimes: count, overtimeLength = 0 }) => {
    const overtimesSec = range(count).map(() => overtimeLength);
    // A colleague may have changed other settings since the sheet opened.
    const changed = changedFields(opened, { ...settings, periodsSec: lengths, overtimesSec });
    if (isDirty) onSave({ ...format, ...changed });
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
      title={lengthsOnly ? 'Period lengths' : 'Game settings'}
      onClose={onClose}
      isDirty={isDirty}
      footer={
        <>
          <ErrorText message={error} />
          <Button label={lengthsOnly ? 'Save lengths' : 'Save settings'} onPress={save} />
        </>
      }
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
      {!lengthsOnly && (
        <>
          <Box className="flex-row gap-3">
            <ChoiceField
              control={control}
              name="skaters"
              label="Skaters"
              options={SKATER_OPTIONS}
              chips
              className="flex-[3]"
            />
            <ChoiceField
              control={control}
              name="shiftSec"
              label="Shift length"
              options={lengthOptions('shiftSec', opened)}
              className="flex-[2]"
            />
          </Box>
          <ChoiceField
            control={control}
            name="rotation"
            label="Rotation"
            options={optionsOf(ROTATION_NAMES)}
            chips
          />
          <Text variant="detail">{ROTATION_NOTES[rotation]}</Text>
          <Box className="flex-row gap-3">
            {PENALTIES.map(([name, label]) => (
              <ChoiceField
                key={name}
                control={control}
                name={name}
                label={label}
                options={lengthOptions(name, opened)}
                className="flex-1"
              />
            ))}
          </Box>
        </>
      )}
    </Sheet>
  );
}
