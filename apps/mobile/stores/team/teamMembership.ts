import type { Membership, Team } from '@hlm/shared';
import { newId } from '../../platform/ids';
import { giveUpTeam } from './lostTeams';
import { changeOnServer, removeMember } from './staff';
import { useSync } from '../sync/sync';

let unansweredJoin: { code: string; key: string } | undefined;

function keyForTyped(code: string): string {
  if (unansweredJoin?.code !== code) unansweredJoin = { code, key: newId() };
  return unansweredJoin.key;
}

/** Resolves to the team, unless the connection was lost just after joining it. */
export async function joinTeam(code: string, key = keyForTyped(code)): Promise<Team | undefined> {
  const { teamId } = await changeOnServer(undefined, ({ redeemInvite }) => redeemInvite(code, key));
  unansweredJoin = undefined;
  return useSync.getState().teams[teamId]?.team;
}

export const leaveTeam = (own: Membership): Promise<void> =>
  giveUpTeam(own.teamId, () => removeMember(own));

export const deleteTeam = (teamId: string): Promise<void> =>
  giveUpTeam(teamId, () => changeOnServer(teamId, (endpoints) => endpoints.deleteTeam(teamId)));
