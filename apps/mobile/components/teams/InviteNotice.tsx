import { dismissInvite, retryInvite, usePendingInvite } from '../../stores/team/pendingInvite';
import { Callout } from '../kit';

/** Says why an invite's link has not led into its team. */
export function InviteNotice() {
  const { code, problem } = usePendingInvite();
  if (problem) {
    const action = code
      ? { label: 'Try again', onPress: retryInvite }
      : { label: 'OK', onPress: dismissInvite };
    return <Callout stripe="amber" message={problem} action={action} />;
  }
  if (!code) return null;
  return (
    <Callout
      stripe="teal"
      message="You’ll join the team of your invite once the app is connected and no game is running."
      action={{ label: 'Cancel', onPress: dismissInvite }}
    />
  );
}
