import {
  BEHIND_MEANING,
  behindText,
  countOf,
  describeMissing,
  describeSeasonRow,
  formatDuration,
  matchup,
  numberAndName,
  playerName,
  type Player,
  type SeasonIceTime,
  type SeasonRow,
} from '@hlm/shared';
import { Box, Callout, List, Text, useFormatMoment } from '../kit';
import { CardSlice, placeIn } from '../roster/CardSlice';
import { useRowsInView } from '../roster/useRowsInView';
import { COLUMN } from '../shell/Screen';
import { TimeHeading, TimeRow } from '../summary/TimeTable';

interface SeasonTableProps {
  season: SeasonIceTime;
  onOpen: (player: Player) => void;
}

/** More would push the table out of view. */
const NAMED_GAMES = 3;

const partOfShare = ({ iceMs, shareMs }: SeasonRow) => (shareMs > 0 ? iceMs / shareMs : 0);

/** A skater's bar is their part of a fair share, and a goalie's their time in net. */
export function SeasonTable({
  season: { trackedGames, partGames, skaters, goalies },
  onOpen,
}: SeasonTableProps) {
  const formatMoment = useFormatMoment();
  const missing = partGames
    .slice(-NAMED_GAMES)
    .reverse()
    .map(
      (game) =>
        `${formatMoment(game.startsAt, 'date')} ${matchup(game)}: ${describeMissing(game)}.`,
    );
  const unnamed = partGames.length - missing.length;
  const earlier = unnamed > 0 ? [`And ${unnamed} earlier, marked in each player’s games.`] : [];
  const topPart = Math.max(1, ...skaters.map(partOfShare));
  const topNetMs = Math.max(...goalies.map(({ averageMs }) => averageMs ?? 0));
  const items = [skaters, goalies].flatMap((rows) =>
    rows.map((row, index) => ({ row, ...placeIn(rows, index) })),
  );
  const draw = (row: SeasonRow) => {
    const { player, inNet, gameCount, averageMs, behindMs } = row;
    return (
      <TimeRow
        jersey={player.jersey}
        name={playerName(player)}
        labels={behindMs === null ? [] : [behindText(behindMs)]}
        figures={[formatDuration(averageMs), String(gameCount)]}
        bar={inNet ? (averageMs ?? 0) / topNetMs : partOfShare(row) / topPart}
        mark={inNet ? undefined : 1 / topPart}
        isBehind={behindMs !== null}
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
        <Box className="gap-3">
          <Text variant="detail">
            {`${countOf(trackedGames, 'game')} tracked. The white mark is a fair share, and those furthest behind come first.`}
          </Text>
          {missing.length > 0 && (
            <Callout
              stripe="blue"
              message={['Partial, and left out of the averages:', ...missing, ...earlier].join(
                '\n',
              )}
            />
          )}
        </Box>
      }
      footer={
        <Text variant="detail" className="pt-3">
          {BEHIND_MEANING}
        </Text>
      }
      renderItem={({ row, ...place }) => (
        <>
          {place.isFirst && (
            <Box className="pb-2 pt-3">
              <TimeHeading title={row.inNet ? 'In net' : 'Skaters'} columns={['Avg', 'Games']} />
            </Box>
          )}
          <CardSlice {...place}>{draw(row)}</CardSlice>
        </>
      )}
    />
  );
}
