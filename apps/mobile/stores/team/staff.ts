import { staffEndpoints, Unreachable } from '@hlm/api-client';
import {
  inviteLink,
  type ChangeSet,
  type Invite,
  type InviteRole,
  type Membership,
  type Role,
} from '@hlm/shared';
import { server } from '../account/server';
import { refreshTeams, useSync, syncClient } from '../sync/sync';

type Endpoints = ReturnType<typeof staffEndpoints>;

/**
 * Makes a call that is not queued. The team's waiting edits go first: they may be what creates it,
 * and after the call they may no longer be allowed.
 */
async function ask<Answer>(
  teamId: string | undefined,
  call: (endpoints: Endpoints) => Promise<Answer>,
): Promise<Answer> {
  const isWaiting = () => {
    const { queue, logs } = useSync.getState();
    const unsentLogs = Object.values(logs).filter(({ hasUnsent }) => hasUnsent);
    return [...queue, ...unsentLogs].some((waiting) => waiting.teamId === teamId);
  };
  if (isWaiting()) await refreshTeams();
  if (isWaiting() && useSync.getState().connection !== 'online') throw new Unreachable();
  try {
    return await call(staffEndpoints(server()));
  } catch (error) {
    // Either the copy is out of date, or the call worked and only its answer was lost.
    void refreshTeams();
    throw error;
  }
}

export async function changeOnServer(
  teamId: string | undefined,
  call: (endpoints: Endpoints) => Promise<ChangeSet>,
): Promise<ChangeSet> {
  const asker = syncClient();
  const changeSet = await ask(teamId, call);
  // The change is made by now, so a failure to fetch the rest is only a reason to try later.
  await asker.accept(changeSet).catch(() => void refreshTeams());
  return changeSet;
}

export const listOpenInvites = async (teamId: string): Promise<Invite[]> =>
  (await staffEndpoints(server()).listInvites(teamId)).filter(({ status }) => status === 'open');

export const createInvite = (teamId: string, role: InviteRole): Promise<Invite> =>
  ask(teamId, (endpoints) => endpoints.createInvite(teamId, role));

export const revokeInvite = ({ id, teamId }: Invite): Promise<Invite> =>
  ask(teamId, (endpoints) => endpoints.revokeInvite(id));

/** The owner's role transfers the team. */
export const setRole = ({ id, teamId }: Membership, role: Role): Promise<ChangeSet> =>
  changeOnServer(teamId, (endpoints) => endpoints.setRole(id, role));

export const removeMember = ({ id, teamId }: Membership): Promise<ChangeSet> =>
  changeOnServer(teamId, (endpoints) => endpoints.removeMember(id));

export const confirmStaff = (teamId: string): Promise<ChangeSet> =>
  changeOnServer(teamId, (endpoints) => endpoints.confirmStaff(teamId));

export const linkTo = ({ code }: Invite): string => inviteLink(server().baseUrl, code);
