import { matchup, resultOf, type Game } from '@hlm/shared';
import { Box, Card, Tag, Text, useFormatMoment } from '../kit';
import { describeVenue } from './venues';

const OUTCOME_TONES = { W: 'green', L: 'red', T: 'amber' } as const;

function Standing({ game }: { game: Game }) {
  const result = resultOf(game);
  if (result)
    return (
      <Text
        variant="heading"
        tabular
        tone={OUTCOME_TONES[result.outcome]}
      >{`${result.outcome} ${result.score}`}</Text>
    );
  // The forms refuse half a score, but the API takes each side's goals alone.
  if (game.status !== 'live' && (game.scoreFor ?? game.scoreAgainst) !== null)
    return <Tag label={`${game.scoreFor ?? '?'}–${game.scoreAgainst ?? '?'}`} tone="amber" />;
  if (game.status === 'scheduled') return null;
  return game.status === 'live' ? <Tag label="Live" /> : <Tag label="Final" tone="muted" />;
}

export function GameCard({ game, onOpen }: { game: Game; onOpen?: (gameId: string) => void }) {
  const formatMoment = useFormatMoment();
  const stripe =
    game.status === 'live' ? 'teal' : game.status === 'final' || resultOf(game) ? 'muted' : 'blue';
  return (
    <Card
      stripe={stripe}
      onPress={onOpen && (() => onOpen(game.id))}
      className="flex-row items-center gap-3 py-3 pl-3 pr-4"
    >
      <Box className="min-w-11 items-center">
        <Text variant="label">{formatMoment(game.startsAt, 'weekday')}</Text>
        <Text variant="plain" tabular className="text-20 font-bold">
          {formatMoment(game.startsAt, 'dayOfMonth')}
        </Text>
      </Box>
      <Box className="flex-1 gap-0.5">
        <Text variant="name">{matchup(game)}</Text>
        <Text variant="detail">{`${formatMoment(game.startsAt, onOpen ? 'time' : 'dateAndTime')} · ${describeVenue(game)}`}</Text>
      </Box>
      <Standing game={game} />
    </Card>
  );
}
