import { countOf } from '@hlm/shared';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import icon from '../../assets/icon.png';
import { CodeForm } from '../../components/account/CodeForm';
import { CodeRequestForm } from '../../components/account/CodeRequestForm';
import { NewPasswordForm } from '../../components/account/NewPasswordForm';
import { PasswordForm } from '../../components/account/PasswordForm';
import type { SignInStep } from '../../components/account/signInSteps';
import { Box, Callout, Text } from '../../components/kit';
import { CentredPage } from '../../components/shell/CentredPage';
import { OfflineAdvice } from '../../components/shell/OfflineAdvice';
import { clearAddress } from '../../navigation/addressBar';
import { selectUnsentCount, useAccount } from '../../stores/account';
import { useSync } from '../../stores/sync';

const ICON_SIZE = { width: 112, height: 80 };

/** An account that is still open here had its sign-in ended by the server. */
function WhySignedOut() {
  const isEnded = useAccount(({ user }) => user !== undefined);
  const unsent = useSync(selectUnsentCount);
  if (!isEnded) return null;
  const next = unsent
    ? `Sign in again to send ${countOf(unsent, 'change')} kept on this device.`
    : 'Sign in again to carry on.';
  return (
    <Callout
      stripe="amber"
      message={`You were signed out, perhaps because your password changed. ${next}`}
    />
  );
}

function firstStep(): SignInStep {
  return {
    name: 'password',
    typed: { email: useAccount.getState().user?.email ?? '', displayName: '' },
  };
}

export function SignInScreen() {
  const [step, goTo] = useState(firstStep);
  useEffect(clearAddress, []);
  return (
    <CentredPage>
      <Box className="items-center gap-2 pb-2">
        <Image source={icon} aria-hidden style={ICON_SIZE} />
        <Text variant="plain" role="heading" className="text-center text-24 font-bold">
          Hockey Lineup Manager
        </Text>
      </Box>
      {step.name === 'password' && (
        <>
          <OfflineAdvice />
          <WhySignedOut />
          <PasswordForm step={step} goTo={goTo} />
        </>
      )}
      {step.name === 'codeRequest' && <CodeRequestForm step={step} goTo={goTo} />}
      {step.name === 'code' && <CodeForm step={step} goTo={goTo} />}
      {step.name === 'newPassword' && <NewPasswordForm signIn={step.signIn} />}
    </CentredPage>
  );
}
