import {
  clockField,
  formatClock,
  GROUPS,
  jerseysOf,
  parseClock,
  periodLengthMs,
  periodName,
  shiftsAt,
  type Group,
  type Player,
  type Tap,
  type ShownGame,
} from '@hlm/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addMissedChange } from '../../stores/game/mends';
import { Button, ErrorText, Sheet, Text } from '../kit';
import { ClockStepper } from './ClockStepper';
import { LinePicker, UnitPicker } from './TapPickers';

const schema = z.object({ clockMs: clockField });

interface MissedChangeSheetProps {
  shown: ShownGame;
  period: number;
  /** Where the coach pointed, if anywhere. */
  clockMs: number | undefined;
  players: readonly Player[];
  onClose: () => void;
}

/** A change that nobody tapped: a moment, and who went on. */
export function MissedChangeSheet(props: MissedChangeSheetProps) {
  const { shown, period, clockMs: pointedMs, players, onClose } = props;
  const { format, lineup, periods, shifts } = shown.played;
  const [chosen, setChosen] = useState<Partial<Record<Group | 'unit', Tap | null>>>({});
  const form = useSchemaForm(schema, {
    clockMs: pointedMs === undefined ? '' : formatClock(pointedMs),
  });
  const typedMs = parseClock(useWatch({ control: form.control, name: 'clockMs' }));
  // No shift runs on from the latest reading yet, so there it is those that reach it.
  const reachedMs = periods[period - 1]?.endClockMs;
  const lookMs = typedMs === reachedMs ? typedMs + 1 : (typedMs ?? -1);
  const onIceIds = shiftsAt(shifts, { period, clockMs: lookMs })
    .sort((a, b) => Number(a.inNet) - Number(b.inNet))
    .map(({ playerId }) => playerId);
  const taps = Object.values(chosen).filter((tap) => tap !== null);
  const add = form.submit(({ clockMs }) => {
    if (taps.length === 0) throw new Error('Choose who went on');
    addMissedChange(shown, { period, clockMs }, taps);
    onClose();
  });
  return (
    <Sheet
      title={`Missed change, ${periodName(format, period)}`}
      onClose={onClose}
      isDirty={form.isDirty || taps.length > 0}
      footer={
        <>
          <ErrorText message={form.error} />
          <Button label="Add change" onPress={add} />
        </>
      }
    >
      <ClockStepper control={form.control} lengthMs={periodLengthMs(format, period)} />
      <Text variant="detail" numberOfLines={1}>
        {typedMs === null
          ? 'The clock counts down. Type 1234 for 12:34.'
          : `On the ice then: ${jerseysOf(onIceIds, lineup.players) || 'nobody'}`}
      </Text>
      {GROUPS.map((group) => (
        <LinePicker
          key={group}
          lineup={lineup}
          players={players}
          group={group}
          onIceIds={onIceIds}
          tap={chosen[group] ?? null}
          onChange={(tap) =>
            setChosen({ ...chosen, [group]: tap, ...(group !== 'G' && { unit: null }) })
          }
        />
      ))}
      <UnitPicker
        lineup={lineup}
        players={players}
        tap={chosen.unit ?? null}
        onChange={(unit) => setChosen({ G: chosen.G ?? null, unit })}
      />
    </Sheet>
  );
}
