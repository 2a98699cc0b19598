import { redeemInput } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/shell/feedback';
import { joinTeam } from '../../stores/team/teamMembership';
import { Button, ErrorText, Sheet, Text, TextField } from '../kit';

export function JoinTeamSheet({ onClose }: { onClose: () => void }) {
  const { control, submit, error, isSubmitting } = useSchemaForm(redeemInput, { code: '' });
  const join = submit(async ({ code }) => {
    const team = await joinTeam(code);
    onClose();
    showToast(`You joined ${team?.name ?? 'the team'}`);
  });
  return (
    <Sheet
      title="Join a team"
      onClose={onClose}
      footer={<Button label="Join team" busy={isSubmitting} onPress={join} />}
    >
      <TextField
        control={control}
        name="code"
        label="Invite code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={join}
      />
      <Text variant="detail">
        Type the code, or paste the whole invite. The team’s owner makes one on the Staff tab.
      </Text>
      <ErrorText message={error} />
    </Sheet>
  );
}
