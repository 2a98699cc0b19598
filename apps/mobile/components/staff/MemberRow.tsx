import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { setRole } from '../../stores/team/staff';
import { ActionSheet, Icon, Row, RowSpinner, Tag, useFormatMoment } from '../kit';
import { ROLE_POWERS, ROLE_TAGS } from '../teams/labels';
import { joiningOf, type ShownMember } from './namesakes';
import { confirmRemoval, confirmTransfer } from './staffQuestions';

interface MemberRowProps {
  member: ShownMember;
  isYou: boolean;
  /** Tapping opens the owner's menu for this member. */
  isManaged: boolean;
  divided: boolean;
}

export function MemberRow({ member, isYou, isManaged, divided }: MemberRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { run, isBusy } = useAction();
  const joining = joiningOf(member, useFormatMoment());
  const otherRole = member.role === 'editor' ? 'viewer' : 'editor';
  return (
    <>
      <Row
        divided={divided}
        title={isYou ? `${member.displayName} (you)` : member.displayName}
        detail={joining ?? ROLE_POWERS[member.role]}
        trailing={
          <>
            {isBusy ? <RowSpinner /> : <Tag {...ROLE_TAGS[member.role]} />}
            {isManaged && <Icon name="chevron-forward" size={18} colour="muted" />}
          </>
        }
        onPress={isManaged ? () => setIsOpen(!isBusy) : undefined}
      />
      {isOpen && isManaged && (
        <ActionSheet
          title={member.displayName}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: `Make ${otherRole}`,
              detail: ROLE_POWERS[otherRole],
              icon: otherRole === 'editor' ? 'create' : 'eye',
              onPress: () => run(() => setRole(member, otherRole)),
            },
            {
              label: 'Make owner',
              detail: 'You become an editor',
              icon: 'swap-horizontal',
              onPress: () => run(() => confirmTransfer(member)),
            },
            {
              label: 'Remove from team',
              icon: 'person-remove',
              destructive: true,
              onPress: () => run(() => confirmRemoval(member)),
            },
          ]}
        />
      )}
    </>
  );
}
