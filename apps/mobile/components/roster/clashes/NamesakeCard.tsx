import { playerName, statsLine, type Player } from '@hlm/shared';
import { attempt } from '../../../stores/shell/feedback';
import { keepTwoPlayers, makeOnePlayer } from '../../../stores/season/clashes';
import { Box, Button, Card, JerseyCircle, PositionChip, Row, Text } from '../../kit';

interface NamesakeCardProps {
  teamId: string;
  place: string;
  player: Player;
  namesake: Player;
}

function Candidate({ player }: { player: Player }) {
  const origin = player.sourcePlayerId ? 'Imported' : 'Typed in';
  return (
    <Row
      title={playerName(player)}
      tag={<PositionChip position={player.position} />}
      detail={`${origin}${player.archived ? ', archived' : ''} · ${statsLine(player)}`}
      leading={<JerseyCircle jersey={player.wantedJersey ?? player.jersey} />}
    />
  );
}

export function NamesakeCard({ teamId, place, player, namesake }: NamesakeCardProps) {
  const name = playerName(player);
  const { jersey } = namesake.archived ? player : namesake;
  return (
    <Card stripe="blue" className="gap-2 p-4">
      <Box className="gap-1">
        <Text variant="name">Is this the same player?</Text>
        <Text variant="detail">{place}</Text>
      </Box>
      <Box className="-mx-3">
        <Candidate player={namesake} />
        <Candidate player={player} />
      </Box>
      <Text>{`Yes makes them one player, number ${jersey}, with the lines and ice time of both. It can’t be undone.`}</Text>
      <Box className="flex-row flex-wrap gap-2">
        <Button
          label="Yes, the same"
          spokenLabel={`Yes, the same: ${name}`}
          onPress={() => attempt(() => makeOnePlayer(teamId, player, namesake))}
          className="grow"
        />
        <Button
          kind="secondary"
          label="No, keep both"
          spokenLabel={`No, keep both: ${name}`}
          onPress={() => attempt(() => keepTwoPlayers(teamId, player))}
          className="grow"
        />
      </Box>
    </Card>
  );
}
