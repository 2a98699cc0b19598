import {
  clockField,
  describeTaps,
  formatClock,
  periodLengthMs,
  removeChange,
  type ChangeEvent,
  type Player,
  type Tap,
  type ShownGame,
} from '@hlm/shared';
import { useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { attempt } from '../../stores/shell/feedback';
import { editChange, mend } from '../../stores/game/mends';
import { Box, Button, ErrorText, Sheet } from '../kit';
import { ClockStepper } from './ClockStepper';
import { TapPicker } from './TapPickers';

const schema = z.object({ clockMs: clockField });

interface ChangeSheetProps {
  shown: ShownGame;
  event: ChangeEvent;
  players: readonly Player[];
  onClose: () => void;
}

/** Retimes a change, gives it another line or player, or removes it. */
export function ChangeSheet({
  shown: { game, played },
  event,
  players,
  onClose,
}: ChangeSheetProps) {
  const { replay, change } = event;
  const [taps, setTaps] = useState<(Tap | null)[]>(change.taps);
  const form = useSchemaForm(schema, { clockMs: formatClock(change.clockMs) });
  const save = form.submit(({ clockMs }) => {
    editChange(game, event, { clockMs, taps });
    onClose();
  });
  const remove = () =>
    attempt(() => {
      mend(game, replay.sessionId, removeChange(change));
      onClose();
    });
  return (
    <Sheet
      title={`${describeTaps(change.taps, played.lineup.players)} at ${formatClock(change.clockMs)}`}
      onClose={onClose}
      isDirty={form.isDirty || taps !== change.taps}
      footer={
        <>
          <ErrorText message={form.error} />
          <Box className="flex-row gap-2">
            <Button kind="danger" label="Remove" spokenLabel="Remove change" onPress={remove} />
            <Button label="Save change" onPress={save} className="flex-1" />
          </Box>
        </>
      }
    >
      <ClockStepper
        control={form.control}
        lengthMs={periodLengthMs(played.format, change.period)}
      />
      {change.taps.map((tapped, index) => (
        <TapPicker
          key={index}
          lineup={played.lineup}
          players={players}
          tapped={tapped}
          tap={taps[index] ?? null}
          onChange={(tap) => setTaps(taps.map((other, place) => (place === index ? tap : other)))}
        />
      ))}
    </Sheet>
  );
}
