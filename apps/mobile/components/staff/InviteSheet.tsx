import type { Invite } from '@hlm/shared';
import { useAction } from '../../hooks/useAction';
import { share, showToast } from '../../stores/shell/feedback';
import { linkTo, revokeInvite } from '../../stores/team/staff';
import { Button, Card, Sheet, Text, useFormatMoment } from '../kit';
import { ROLE_TAGS } from '../teams/labels';

interface InviteSheetProps {
  invite: Invite;
  teamName: string;
  onClose: () => void;
}

export function InviteSheet({ invite, teamName, onClose }: InviteSheetProps) {
  const formatMoment = useFormatMoment();
  const { run, isBusy } = useAction();
  const terms = `It works once, until ${formatMoment(invite.expiresAt, 'dateAndTime')}.`;
  const message = `Join ${teamName} in Hockey Lineup Manager: ${linkTo(invite)}\n\nAlready have the app? Tap “Join with a code” and enter ${invite.code}. ${terms}`;
  const revoke = async () => {
    await revokeInvite(invite);
    onClose();
    showToast('Invite revoked');
  };
  return (
    <Sheet
      title={`${ROLE_TAGS[invite.role].label} invite`}
      onClose={onClose}
      footer={<Button icon="share-outline" label="Share invite" onPress={() => share(message)} />}
    >
      <Card className="items-center p-4">
        <Text selectable variant="title" tone="teal" className="tracking-widest">
          {invite.code}
        </Text>
      </Card>
      <Text>Share this with one person. They get a link to the team, and this code. {terms}</Text>
      <Button kind="danger" label="Revoke invite" busy={isBusy} onPress={() => run(revoke)} />
    </Sheet>
  );
}
