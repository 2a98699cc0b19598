import {
  describeEvent,
  describeOtherWay,
  formatClock,
  otherWay,
  periodName,
  removeEntry,
  type Action,
  type ClockEvent,
} from '@hlm/shared';
import { mend, type ShownGame } from '../../stores/game/mends';
import { attempt } from '../../stores/shell/feedback';
import { ActionSheet, Text } from '../kit';

interface ClockEntrySheetProps {
  shown: ShownGame;
  event: ClockEvent;
  onClose: () => void;
}

/** A typed reading or a period's end, taken the other way or taken back. */
export function ClockEntrySheet({ shown: { game, played }, event, onClose }: ClockEntrySheetProps) {
  const { entry, period, clockMs, canRemove } = event;
  const { replay, format, lineup } = played;
  const other = describeOtherWay(replay, entry);
  const removal =
    entry.type === 'next'
      ? {
          label: 'The period wasn’t over',
          detail: `All that was tapped since goes into the ${periodName(format, period)}.`,
        }
      : {
          label: 'Remove this clock setting',
          detail: 'The changes around it go back to the times they were tapped at.',
        };
  const enter = (actions: () => Action[]) => () => attempt(() => mend(game, replay, actions()));
  return (
    <ActionSheet
      title={`${formatClock(clockMs)} ${describeEvent(event, lineup.players).text}`}
      onClose={onClose}
      actions={[
        other && {
          ...other,
          icon: 'swap-horizontal',
          onPress: enter(() => otherWay(replay, entry)),
        },
        canRemove && {
          ...removal,
          icon: 'arrow-undo',
          destructive: true,
          onPress: enter(() => removeEntry(replay, entry)),
        },
      ]}
    >
      <Text>Did it go differently?</Text>
    </ActionSheet>
  );
}
