import {
  changeOfShift,
  describeOtherWay,
  formatClock,
  likelyMistakes,
  momentToMend,
  periodEvents,
  periodLengthMs,
  periodName,
  recordsTaps,
  type PeriodEvent,
} from '@hlm/shared';
import { useState } from 'react';
import { useMay } from '../../hooks/useTeam';
import type { ShownGame } from '../../stores/game/mends';
import { Box, Button, Callout, List, Text } from '../kit';
import { CardSlice, placeIn } from '../roster/CardSlice';
import { COLUMN, Screen } from '../shell/Screen';
import { EventRow } from './EventRow';
import { LateTap } from './LateTap';
import { MendButtons } from './MendButtons';
import { MendSheets, type MendSheet } from './MendSheets';
import { ShiftChart, type ChartPoint } from './ShiftChart';
import { byTheClock } from './timeInput';

/** The chart leaves room for about this many on a phone. The rest are drawn as they near the view. */
const FIRST_ROWS = 6;

interface PeriodChangesProps {
  shown: ShownGame;
  period: number;
  onLateTap: () => void;
}

/** One period's late-tap choices, shift chart and list. */
export function PeriodChanges({ shown, period, onLateTap }: PeriodChangesProps) {
  const { game, played } = shown;
  const { replay } = played;
  const canEdit = useMay('edit');
  const [sheet, setSheet] = useState<MendSheet>();
  const events = periodEvents(played, period);
  const isUnderWay = played.isLive && played.bench.period === period;
  const reachedMs = played.periods[period - 1]?.endClockMs ?? 0;
  const hasTaps = recordsTaps(replay, period);
  const canMend = canEdit && hasTaps;

  const addAt = (pointedMs?: number) => setSheet({ kind: 'missed', period, pointedMs });
  const addAfter = (event: PeriodEvent) =>
    addAt(
      event.kind !== 'clock' && event.mistake ? momentToMend(event.mistake).clockMs : undefined,
    );
  const open = (event: PeriodEvent) =>
    event.kind === 'mistake' ? addAfter(event) : setSheet(event);
  const canOpen = (event: PeriodEvent) =>
    event.kind !== 'clock' || event.canRemove || !!describeOtherWay(replay, event.entry);
  const openPoint = (point: ChartPoint | undefined) => {
    const change = point?.shift && changeOfShift(events, point.shift);
    if (change) setSheet(change);
    else addAt(point && Math.max(point.clockMs, reachedMs));
  };

  const top = (
    <Box className="gap-3 pb-3">
      {canEdit && isUnderWay && <LateTap game={game} replay={replay} onMoved={onLateTap} />}
      {played.shifts.length > 0 && (
        <ShiftChart
          game={played}
          mistakes={likelyMistakes(played)}
          period={period}
          disabled={!canMend}
          onPress={openPoint}
        />
      )}
    </Box>
  );
  const length = (
    <Box className="flex-row items-center pl-1 pt-2">
      <Text variant="detail" className="flex-1">
        {`The ${periodName(played.format, period)} is ${formatClock(periodLengthMs(played.format, period))} long.`}
      </Text>
      {canMend && (
        <Button
          kind="link"
          label="Change"
          spokenLabel="Change period lengths"
          onPress={() => setSheet({ kind: 'lengths' })}
        />
      )}
    </Box>
  );
  return (
    <Screen
      scrolls={false}
      footer={
        canEdit && (
          <MendButtons
            shown={shown}
            onAdd={hasTaps ? () => addAt(isUnderWay ? reachedMs : undefined) : undefined}
          />
        )
      }
    >
      <List
        key={period}
        items={events}
        firstCount={FIRST_ROWS}
        screensAhead={1}
        keyOf={({ key }) => key}
        contentClassName={COLUMN}
        header={top}
        footer={length}
        placeholder={
          <Callout
            message={
              hasTaps
                ? 'No changes in this period.'
                : 'This period has shifts but no changes. Tap a player on the summary to correct theirs.'
            }
          />
        }
        renderItem={(item, index) => (
          <CardSlice {...placeIn(events, index)}>
            <EventRow
              event={item}
              time={formatClock(item.clockMs)}
              players={played.lineup.players}
              onOpen={canMend && canOpen(item) ? () => open(item) : undefined}
              onAdd={canMend ? () => addAfter(item) : undefined}
            />
          </CardSlice>
        )}
      />
      {sheet && canEdit && (
        <MendSheets
          shown={shown}
          sheet={sheet}
          input={byTheClock(played, period)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
