import {
  countOf,
  formatDuration,
  GROUP_NAMES,
  numberAndName,
  playerName,
  type GroupIceTime,
  type PlayerIceTime,
} from '@hlm/shared';
import { Box, Card, Tag, Text, Touchable } from '../kit';

const COLUMNS = {
  total: 'w-[3.5rem] text-right',
  shifts: 'w-[3.25rem] text-right',
  average: 'w-[3rem] text-right',
};

const percentOf = (part: number, whole: number): `${number}%` =>
  `${whole > 0 ? (100 * part) / whole : 0}%`;

interface PlayerBarProps {
  row: PlayerIceTime;
  scaleMs: number;
  averageMs: number | undefined;
  divided: boolean;
  onPress: () => void;
}

function PlayerBar({ row, scaleMs, averageMs, divided, onPress }: PlayerBarProps) {
  const { player, shifts, percentUnder } = row;
  const [total, average] = [formatDuration(row.totalMs), formatDuration(row.averageShiftMs)];
  const note =
    shifts.length === 0 ? 'Did not play' : percentUnder !== null && `${percentUnder}% under`;
  return (
    <Touchable
      aria-label={`${numberAndName(player)}: ${total}, ${countOf(shifts.length, 'shift')}, average ${average}${note ? `, ${note}` : ''}`}
      onPress={onPress}
      className={`gap-2 px-3 py-3 ${divided ? 'border-t border-raised' : ''}`}
    >
      <Box className="flex-row items-center">
        <Text variant="plain" tabular className="w-[1.75rem] text-16 font-bold">
          {player?.jersey ?? '–'}
        </Text>
        <Box className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
          <Text tone="white" className="shrink">
            {playerName(player)}
          </Text>
          {note && <Tag label={note} tone={percentUnder === null ? 'muted' : 'amber'} />}
        </Box>
        <Text variant="plain" tabular className={`${COLUMNS.total} text-15 font-bold`}>
          {total}
        </Text>
        <Text tabular className={COLUMNS.shifts}>
          {shifts.length}
        </Text>
        <Text tabular className={COLUMNS.average}>
          {average}
        </Text>
      </Box>
      <Box className="h-2 rounded-full bg-raised">
        <Box
          className={`h-2 rounded-full ${percentUnder === null ? 'bg-teal' : 'bg-amber'}`}
          style={{ width: percentOf(row.totalMs, scaleMs) }}
        />
        {averageMs !== undefined && (
          <Box
            className="absolute -top-1 h-4 w-0.5 bg-white"
            style={{ left: percentOf(averageMs, scaleMs) }}
          />
        )}
      </Box>
    </Touchable>
  );
}

/** The table and the bar chart in one. The white mark is the group's average. */
export function GroupTable({
  group,
  onOpen,
}: {
  group: GroupIceTime;
  onOpen: (playerId: string) => void;
}) {
  const averageMs = group.group === 'G' ? undefined : group.averageMs;
  const scaleMs = Math.max(...group.players.map(({ totalMs }) => totalMs));
  const heading = 'text-12 font-semibold uppercase';
  return (
    <Box className="gap-2">
      <Box className="mt-1 flex-row items-end pr-3">
        <Text variant="label" role="heading" aria-level={2} className="flex-1">
          {GROUP_NAMES[group.group]}
          {averageMs !== undefined && ` · avg ${formatDuration(averageMs)}`}
        </Text>
        <Text variant="plain" tone="muted" className={`${COLUMNS.total} ${heading}`}>
          Time
        </Text>
        <Text variant="plain" tone="muted" className={`${COLUMNS.shifts} ${heading}`}>
          Shifts
        </Text>
        <Text variant="plain" tone="muted" className={`${COLUMNS.average} ${heading}`}>
          Avg
        </Text>
      </Box>
      <Card>
        {group.players.map((row, index) => (
          <PlayerBar
            key={row.playerId}
            row={row}
            scaleMs={scaleMs}
            averageMs={averageMs}
            divided={index > 0}
            onPress={() => onOpen(row.playerId)}
          />
        ))}
      </Card>
    </Box>
  );
}
