import { ROLES, type Membership } from '@hlm/shared';
import { Card, ListTitle } from '../../components/kit';
import { Screen } from '../../components/shell/Screen';
import { Invites } from '../../components/staff/Invites';
import { MemberRow } from '../../components/staff/MemberRow';
import { numberNamesakes } from '../../components/staff/namesakes';
import { TeamActions } from '../../components/staff/TeamActions';
import { useMay, useRecords, useTeam } from '../../hooks/useTeam';
import { useAccount } from '../../stores/account/account';

const byRoleThenName = (a: Membership, b: Membership) =>
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName);

export function StaffScreen() {
  const team = useTeam((data) => data.team);
  const members = numberNamesakes(useRecords('memberships')).sort(byRoleThenName);
  const userId = useAccount(({ user }) => user?.id);
  const mayManage = useMay('manage');
  const own = members.find((member) => member.userId === userId);
  if (!team || !own) return null;
  return (
    <Screen>
      <ListTitle title="Staff" />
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
      {mayManage && <Invites key={team.id} team={team} />}
      <TeamActions team={team} own={own} others={members.filter((member) => member !== own)} />
    </Screen>
  );
}
