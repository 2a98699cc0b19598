import { describeEvent, formatClock, type Dressed, type PeriodEvent } from '@hlm/shared';
import { Box, Button, Text, Touchable } from '../kit';

interface EventRowProps {
  event: PeriodEvent;
  players: Dressed;
  canMend: boolean;
  onOpen: (event: PeriodEvent) => void;
  onAdd: (event: PeriodEvent) => void;
}

/** A tap opens the change. One that looks wrong also offers to add what was missed. */
export function EventRow({ event, players, canMend, onOpen, onAdd }: EventRowProps) {
  const { text, doubt } = describeEvent(event, players);
  const clock = formatClock(event.clockMs);
  const isClock = event.kind === 'clock';
  const canOpen = canMend && (!isClock || event.canRemove);
  return (
    <Box className={`flex-row items-center ${doubt ? 'bg-amber/10' : ''}`}>
      <Touchable
        testID="period-event"
        aria-label={[clock, text, doubt].filter(Boolean).join(' ')}
        disabled={!canOpen}
        onPress={() => onOpen(event)}
        className="min-h-12 flex-1 flex-row items-center gap-3 px-3 py-2"
      >
        <Text variant="plain" tabular className="min-w-[2.75rem] text-right text-16 font-bold">
          {clock}
        </Text>
        <Box className="flex-1 flex-row flex-wrap gap-x-1">
          {text && (
            <Text tone={isClock ? 'muted' : 'white'} className="shrink">
              {text}
            </Text>
          )}
          {doubt && (
            <Text tone="amber" className="shrink">
              {doubt}
            </Text>
          )}
        </Box>
        {canOpen && !doubt && <Text tone="teal">Edit</Text>}
      </Touchable>
      {canMend && doubt && (
        <Button
          kind="link"
          label="Add"
          spokenLabel={`Add a change after ${clock}`}
          onPress={() => onAdd(event)}
          className="mr-1"
        />
      )}
    </Box>
  );
}
