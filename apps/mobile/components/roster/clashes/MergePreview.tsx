import { onePlayerOf, playerName, statsLine, type Player } from '@hlm/shared';
import { Box, JerseyCircle, PositionChip, Row, Text } from '../../kit';

function PlayerRow({ player, origin }: { player: Player; origin?: string }) {
  return (
    <Box className="-mx-3">
      <Row
        title={playerName(player)}
        tag={<PositionChip position={player.position} />}
        detail={[origin, statsLine(player)].filter(Boolean).join(' · ')}
        leading={<JerseyCircle jersey={player.wantedJersey ?? player.jersey} />}
      />
    </Box>
  );
}

function originOf({ callUp, sourcePlayerId, archived }: Player): string {
  const origin = callUp ? 'Call-up' : sourcePlayerId ? 'Imported' : 'Typed in';
  return archived ? `${origin}, archived` : origin;
}

/** Two players, and the one that they would become. */
export function MergePreview({ player, into }: { player: Player; into: Player }) {
  const one = onePlayerOf(into, player);
  return (
    <Box className="gap-2">
      <Box>
        <PlayerRow player={into} origin={originOf(into)} />
        <PlayerRow player={player} origin={originOf(player)} />
      </Box>
      <Box>
        <Text variant="label">As one player</Text>
        <PlayerRow player={one} />
        {one.notes && <Text variant="detail">{one.notes}</Text>}
      </Box>
      <Text>They keep the lines and ice time of both. It can’t be undone.</Text>
    </Box>
  );
}
