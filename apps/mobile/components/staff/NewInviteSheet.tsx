import { INVITE_ROLES, inviteInput, type Invite, type InviteRole } from '@hlm/shared';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createInvite } from '../../stores/team/staff';
import { Button, ChoiceField, ErrorText, Sheet, Text } from '../kit';
import { ROLE_POWERS, ROLE_TAGS } from '../teams/labels';

const schema = inviteInput.pick({ role: true });
const ROLE_OPTIONS = INVITE_ROLES.map((value) => ({ value, label: ROLE_TAGS[value].label }));

interface NewInviteSheetProps {
  teamId: string;
  onClose: () => void;
  onCreated: (invite: Invite) => void;
}

export function NewInviteSheet({ teamId, onClose, onCreated }: NewInviteSheetProps) {
  const { control, submit, error, isSubmitting } = useSchemaForm(schema, { role: 'editor' });
  const chosen: InviteRole = useWatch({ control, name: 'role' });
  const create = submit(async ({ role }) => onCreated(await createInvite(teamId, role)));
  return (
    <Sheet
      title="Invite staff"
      onClose={onClose}
      footer={<Button label="Create invite" busy={isSubmitting} onPress={create} />}
    >
      <ChoiceField control={control} name="role" label="Role" options={ROLE_OPTIONS} chips />
      <Text variant="detail">{ROLE_POWERS[chosen]}.</Text>
      <ErrorText message={error} />
    </Sheet>
  );
}
