import {
  formatClock,
  formatDuration,
  numberAndName,
  periodName,
  shiftsLengthMs,
  type SessionDetail,
  type TimedShift,
} from '@hlm/shared';
import { Fragment, useState } from 'react';
import { usePlayer } from '../../hooks/useTeam';
import { Button, Card, Icon, Row, SectionLabel, Sheet, Text } from '../kit';
import { ShiftSheet } from './ShiftSheet';

interface PlayerShiftsProps {
  session: SessionDetail;
  playerId: string;
  shifts: TimedShift[];
  canCorrect: boolean;
  onClose: () => void;
}

/** One player's time per period, and each shift. */
export function PlayerShiftsSheet({
  session,
  playerId,
  shifts,
  canCorrect,
  onClose,
}: PlayerShiftsProps) {
  const player = usePlayer(playerId);
  const [correcting, setCorrecting] = useState<{ shift?: TimedShift }>();
  const periods = [...new Set(shifts.map(({ period }) => period))];
  return (
    <Sheet
      title={numberAndName(player)}
      onClose={onClose}
      footer={
        canCorrect && (
          <Button
            kind="secondary"
            icon="add"
            label="Add a shift"
            onPress={() => setCorrecting({})}
          />
        )
      }
    >
      {shifts.length === 0 && <Text>No shifts in this game.</Text>}
      {periods.map((period) => {
        const inPeriod = shifts.filter((shift) => shift.period === period);
        return (
          <Fragment key={period}>
            <SectionLabel
              label={periodName(session.bench.format, period)}
              count={formatDuration(shiftsLengthMs(inPeriod))}
            />
            <Card>
              {inPeriod.map((shift, index) => (
                <Row
                  key={shift.id}
                  divided={index > 0}
                  title={`${formatClock(shift.startClockMs)} to ${formatClock(shift.endClockMs)}`}
                  trailing={
                    <>
                      <Text tabular>{formatDuration(shiftsLengthMs([shift]))}</Text>
                      {canCorrect && <Icon name="pencil" size={16} />}
                    </>
                  }
                  onPress={canCorrect ? () => setCorrecting({ shift }) : undefined}
                />
              ))}
            </Card>
          </Fragment>
        );
      })}
      {correcting && canCorrect && (
        <ShiftSheet
          session={session}
          playerId={playerId}
          shift={correcting.shift}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Sheet>
  );
}
