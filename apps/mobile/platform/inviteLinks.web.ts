import { inviteCodeInLink } from '@hlm/shared';

/** The code of the invite's link that opened the page. It leaves the address, so it is given once. */
export function takeOpenedInvite(): string | undefined {
  const code = inviteCodeInLink(location.hash);
  if (code) history.replaceState(history.state, '', location.pathname + location.search);
  return code;
}

/** A link that opens where the app is running loads nothing. This hears of it before the navigator. */
export function onInviteOpened(listener: () => void): () => void {
  addEventListener('popstate', listener);
  return () => removeEventListener('popstate', listener);
}
