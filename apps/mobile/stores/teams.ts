import type { Membership, Team, TeamInput, TeamPatch } from '@hlm/shared';
import { create } from 'zustand';
import { newId } from '../platform/ids';
import { useAccount } from './account';
import { editTeam, openTeam } from './openTeam';
import { changeOnServer, removeMember } from './staff';
import { useSync, syncClient } from './sync';

export function startTeam(fields: Omit<TeamInput, 'id' | 'seasonId'>): void {
  const id = newId();
  syncClient().edit(id, { type: 'createTeam', body: { ...fields, id, seasonId: newId() } });
  openTeam(id);
}

export const changeTeam = (id: string, body: TeamPatch): void =>
  editTeam({ type: 'updateTeam', id, body });

let unansweredJoin: { code: string; key: string } | undefined;

/** Resolves to the team, unless the connection was lost just after joining it. */
export async function joinTeam(code: string): Promise<Team | undefined> {
  if (unansweredJoin?.code !== code) unansweredJoin = { code, key: newId() };
  const { key } = unansweredJoin;
  const { teamId } = await changeOnServer(undefined, ({ redeemInvite }) => redeemInvite(code, key));
  unansweredJoin = undefined;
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

/** Teams that someone else took away, until the coach has read so. */
export const useLostTeams = create<{ lost: Team[] }>(() => ({ lost: [] }));

export const dismissLostTeam = (teamId: string): void =>
  useLostTeams.setState(({ lost }) => ({ lost: lost.filter(({ id }) => id !== teamId) }));

/** Returns the function that stops. */
export const noteLostTeams = (): (() => void) =>
  useSync.subscribe(({ confirmed }, before) => {
    if (confirmed === before.confirmed) return;
    const known = useLostTeams.getState().lost;
    const held = Object.values(before.confirmed).map(({ team }) => team);
    const isLost = ({ id }: Team) => !(id in confirmed) && !partingIds.has(id);
    // Signing out drops every team too, and the next account must not see their names.
    const lost = useAccount.getState().user ? [...known, ...held].filter(isLost) : [];
    if (lost.length + known.length > 0) useLostTeams.setState({ lost });
  });
