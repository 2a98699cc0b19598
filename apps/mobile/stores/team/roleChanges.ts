import type { Role, TeamData } from '@hlm/shared';
import { useAccount } from '../account/account';
import { hideToast, showToast } from '../shell/feedback';
import { useSync } from '../sync/sync';

const ownRole = (data: TeamData | undefined): Role | undefined =>
  data?.memberships.find(({ userId }) => userId === useAccount.getState().user?.id)?.role;

/** Says why a coach's controls have just stopped working. Returns the function that stops. */
export const announceLossOfEditing = (): (() => void) =>
  useSync.subscribe(({ confirmed }, before) => {
    if (confirmed === before.confirmed) return;
    for (const [teamId, data] of Object.entries(confirmed)) {
      const former = ownRole(before.confirmed[teamId]);
      if (!former || former === 'viewer' || ownRole(data) !== 'viewer') continue;
      const message = `The owner made you a viewer of ${data.team.name}, so you can’t make changes.`;
      showToast(message, { label: 'Dismiss', onPress: hideToast });
    }
  });
