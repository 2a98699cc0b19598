import type { Invite } from '@hlm/shared';
import { useAction } from '../../hooks/useAction';
import { share, showToast } from '../../stores/shell/feedback';
import { revokeInvite } from '../../stores/team/staff';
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
  const message = `Join ${teamName} in Hockey Lineup Manager. Sign in, tap “Join with a code” and enter ${invite.code}. ${terms}`;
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
      <Text>Give this code to one person. {terms}</Text>
      <Button kind="danger" label="Revoke invite" busy={isBusy} onPress={() => run(revoke)} />
    </Sheet>
  );
}
