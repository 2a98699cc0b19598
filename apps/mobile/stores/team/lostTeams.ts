import type { Team } from '@hlm/shared';
import { create } from 'zustand';
import { useAccount } from '../account/account';
import { useSync } from '../sync/sync';

/** Teams that are going at this device's own request. The push can come before the answer. */
const givenUpIds = new Set<string>();

/** Runs the call by which the coach leaves or deletes a team, so that it isn't reported as lost. */
export async function giveUpTeam(teamId: string, call: () => Promise<unknown>): Promise<void> {
  givenUpIds.add(teamId);
  await call().finally(() => givenUpIds.delete(teamId));
}

/** Teams that went without this device asking, until the coach has read so. */
export const useLostTeams = create<{ lost: Team[] }>(() => ({ lost: [] }));

export const dismissLostTeam = (teamId: string): void =>
  useLostTeams.setState(({ lost }) => ({ lost: lost.filter(({ id }) => id !== teamId) }));

/** Returns the function that stops. */
export const noteLostTeams = (): (() => void) =>
  useSync.subscribe(({ confirmed }, before) => {
    if (confirmed === before.confirmed) return;
    const known = useLostTeams.getState().lost;
    const held = Object.values(before.confirmed).map(({ team }) => team);
    const isLost = ({ id }: Team) => !(id in confirmed) && !givenUpIds.has(id);
    // Signing out drops every team too, and the next account must not see their names.
    const lost = useAccount.getState().user ? [...known, ...held].filter(isLost) : [];
    if (lost.length + known.length > 0) useLostTeams.setState({ lost });
  });
