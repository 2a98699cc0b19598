import {
  dressesGoalie,
  jerseysOf,
  playedUpTo,
  playersOnIce,
  Refusal,
  type ChangeTime,
  type Player,
} from '@hlm/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ShownGame } from '../../stores/game/mends';
import { addMissed, type Missed } from '../../stores/game/missed';
import { Button, Chips, ErrorText, optionsOf, Sheet, Text } from '../kit';
import { GoaliePicker, PenaltyPicker, WentOnPicker } from './MissedPickers';
import { timeSchema, type TimeInput } from './timeInput';
import { TimeStepper } from './TimeStepper';

const KIND_NAMES = { change: 'Players', penalty: 'Penalty', goalie: 'Goalie' };
const UNCHOSEN: Record<Missed['kind'], Missed> = {
  change: { kind: 'change', sent: {} },
  penalty: { kind: 'penalty', penalty: 'minor' },
  goalie: { kind: 'goalie' },
};

/** Undefined at a time that the game didn't reach. */
function onIceAt({ played, now }: ShownGame, time: ChangeTime): string[] | undefined {
  try {
    return playersOnIce(playedUpTo(played.replay, time, now).bench.onIce);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

interface MissedChangeSheetProps {
  shown: ShownGame;
  title: string;
  input: TimeInput;
  /** Where the coach pointed, if anywhere. */
  pointedMs: number | undefined;
  players: readonly Player[];
  onClose: () => void;
}

/** Something that nobody tapped: when it was, and who went on or off. */
export function MissedChangeSheet(props: MissedChangeSheetProps) {
  const { shown, title, input, pointedMs, players, onClose } = props;
  const { played } = shown;
  const [missed, setMissed] = useState(UNCHOSEN.change);
  const form = useSchemaForm(timeSchema(input), {
    clockMs: pointedMs === undefined ? '' : input.format(pointedMs),
  });
  const typedMs = input.parse(useWatch({ control: form.control, name: 'clockMs' }));
  const onIceIds = typedMs === null ? undefined : onIceAt(shown, input.timeOf(typedMs));
  const add = form.submit(({ clockMs }) => {
    addMissed(shown, input.timeOf(clockMs), missed);
    onClose();
  });
  const picker = { played, players, onChange: setMissed };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={form.isDirty || missed !== UNCHOSEN[missed.kind]}
      footer={
        <>
          <ErrorText message={form.error} />
          <Button label="Add change" onPress={add} />
        </>
      }
    >
      <TimeStepper control={form.control} input={input} />
      <Text variant="detail" numberOfLines={1}>
        {onIceIds
          ? `On the ice then: ${jerseysOf(onIceIds, played.lineup.players) || 'nobody'}`
          : input.hint}
      </Text>
      <Chips
        label="What was missed"
        options={optionsOf(KIND_NAMES).filter(
          ({ value }) => value !== 'goalie' || dressesGoalie(played.bench),
        )}
        value={missed.kind}
        onChange={(kind) => kind !== missed.kind && setMissed(UNCHOSEN[kind as Missed['kind']])}
      />
      {missed.kind === 'change' && (
        <WentOnPicker {...picker} missed={missed} onIceIds={onIceIds ?? []} />
      )}
      {missed.kind === 'penalty' && <PenaltyPicker {...picker} missed={missed} />}
      {missed.kind === 'goalie' && <GoaliePicker {...picker} missed={missed} />}
    </Sheet>
  );
}
