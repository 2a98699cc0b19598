import {
  countOf,
  formatDuration,
  labelsOf,
  numberAndName,
  playerName,
  type GroupIceTime,
  type Player,
} from '@hlm/shared';
import { Box, Card } from '../kit';
import { TimeHeading, TimeRow } from './TimeTable';

interface GroupTableProps {
  group: GroupIceTime;
  /** With the numbers that they wore in the game. */
  roster: readonly Player[];
  onOpen: (playerId: string) => void;
}

/** The white mark on a bar is that player's fair share. */
export function GroupTable({
  group: { group, name, averageMs, players },
  roster,
  onOpen,
}: GroupTableProps) {
  const scaleMs = Math.max(...players.flatMap(({ totalMs, shareMs }) => [totalMs, shareMs]));
  return (
    <Box className="gap-2">
      <TimeHeading
        title={
          name + (group === 'G' || averageMs === 0 ? '' : ` · avg ${formatDuration(averageMs)}`)
        }
        columns={['Time', 'Shifts', 'Avg']}
      />
      <Card>
        {players.map((row, index) => {
          const player = roster.find(({ id }) => id === row.playerId);
          const [total, average] = [
            formatDuration(row.totalMs),
            formatDuration(row.averageShiftMs),
          ];
          const labels = labelsOf(row);
          const spoken = [
            total,
            countOf(row.shifts.length, 'shift'),
            `average ${average}`,
            ...labels,
          ];
          return (
            <TimeRow
              key={row.playerId}
              jersey={player?.jersey ?? row.jersey}
              name={playerName(player)}
              labels={labels}
              figures={[total, String(row.shifts.length), average]}
              bar={row.totalMs / scaleMs}
              mark={row.shareMs > 0 ? row.shareMs / scaleMs : undefined}
              isBehind={row.behindMs !== null}
              spokenLabel={`${numberAndName(player)}: ${spoken.join(', ')}`}
              divided={index > 0}
              onPress={() => onOpen(row.playerId)}
            />
          );
        })}
      </Card>
    </Box>
  );
}
