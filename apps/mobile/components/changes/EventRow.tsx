import { describeEvent, type Dressed, type PeriodEvent } from '@hlm/shared';
import { Box, Button, Text, Touchable } from '../kit';
import { useSenders } from '../schedule/useRecorders';

interface EventRowProps {
  event: PeriodEvent;
  time: string;
  players: Dressed;
  onOpen?: () => void;
  onAdd?: () => void;
}

function entriesIn(event: PeriodEvent) {
  if (event.kind === 'change') return event.change.moves.map(({ mark }) => mark.entry);
  return event.kind === 'clock' ? [event.entry] : [];
}

/** A tap opens the change. One that looks wrong also offers to add what was missed. */
export function EventRow({ event, time, players, onOpen, onAdd }: EventRowProps) {
  const { text, doubt } = describeEvent(event, players);
  const senders = useSenders(entriesIn(event));
  return (
    <Box className={`flex-row items-center ${doubt ? 'bg-amber/10' : ''}`}>
      <Touchable
        testID="period-event"
        aria-label={[time, text, doubt, senders].filter(Boolean).join(' ')}
        disabled={!onOpen}
        onPress={() => onOpen?.()}
        className="min-h-12 flex-1 flex-row items-center gap-3 px-3 py-2"
      >
        <Text variant="plain" tabular className="min-w-[2.75rem] text-right text-16 font-bold">
          {time}
        </Text>
        <Box className="flex-1 flex-row flex-wrap gap-x-1">
          {text && (
            <Text tone={event.kind === 'clock' ? 'muted' : 'white'} className="shrink">
              {text}
            </Text>
          )}
          {doubt && (
            <Text tone="amber" className="shrink">
              {doubt}
            </Text>
          )}
          {senders !== '' && (
            <Text variant="detail" className="w-full">
              {senders}
            </Text>
          )}
        </Box>
        {onOpen && !doubt && <Text tone="teal">Edit</Text>}
      </Touchable>
      {onAdd && doubt && (
        <Button
          kind="link"
          label="Add"
          spokenLabel={`Add a change after ${time}`}
          onPress={onAdd}
          className="mr-1"
        />
      )}
    </Box>
  );
}
