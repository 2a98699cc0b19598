import { countOf } from '@hlm/shared';
import { selectUnsentCount, useAccount } from '../../stores/account/account';
import { useHeldAccounts } from '../../stores/account/heldAccounts';
import { useSync } from '../../stores/sync/sync';
import { Callout } from '../kit';

export function WhySignedOut() {
  const deleted = useHeldAccounts((state) => state.deleted);
  // An account that is still open here had its sign-in ended by the server.
  const isEnded = useAccount(({ user }) => user !== undefined);
  const unsent = useSync(selectUnsentCount);
  const next = unsent ? `send ${countOf(unsent, 'change')} kept on this device` : 'carry on';
  const whose = deleted?.hint ? `The account ${deleted.hint}` : 'An earlier account';
  return (
    <>
      {deleted && (
        <Callout
          stripe="amber"
          message={`${whose} was deleted, so its data has been removed from this device.`}
        />
      )}
      {isEnded && (
        <Callout stripe="amber" message={`You were signed out. Sign in again to ${next}.`} />
      )}
    </>
  );
}
