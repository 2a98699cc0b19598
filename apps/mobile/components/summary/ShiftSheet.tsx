import {
  clockField,
  formatClock,
  periodOptions,
  type SessionDetail,
  type TimedShift,
} from '@hlm/shared';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { askToConfirm, attempt } from '../../stores/feedback';
import { correctShift, removeShift } from '../../stores/shifts';
import { Box, Button, ChoiceField, ErrorText, Sheet, Text, TextField } from '../kit';

const schema = z.object({
  period: z.coerce.number(),
  startClockMs: clockField,
  endClockMs: clockField,
});

interface ShiftSheetProps {
  session: SessionDetail;
  playerId: string;
  /** Without one, the sheet adds a shift. */
  shift?: TimedShift;
  onClose: () => void;
}

export function ShiftSheet({ session, playerId, shift, onClose }: ShiftSheetProps) {
  const { format } = session.bench;
  const { control, submit, error, isDirty } = useSchemaForm(schema, {
    period: String(shift?.period ?? 1),
    startClockMs: shift ? formatClock(shift.startClockMs) : '',
    endClockMs: shift ? formatClock(shift.endClockMs) : '',
  });
  // A time left as shown keeps its fraction of a second, or it could overlap the shift beside it.
  const exact = (typedMs: number, beforeMs = typedMs) =>
    formatClock(typedMs) === formatClock(beforeMs) ? beforeMs : typedMs;
  const save = submit(({ period, startClockMs, endClockMs }) => {
    correctShift(
      session,
      {
        playerId,
        period,
        startClockMs: exact(startClockMs, shift?.startClockMs),
        endClockMs: exact(endClockMs, shift?.endClockMs),
      },
      shift?.id,
    );
    onClose();
  });
  const remove = async (shiftId: string) => {
    const confirmed = await askToConfirm({
      title: 'Delete this shift?',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed && (await attempt(() => removeShift(session, shiftId)))) onClose();
  };
  return (
    <Sheet
      title={shift ? 'Correct a shift' : 'Add a shift'}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save shift" onPress={save} />}
    >
      <ChoiceField control={control} name="period" label="Period" options={periodOptions(format)} />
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
      {shift && <Button kind="danger" label="Delete shift" onPress={() => remove(shift.id)} />}
    </Sheet>
  );
}
