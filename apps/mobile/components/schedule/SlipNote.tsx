import { isScheduledAlready, isYearOff, type Game } from '@hlm/shared';
import { useWatch } from 'react-hook-form';
import type { FormControl } from '../../hooks/useSchemaForm';
import { Text, useFormatMoment } from '../kit';

interface SlipNoteProps {
  control: FormControl;
  /** The season's other games. */
  others: readonly Game[];
  /** The date that the form opened with. */
  expectedStart: string;
}

/** Points out a likely slip in a game's form. The game can be saved all the same. */
export function SlipNote({ control, others, expectedStart }: SlipNoteProps) {
  const [opponent, startsAt] = useWatch({ control, name: ['opponent', 'startsAt'] });
  const formatMoment = useFormatMoment();
  const note = isScheduledAlready({ opponent, startsAt }, others)
    ? 'This game is already on the schedule.'
    : isYearOff(startsAt, expectedStart) &&
      `Check the year: this game is set for ${formatMoment(startsAt, 'date')}.`;
  if (!note) return null;
  return (
    <Text role="alert" tone="amber">
      {note}
    </Text>
  );
}
