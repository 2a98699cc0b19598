import { isFinal } from '@hlm/api-client';
import type { Team } from '@hlm/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { onInviteOpened, takeOpenedInvite } from '../../platform/inviteLinks';
import { deviceValues } from '../account/device';
import { reasonOf } from '../shell/feedback';
import { joinTeam } from './teamMembership';

const STORED_INVITE = 'pending-invite';

interface PendingInvite {
  /** From an invite's link. It is kept through sign-up and restarts, until the server has answered. */
  code?: string;
  /** Why the last try didn't lead into the team. */
  problem?: string;
}

export const usePendingInvite = create<PendingInvite>(() => ({}));

function setPending(pending: PendingInvite): void {
  usePendingInvite.setState(pending, true);
  const { code } = pending;
  void (code ? deviceValues.write(STORED_INVITE, code) : deviceValues.remove(STORED_INVITE));
}

export const dismissInvite = (): void => setPending({});

export const retryInvite = (): void => usePendingInvite.setState({ problem: undefined });

function noteOpenedInvite(): void {
  const code = takeOpenedInvite();
  if (code) setPending({ code });
}

export async function restorePendingInvite(): Promise<void> {
  usePendingInvite.setState({ code: await deviceValues.readCache(STORED_INVITE, z.string()) });
  noteOpenedInvite();
}

/** Returns the function that stops. */
export const watchInviteLinks = (): (() => void) => onInviteOpened(noteOpenedInvite);

/** Resolves to the team, if the invite led into it. */
export async function acceptInvite(code: string): Promise<Team | undefined> {
  try {
    // Under this key, a link that its coach taps again leads to the team that it joined.
    const team = await joinTeam(code, `link ${code}`);
    setPending(team ? {} : { problem: 'You have already used this invite' });
    return team;
  } catch (error) {
    setPending({ code: isFinal(error) ? undefined : code, problem: reasonOf(error) });
    return undefined;
  }
}
