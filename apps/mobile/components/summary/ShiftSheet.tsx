import {
  clockField,
  formatClock,
  lengthOf,
  periodOptions,
  shiftEdit,
  type PlayedShift,
  type Span,
} from '@hlm/shared';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { askToConfirm, attempt } from '../../stores/shell/feedback';
import { mend, type ShownGame } from '../../stores/game/mends';
import { Box, Button, ChoiceField, ErrorText, Sheet, Text, TextField } from '../kit';

const schema = z.object({
  period: z.coerce.number(),
  startClockMs: clockField,
  endClockMs: clockField,
});

interface ShiftSheetProps {
  shown: ShownGame;
  playerId: string;
  /** Without one, the sheet adds a shift. */
  shift?: PlayedShift;
  onClose: () => void;
}

export function ShiftSheet({ shown, playerId, shift, onClose }: ShiftSheetProps) {
  const { replay, format, periods } = shown.played;
  const playedOptions = periodOptions(format).filter(({ value }) =>
    periods.some((played) => played.period === Number(value) && lengthOf(played) > 0),
  );
  const { control, submit, error, isDirty } = useSchemaForm(schema, {
    period: String(shift?.period ?? playedOptions[0]?.value ?? 1),
    startClockMs: shift ? formatClock(shift.startClockMs) : '',
    endClockMs: shift ? formatClock(shift.endClockMs) : '',
  });
  // An uploaded shift may have fractions. A time left as shown keeps its own, so as to overlap nothing.
  const exact = (typedMs: number, beforeMs = typedMs) =>
    formatClock(typedMs) === formatClock(beforeMs) ? beforeMs : typedMs;
  const correctTo = (span?: Span) =>
    mend(shown.game, replay, shiftEdit(shown.played, playerId, shift, span));
  const save = submit(({ period, startClockMs, endClockMs }) => {
    const span = {
      period,
      startClockMs: exact(startClockMs, shift?.startClockMs),
      endClockMs: exact(endClockMs, shift?.endClockMs),
    };
    correctTo(span);
    onClose();
  });
  const remove = async () => {
    const confirmed = await askToConfirm({
      title: 'Delete this shift?',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed && (await attempt(() => correctTo()))) onClose();
  };
  return (
    <Sheet
      title={shift ? 'Correct a shift' : 'Add a shift'}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save shift" onPress={save} />}
    >
      <ChoiceField control={control} name="period" label="Period" options={playedOptions} />
      <Box className="flex-row gap-3">
        <TextField
          control={control}
          name="startClockMs"
          label="On at"
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
        />
        <TextField
          control={control}
          name="endClockMs"
          label="Off at"
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
        />
      </Box>
      <Text variant="detail">As on the game clock, which counts down. Type 1234 for 12:34.</Text>
      <ErrorText message={error} />
      {shift && <Button kind="danger" label="Delete shift" onPress={remove} />}
    </Sheet>
  );
}
