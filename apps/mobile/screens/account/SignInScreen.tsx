import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import icon from '../../assets/icon.png';
import { CodeForm } from '../../components/account/CodeForm';
import { CodeRequestForm } from '../../components/account/CodeRequestForm';
import { ConfirmPasswordForm } from '../../components/account/ConfirmPasswordForm';
import { HeldAccounts } from '../../components/account/HeldAccounts';
import { InviteWelcome } from '../../components/account/InviteWelcome';
import { NewAccountForm } from '../../components/account/NewAccountForm';
import { NewPasswordForm } from '../../components/account/NewPasswordForm';
import { PasswordForm } from '../../components/account/PasswordForm';
import type { SignInStep } from '../../components/account/signInSteps';
import { WhySignedOut } from '../../components/account/WhySignedOut';
import { Box, Text } from '../../components/kit';
import { CentredPage } from '../../components/shell/CentredPage';
import { OfflineAdvice } from '../../components/shell/OfflineAdvice';
import { clearAddress } from '../../navigation/addressBar';
import { useAccount } from '../../stores/account/account';
import { awaitedCode, setAwaitedCode } from '../../stores/account/awaitedCode';
import { watchHeldAccounts } from '../../stores/account/heldAccounts';
import { usePendingInvite } from '../../stores/team/pendingInvite';

const ICON_SIZE = { width: 112, height: 80 };

function firstStep(email: string): SignInStep {
  const awaited = awaitedCode();
  if (awaited) return { name: 'code', ...awaited };
  // Most who come by an invite's link have no account yet.
  const isNew = !email && !!usePendingInvite.getState().code;
  return { name: 'password', typed: { email, displayName: '' }, isNew };
}

function SignInSteps({ email }: { email: string }) {
  const [step, setStep] = useState(() => firstStep(email));
  const goTo = (next: SignInStep) => {
    setAwaitedCode(next.name === 'code' ? next : undefined);
    setStep(next);
  };
  switch (step.name) {
    case 'password':
      return (
        <>
          <InviteWelcome />
          <OfflineAdvice />
          <WhySignedOut />
          <PasswordForm step={step} goTo={goTo} />
          <HeldAccounts />
        </>
      );
    case 'codeRequest':
      return <CodeRequestForm step={step} goTo={goTo} />;
    case 'code':
      if (step.purpose === 'confirm') return <ConfirmPasswordForm step={step} goTo={goTo} />;
      return <CodeForm step={step} purpose={step.purpose} goTo={goTo} />;
    case 'newAccount':
      return <NewAccountForm step={step} goTo={goTo} />;
    case 'newPassword':
      return <NewPasswordForm signIn={step.signIn} />;
  }
}

export function SignInScreen() {
  const email = useAccount(({ user }) => user?.email ?? '');
  const isInvited = usePendingInvite(({ code }) => !!code);
  useEffect(clearAddress, []);
  useEffect(watchHeldAccounts, []);
  return (
    <CentredPage>
      <Box className="items-center gap-2 pb-2">
        {/* An invite's welcome needs this room on a small phone. */}
        {!isInvited && <Image source={icon} aria-hidden style={ICON_SIZE} />}
        <Text variant="plain" role="heading" className="text-center text-24 font-bold">
          Hockey Lineup Manager
        </Text>
      </Box>
      {/* An account that the device forgets takes its address out of the form. */}
      <SignInSteps key={email} email={email} />
    </CentredPage>
  );
}
