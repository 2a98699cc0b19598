import { dismissInvite, usePendingInvite } from '../../stores/team/pendingInvite';
import { Callout } from '../kit';

export function InviteWelcome() {
  const isInvited = usePendingInvite(({ code }) => !!code);
  if (!isInvited) return null;
  return (
    <Callout
      stripe="teal"
      message="You’re invited to a team. Create an account or sign in to join it."
      action={{ label: 'Cancel', spokenLabel: 'Cancel the invite', onPress: dismissInvite }}
    />
  );
}
