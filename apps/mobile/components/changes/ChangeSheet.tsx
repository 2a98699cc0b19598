import { describeTaps, type Change, type Player, type Tap } from '@hlm/shared';
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { beginNextPeriodAt, editChange, type ShownGame } from '../../stores/game/mends';
import { attempt } from '../../stores/shell/feedback';
import { Box, Button, ErrorText, Sheet } from '../kit';
import { TapPicker } from './TapPickers';
import { timeSchema, type TimeInput } from './timeInput';
import { TimeStepper } from './TimeStepper';

interface ChangeSheetProps {
  shown: ShownGame;
  change: Change;
  input: TimeInput;
  players: readonly Player[];
  onClose: () => void;
}

/** Retimes a change, gives it another line or player, removes it, or begins a period with it. */
export function ChangeSheet({ shown, change, input, players, onClose }: ChangeSheetProps) {
  const { lineup, format } = shown.played;
  const [taps, setTaps] = useState<(Tap | null)[]>(change.taps);
  // A double minor is one tap twice, and is edited as one.
  const kinds = change.taps.map((tap) => JSON.stringify(tap));
  const shownTime = input.format(input.msOf(change));
  const asTapped = input.timeOf(input.msOf(change));
  const isByClock = 'period' in asTapped;
  const form = useSchemaForm(timeSchema(input), { clockMs: shownTime });
  const isDirty = form.isDirty || taps !== change.taps;
  const closeAfter = (action: () => void) => {
    action();
    onClose();
  };
  const save = form.submit(({ clockMs }) => {
    const time = input.format(clockMs) === shownTime ? asTapped : input.timeOf(clockMs);
    closeAfter(() => editChange(shown, change, { time, taps }));
  });
  const remove = () => editChange(shown, change, { time: asTapped, taps: taps.map(() => null) });
  const hasNextPeriod = change.period < format.periodsSec.length + format.overtimesSec.length;
  return (
    <Sheet
      title={
        describeTaps(change.taps, lineup.players) +
        (isByClock ? ` at ${shownTime}` : `, ${shownTime} ago`)
      }
      onClose={onClose}
      isDirty={isDirty}
      footer={
        <>
          <ErrorText message={form.error} />
          <Box className="flex-row gap-2">
            <Button
              kind="danger"
              label="Remove"
              spokenLabel="Remove change"
              onPress={() => attempt(() => closeAfter(remove))}
            />
            <Button label="Save change" onPress={save} className="flex-1" />
          </Box>
        </>
      }
    >
      <TimeStepper control={form.control} input={input} />
      {kinds.map(
        (kind, index) =>
          kinds.indexOf(kind) === index && (
            <TapPicker
              key={kind}
              lineup={lineup}
              players={players}
              tapped={change.taps[index] as Tap}
              tap={taps[index] ?? null}
              onChange={(tap) =>
                setTaps(taps.map((other, at) => (kinds[at] === kind ? tap : other)))
              }
            />
          ),
      )}
      {isByClock && hasNextPeriod && (
        <Button
          kind="secondary"
          icon="play-skip-forward"
          label="The next period began here"
          disabled={isDirty}
          onPress={() => attempt(() => closeAfter(() => beginNextPeriodAt(shown, change)))}
        />
      )}
    </Sheet>
  );
}
