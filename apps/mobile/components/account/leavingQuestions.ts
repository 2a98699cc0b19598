import { countOf } from '@hlm/shared';
import {
  deleteAccount,
  loadAccount,
  selectUnsentCount,
  signOut,
} from '../../stores/account/account';
import { askToConfirm, showToast } from '../../stores/shell/feedback';
import { selectRunningGame } from '../../stores/game/runningGame';
import { refreshTeams, useSync } from '../../stores/sync/sync';

export const paragraphs = (...texts: (string | false | undefined)[]) =>
  texts.filter(Boolean).join('\n\n');

/** Warns of the game that this device is tracking: for one team, or for any. */
export function trackingWarning(consequence: string, teamId?: string): string | undefined {
  const running = selectRunningGame(useSync.getState());
  if (!running || (teamId && running.teamId !== teamId)) return undefined;
  return `The ${running.game.opponent} game is still being tracked. ${consequence}`;
}

/** Asks first only if something would be left waiting. */
export async function confirmSignOut(): Promise<void> {
  const state = useSync.getState();
  const unsent = selectUnsentCount(state);
  const message = paragraphs(
    unsent > 0 &&
      `You have ${countOf(unsent, 'unsent change')}. Unsent changes stay on this device, for your account only, until you sign in here again.`,
    trackingWarning('It carries on when you sign in here again.'),
    state.connection === 'offline' && 'You’ll need a connection to sign back in.',
  );
  if (
    !message ||
    (await askToConfirm({ title: 'Sign out?', message, confirmLabel: 'Sign out anyway' }))
  )
    await signOut();
}

export async function confirmAccountDeletion(): Promise<void> {
  // The question must name the teams owned now, not those last seen. Offline, this says so.
  const [{ id }] = await Promise.all([loadAccount(), refreshTeams()]);
  const owned = Object.values(useSync.getState().teams).filter(({ team }) => team.ownerId === id);
  const message = paragraphs(
    'You leave every team, and your account is erased. This can’t be undone.',
    trackingWarning('Deleting your account stops that.'),
    owned.length > 0 &&
      'The teams you own are deleted for all their staff, with their players, lines and games:',
    owned.map(({ team }) => `• ${team.name}`).join('\n'),
    owned.length > 0 && 'To keep a team, transfer its ownership first.',
  );
  const question = {
    title: 'Delete your account?',
    message,
    confirmLabel: 'Delete',
    destructive: true,
  };
  if (!(await askToConfirm(question))) return;
  await deleteAccount(
    id,
    owned.map(({ team }) => team.id),
  );
  showToast('Your account was deleted');
}
