import {
  clockField,
  describeReading,
  formatClock,
  furthestReading,
  periodOptions,
  type Game,
  type SessionDetail,
} from '@hlm/shared';
import { z } from 'zod';
import { useSessionDetails, useStaffName } from '../../hooks/useGame';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { continueRecording } from '../../stores/recordings';
import { Button, ChoiceField, ErrorText, Loading, Sheet, Text, TextField } from '../kit';

const schema = z.object({ period: z.coerce.number(), clockMs: clockField });

interface TakeoverProps {
  game: Game;
  onClose: () => void;
  onStarted: () => void;
}

function TakeoverForm({
  game,
  session,
  problem,
  onClose,
  onStarted,
}: TakeoverProps & { session: SessionDetail; problem?: string }) {
  const { format } = session.bench;
  const reached = furthestReading(session);
  const name = useStaffName(session.recordedBy);
  const isLive = session.endedAt === null;
  const { control, submit, error } = useSchemaForm(schema, {
    period: String(reached.period),
    clockMs: isLive ? '' : formatClock(reached.clockMs),
  });
  const start = submit((rink) => {
    // The clock shows whole seconds, so the reading shown means "exactly where it stopped".
    const isUnchanged =
      rink.period === reached.period && formatClock(rink.clockMs) === formatClock(reached.clockMs);
    continueRecording(game, session, isUnchanged ? reached : rink);
    onClose();
    onStarted();
  });
  const periods = periodOptions(format).slice(reached.period - 1);
  return (
    <>
      <Text>{`${name}’s recording reached ${describeReading(format, reached)}. Enter what the rink’s clock shows. In that same period, the players on the ice get the time between.`}</Text>
      {problem && (
        <Text tone="amber">With no connection, this carries on from what the device last saw.</Text>
      )}
      <ChoiceField control={control} name="period" label="Period" options={periods} />
      <TextField
        control={control}
        name="clockMs"
        label="Time left"
        placeholder={formatClock(reached.clockMs)}
        inputMode="decimal"
        onSubmitEditing={start}
      />
      <ErrorText message={error} />
      <Button label="Record on this device" onPress={start} />
    </>
  );
}

/** Takes over the live recording, or resumes the ended one. */
export function TakeoverSheet(props: TakeoverProps) {
  const { game, onClose } = props;
  const { sessions, problem } = useSessionDetails(game.id);
  const session = sessions.find(({ id }) => id === game.sessionId);
  return (
    <Sheet title={game.status === 'live' ? 'Take over' : 'Resume the game'} onClose={onClose}>
      {session ? (
        <TakeoverForm {...props} session={session} problem={problem} />
      ) : problem ? (
        <ErrorText message={problem} />
      ) : (
        <Loading label="Loading the recording" />
      )}
    </Sheet>
  );
}
