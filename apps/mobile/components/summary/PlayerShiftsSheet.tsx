import {
  formatClock,
  formatDuration,
  lengthOf,
  periodName,
  shiftsLengthMs,
  type PlayedShift,
} from '@hlm/shared';
import { Fragment, useState } from 'react';
import type { ShownGame } from '../../stores/game/mends';
import { Button, Card, Icon, Row, SectionLabel, Sheet, Text } from '../kit';
import { ShiftSheet } from './ShiftSheet';

interface PlayerShiftsProps {
  shown: ShownGame;
  playerId: string;
  title: string;
  /** Left out for a player who had none. */
  shareMs?: number;
  canCorrect: boolean;
  onClose: () => void;
}

/** One player's time per period, and each shift. */
export function PlayerShiftsSheet(props: PlayerShiftsProps) {
  const { shown, playerId, title, shareMs, canCorrect, onClose } = props;
  const [correcting, setCorrecting] = useState<{ shift?: PlayedShift }>();
  const shifts = shown.played.shifts.filter((shift) => shift.playerId === playerId);
  const periods = [...new Set(shifts.map(({ period }) => period))];
  return (
    <Sheet
      title={title}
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
      {!!shareMs && <Text>{`Their fair share was ${formatDuration(shareMs)}.`}</Text>}
      {shifts.length === 0 && <Text>No shifts in this game.</Text>}
      {periods.map((period) => {
        const inPeriod = shifts.filter((shift) => shift.period === period);
        return (
          <Fragment key={period}>
            <SectionLabel
              label={periodName(shown.played.format, period)}
              count={formatDuration(shiftsLengthMs(inPeriod))}
            />
            <Card>
              {inPeriod.map((shift, index) => (
                <Row
                  key={shift.startClockMs}
                  divided={index > 0}
                  title={`${formatClock(shift.startClockMs)} to ${formatClock(shift.endClockMs)}`}
                  detail={shift.inNet ? 'In net' : undefined}
                  trailing={
                    <>
                      <Text tabular>{formatDuration(lengthOf(shift))}</Text>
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
          shown={shown}
          playerId={playerId}
          shift={correcting.shift}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Sheet>
  );
}
