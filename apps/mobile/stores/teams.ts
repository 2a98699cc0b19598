import type { Membership, Team, TeamInput, TeamPatch } from '@hlm/shared';
import { newId } from '../platform/ids';
import { useAccount } from './account';
import { editTeam, openTeam } from './openTeam';
import { changeOnServer, removeMember } from './staff';
import { useSync, workspace } from './sync';

export function startTeam(fields: Omit<TeamInput, 'id' | 'seasonId'>): void {
  const id = newId();
  workspace().edit(id, { type: 'createTeam', body: { ...fields, id, seasonId: newId() } });
  openTeam(id);
}

export const changeTeam = (id: string, body: TeamPatch): void =>
  editTeam({ type: 'updateTeam', id, body });

/** Resolves to the team, unless the connection was lost just after joining it. */
export async function joinTeam(code: string): Promise<Team | undefined> {
  const { teamId } = await changeOnServer(undefined, ({ redeemInvite }) => redeemInvite(code));
  return useSync.getState().teams[teamId]?.team;
}

/** Teams that are going at this device's own request. The push can come before the answer. */
const partingIds = new Set<string>();

async function partWith(teamId: string, call: () => Promise<unknown>): Promise<void> {
  partingIds.add(teamId);
  await call().finally(() => partingIds.delete(teamId));
}

export const leaveTeam = (own: Membership): Promise<void> =>
  partWith(own.teamId, () => removeMember(own));

export const deleteTeam = (teamId: string): Promise<void> =>
  partWith(teamId, () => changeOnServer(teamId, (endpoints) => endpoints.deleteTeam(teamId)));

/** Reports each team that someone else takes away. Returns the function that stops. */
export const onTeamLost = (listener: (team: Team) => void): (() => void) =>
  useSync.subscribe(({ confirmed }, before) => {
    if (confirmed === before.confirmed || !useAccount.getState().user) return;
    for (const { team } of Object.values(before.confirmed)) {
      if (!(team.id in confirmed) && !partingIds.has(team.id)) listener(team);
    }
  });
