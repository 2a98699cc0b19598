import { jerseyTakenMessage, playerFields, playerName, type Player } from '@hlm/shared';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { giveNumber, leaveOut } from '../../../stores/season/clashes';
import { askToConfirm, attempt } from '../../../stores/shell/feedback';
import { Box, Button, Card, ErrorText, Text, TextField } from '../../kit';

interface NumberCardProps {
  teamId: string;
  place: string;
  player: Player;
  wantedJersey: number;
  suggestion: number;
  roster: Player[];
}

const schema = playerFields.pick({ jersey: true });

export function NumberCard({
  teamId,
  place,
  player,
  wantedJersey,
  suggestion,
  roster,
}: NumberCardProps) {
  const name = playerName(player);
  const holder = roster.find(
    (other) => other !== player && !other.archived && other.jersey === wantedJersey,
  );
  const form = useSchemaForm(schema, { jersey: String(suggestion) });
  const save = form.submit(({ jersey }) => giveNumber(teamId, player, jersey));
  const archive = async () => {
    const isSure = await askToConfirm({
      title: `Leave out ${name}?`,
      message: 'They are archived and leave every line. Their ice time keeps their name.',
      confirmLabel: 'Leave out',
    });
    if (isSure) await attempt(() => leaveOut(teamId, player));
  };
  const cause = holder
    ? `${jerseyTakenMessage(wantedJersey)} by ${playerName(holder)}.`
    : `Number ${wantedJersey} was taken, and is free again.`;
  return (
    <Card stripe="amber" className="gap-3 p-4">
      <Box className="gap-1">
        <Text variant="name">{`${name} needs a number`}</Text>
        <Text variant="detail">{place}</Text>
        <Text>{`${cause} Until you choose, ${player.firstName || player.lastName} plays as ${player.jersey}.`}</Text>
      </Box>
      <TextField
        control={form.control}
        name="jersey"
        label="Jersey number"
        aria-label={`New number for ${name}`}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <ErrorText message={form.error} />
      <Box className="flex-row flex-wrap gap-2">
        <Button
          label="Save number"
          spokenLabel={`Save number: ${name}`}
          onPress={save}
          className="grow"
        />
        <Button
          kind="secondary"
          label="Leave out"
          spokenLabel={`Leave out: ${name}`}
          onPress={archive}
          className="grow"
        />
      </Box>
    </Card>
  );
}
