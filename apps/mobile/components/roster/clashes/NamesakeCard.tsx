import { playerName, type Player } from '@hlm/shared';
import { attempt } from '../../../stores/shell/feedback';
import { keepTwoPlayers, makeOnePlayer } from '../../../stores/season/clashes';
import { Box, Button, Card, Text } from '../../kit';
import { MergePreview } from './MergePreview';

interface NamesakeCardProps {
  teamId: string;
  place: string;
  player: Player;
  namesake: Player;
}

export function NamesakeCard({ teamId, place, player, namesake }: NamesakeCardProps) {
  const name = playerName(player);
  return (
    <Card stripe="blue" className="gap-2 p-4">
      <Box className="gap-1">
        <Text variant="name">Is this the same player?</Text>
        <Text variant="detail">{place}</Text>
      </Box>
      <MergePreview player={player} into={namesake} />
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
