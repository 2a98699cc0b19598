import { Button, Placeholder } from '../components/kit';
import { CentredPage } from '../components/shell/CentredPage';
import { SignInScreen } from '../screens/account/SignInScreen';
import { useAccount } from '../stores/account/account';
import { openApp, useLaunch } from '../stores/account/launch';
import { selectRunningGame } from '../stores/game/runningGame';
import { useToken } from '../stores/account/server';
import { useSync } from '../stores/sync/sync';
import { AppNavigator } from './AppNavigator';

/** Chooses between the app, sign-in, and the reasons that neither can show. */
export function AppGate() {
  const launch = useLaunch();
  const userId = useAccount(({ user }) => user?.id);
  const hasToken = useToken(({ token }) => token !== undefined);
  const isRecording = useSync((state) => selectRunningGame(state) !== undefined);

  if (launch.phase === 'loading') return null;
  if (launch.phase === 'failed') {
    return (
      <CentredPage>
        <Placeholder icon="warning" title="The app couldn’t start" message={launch.reason}>
          <Button label="Try again" onPress={openApp} />
        </Placeholder>
      </CentredPage>
    );
  }
  if (launch.phase === 'openElsewhere') {
    return (
      <CentredPage>
        <Placeholder
          icon="copy"
          title="Open in another tab"
          message="One tab at a time keeps your changes and games safe."
        >
          <Button label="Use it here" onPress={openApp} />
        </Placeholder>
      </CentredPage>
    );
  }
  // An ended sign-in waits until the game is over.
  return userId && (hasToken || isRecording) ? <AppNavigator key={userId} /> : <SignInScreen />;
}
