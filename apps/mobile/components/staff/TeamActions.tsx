import { may, type Membership, type Team } from '@hlm/shared';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../stores/shell/feedback';
import { ActionRow, ActionSheet, Card, SectionLabel, useFormatMoment } from '../kit';
import { EditTeamSheet } from '../teams/EditTeamSheet';
import { LEVEL_LABELS, ROLE_TAGS } from '../teams/labels';
import { joiningOf, type ShownMember } from './namesakes';
import { confirmLeaving, confirmTeamDeletion, confirmTransfer } from './staffQuestions';

interface TeamActionsProps {
  team: Team;
  own: Membership;
  others: ShownMember[];
}

export function TeamActions({ team, own, others }: TeamActionsProps) {
  const [sheet, setSheet] = useState<'edit' | 'transfer'>();
  const { run } = useAction();
  const formatMoment = useFormatMoment();
  const mayEdit = may(own.role, 'edit');
  const mayManage = may(own.role, 'manage');
  const close = () => setSheet(undefined);
  const chooseOwner = () =>
    others.length > 0 ? setSheet('transfer') : showToast('Invite the new owner to the team first');
  return (
    <>
      <SectionLabel label="Team" />
      <Card>
        {mayEdit && (
          <ActionRow
            icon="create"
            label="Edit team"
            detail={`${team.name} · ${LEVEL_LABELS[team.level]}`}
            onPress={() => setSheet('edit')}
          />
        )}
        {mayManage ? (
          <>
            <ActionRow
              divided
              icon="swap-horizontal"
              label="Transfer ownership"
              detail="Needed before you can leave the team"
              onPress={chooseOwner}
            />
            <ActionRow
              divided
              destructive
              icon="trash"
              label="Delete team"
              onPress={() => confirmTeamDeletion(team)}
            />
          </>
        ) : (
          <ActionRow
            divided={mayEdit}
            destructive
            icon="exit"
            label="Leave team"
            onPress={() => confirmLeaving(team, own)}
          />
        )}
      </Card>
      {sheet === 'edit' && <EditTeamSheet team={team} onClose={close} />}
      {sheet === 'transfer' && mayManage && (
        <ActionSheet
          title="Choose the new owner"
          onClose={close}
          actions={others.map((member) => ({
            label: member.displayName,
            detail: joiningOf(member, formatMoment) ?? ROLE_TAGS[member.role].label,
            icon: 'person',
            onPress: () => run(() => confirmTransfer(member)),
          }))}
        />
      )}
    </>
  );
}
