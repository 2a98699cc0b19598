import type { Invite, Team } from '@hlm/shared';
import { useState } from 'react';
import { useFetched } from '../../hooks/useFetched';
import { useRecords } from '../../hooks/useTeam';
import { listOpenInvites } from '../../stores/team/staff';
import { useSync } from '../../stores/sync/sync';
import { Button, Callout, Icon, Row, SectionLabel, Tag, useFormatMoment } from '../kit';
import { FetchedList } from '../shell/FetchedList';
import { ROLE_TAGS } from '../teams/labels';
import { InviteSheet } from './InviteSheet';
import { NewInviteSheet } from './NewInviteSheet';

const LABEL = 'Open invites';

function OpenInvites({ team }: { team: Team }) {
  const formatMoment = useFormatMoment();
  // Invites are never pushed, but a new member means that one was used.
  const fetched = useFetched(() => listOpenInvites(team.id), useRecords('memberships').length);
  const [sheet, setSheet] = useState<'new' | { invite: Invite; listBefore?: Invite[] }>();
  const show = (invite?: Invite) => {
    setSheet(invite && { invite, listBefore: fetched.value });
    void fetched.reload();
  };
  // Its sheet closes once a later list says that the invite is no longer open.
  const isShowing =
    typeof sheet === 'object' &&
    (sheet.listBefore === fetched.value || fetched.value?.some(({ id }) => id === sheet.invite.id));
  return (
    <>
      <FetchedList
        label={LABEL}
        fetched={fetched}
        emptyMessage="Invite an assistant or a manager with a link. No password is shared."
        renderRow={(invite, divided) => (
          <Row
            key={invite.id}
            divided={divided}
            title={invite.code}
            detail={`Until ${formatMoment(invite.expiresAt, 'dateAndTime')}`}
            trailing={
              <>
                <Tag {...ROLE_TAGS[invite.role]} />
                <Icon name="chevron-forward" size={18} colour="muted" />
              </>
            }
            onPress={() => show(invite)}
          />
        )}
      />
      <Button icon="person-add" label="Invite staff" onPress={() => setSheet('new')} />
      {sheet === 'new' && (
        <NewInviteSheet teamId={team.id} onClose={() => show()} onCreated={show} />
      )}
      {isShowing && (
        <InviteSheet invite={sheet.invite} teamName={team.name} onClose={() => show()} />
      )}
    </>
  );
}

/** The owner's section of the Staff tab. */
export function Invites({ team }: { team: Team }) {
  const isOnServer = useSync(({ confirmed }) => team.id in confirmed);
  if (isOnServer) return <OpenInvites team={team} />;
  return (
    <>
      <SectionLabel label={LABEL} />
      <Callout
        stripe="amber"
        message="This team is only on this device so far. You can invite staff once it has synced."
      />
    </>
  );
}
