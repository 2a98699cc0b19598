import { ROLES, type Membership } from '@hlm/shared';
import { Button, Callout, Card, ListTitle } from '../../components/kit';
import { Screen } from '../../components/shell/Screen';
import { Invites } from '../../components/staff/Invites';
import { MemberRow } from '../../components/staff/MemberRow';
import { numberNamesakes } from '../../components/staff/namesakes';
import { TeamActions } from '../../components/staff/TeamActions';
import { useAction } from '../../hooks/useAction';
import { useMay, useRecords, useTeam } from '../../hooks/useTeam';
import { useAccount } from '../../stores/account/account';
import { confirmStaff } from '../../stores/team/staff';

const byRoleThenName = (a: Membership, b: Membership) =>
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName);

export function StaffScreen() {
  const team = useTeam((data) => data.team);
  const members = numberNamesakes(useRecords('memberships')).sort(byRoleThenName);
  const userId = useAccount(({ user }) => user?.id);
  const mayManage = useMay('manage');
  const own = members.find((member) => member.userId === userId);
  const { run, isBusy } = useAction();
  if (!team || !own) return null;
  const isToConfirm = mayManage && team.staffUnconfirmed;
  return (
    <Screen>
      <ListTitle title="Staff" />
      {isToConfirm && (
        <Callout
          stripe="amber"
          message="The server was restored from a backup. Check each person and role below. Tap anyone to change or remove them."
        />
      )}
      <Card>
        {members.map((member, index) => (
          <MemberRow
            key={member.id}
            member={member}
            isYou={member === own}
            isManaged={mayManage && member !== own}
            divided={index > 0}
          />
        ))}
      </Card>
      {isToConfirm && (
        <Button
          label="Confirm staff"
          busy={isBusy}
          onPress={() => run(() => confirmStaff(team.id))}
        />
      )}
      {mayManage && <Invites key={team.id} team={team} />}
      <TeamActions team={team} own={own} others={members.filter((member) => member !== own)} />
    </Screen>
  );
}
