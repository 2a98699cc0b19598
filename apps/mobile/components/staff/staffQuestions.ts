import type { Membership, Team } from '@hlm/shared';
import { askToConfirm, showToast, type Question } from '../../stores/shell/feedback';
import { removeMember, setRole } from '../../stores/team/staff';
import { deleteTeam, leaveTeam } from '../../stores/team/teamMembership';
import { paragraphs, trackingWarning } from '../account/leavingQuestions';

async function confirmThen(question: Question, action: () => Promise<unknown>, done: string) {
  if (!(await askToConfirm({ destructive: true, ...question }))) return;
  await action();
  showToast(done);
}

export const confirmTransfer = (member: Membership) =>
  confirmThen(
    {
      title: `Make ${member.displayName} the owner?`,
      message:
        'You become an editor. Only the new owner can manage staff, delete the team or give it back.',
      confirmLabel: 'Transfer',
    },
    () => setRole(member, 'owner'),
    `${member.displayName} now owns the team`,
  );

export const confirmRemoval = (member: Membership) =>
  confirmThen(
    {
      title: `Remove ${member.displayName}?`,
      message:
        'They lose access at once, and need a new invite to come back. Any invites that they made stop working.',
      confirmLabel: 'Remove',
    },
    () => removeMember(member),
    `Removed ${member.displayName}`,
  );

export const confirmLeaving = (team: Team, own: Membership) =>
  confirmThen(
    {
      title: `Leave ${team.name}?`,
      message: paragraphs(
        trackingWarning('Leaving stops that, and the game is left unfinished.', team.id),
        'You’ll need a new invite to come back.',
      ),
      confirmLabel: 'Leave',
    },
    () => leaveTeam(own),
    `You left ${team.name}`,
  );

export const confirmTeamDeletion = (team: Team) =>
  confirmThen(
    {
      title: `Delete ${team.name}?`,
      message: paragraphs(
        trackingWarning('Deleting the team stops that.', team.id),
        'Its rosters, lines, games and ice times are deleted for all its staff. This can’t be undone.',
      ),
      confirmLabel: 'Delete',
    },
    () => deleteTeam(team.id),
    `Deleted ${team.name}`,
  );
