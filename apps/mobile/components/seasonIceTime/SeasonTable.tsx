import {
  countOf,
  describeSeasonRow,
  FAIR_SHARE_MEANING,
  formatDuration,
  numberAndName,
  playerName,
  type Player,
  type SeasonIceTime,
  type SeasonRow,
} from '@hlm/shared';
import { Box, List, Text } from '../kit';
import { CardSlice, placeIn } from '../roster/CardSlice';
import { useRowsInView } from '../roster/useRowsInView';
import { COLUMN } from '../shell/Screen';
import { TimeHeading, TimeRow } from '../summary/TimeTable';

interface SeasonTableProps {
  season: SeasonIceTime;
  onOpen: (player: Player) => void;
}

/** A skater's bar is their part of a fair share, and a goalie's their time in net. */
export function SeasonTable({
  season: { trackedGames, skaters, goalies },
  onOpen,
}: SeasonTableProps) {
  const topPercent = Math.max(100, ...skaters.map(({ percentOfShare }) => percentOfShare ?? 0));
  const topNetMs = Math.max(...goalies.map(({ averageMs }) => averageMs ?? 0));
  const items = [skaters, goalies].flatMap((rows) =>
    rows.map((row, index) => ({ row, ...placeIn(rows, index) })),
  );
  const draw = (row: SeasonRow) => {
    const { player, inNet, gameCount, averageMs, percentOfShare, isWellUnder } = row;
    const share = percentOfShare === null ? '–' : `${percentOfShare}%`;
    return (
      <TimeRow
        jersey={player.jersey}
        name={playerName(player)}
        labels={isWellUnder ? ['under'] : []}
        figures={[formatDuration(averageMs), String(gameCount), share]}
        bar={inNet ? (averageMs ?? 0) / topNetMs : (percentOfShare ?? 0) / topPercent}
        mark={inNet ? undefined : 100 / topPercent}
        isUnder={isWellUnder}
        spokenLabel={`${numberAndName(player)}${inNet ? ', in net' : ''}: ${describeSeasonRow(row)}`}
        onPress={() => onOpen(player)}
      />
    );
  };
  return (
    <List
      items={items}
      keyOf={({ row }) => `${row.player.id} ${row.inNet}`}
      firstCount={useRowsInView()}
      contentClassName={COLUMN}
      header={
        <Text variant="detail">
          {`${countOf(trackedGames, 'game')} tracked. The white mark is a fair share, and those furthest under it come first.`}
        </Text>
      }
      footer={
        <Text variant="detail" className="pt-3">
          {FAIR_SHARE_MEANING}
        </Text>
      }
      renderItem={({ row, ...place }) => (
        <>
          {place.isFirst && (
            <Box className="pb-2 pt-3">
              <TimeHeading
                title={row.inNet ? 'In net' : 'Skaters'}
                columns={['Avg', 'Games', 'Share']}
              />
            </Box>
          )}
          <CardSlice {...place}>{draw(row)}</CardSlice>
        </>
      )}
    />
  );
}
