import type { CodeSent, SignIn } from '@hlm/shared';
import { enterAccount } from '../../stores/account/account';

/** What has been typed so far, carried from step to step. */
export interface Typed {
  email: string;
  displayName: string;
}

export type CodePurpose = 'signIn' | 'signUp' | 'reset';

export type SignInStep =
  | { name: 'password'; typed: Typed }
  | { name: 'codeRequest'; typed: Typed; purpose: CodePurpose }
  | ({ name: 'code'; typed: Typed; purpose: CodePurpose } & CodeSent)
  | { name: 'newAccount'; typed: Typed; purpose: CodePurpose; code: string }
  | { name: 'newPassword'; signIn: SignIn };

export interface StepProps<Name extends SignInStep['name']> {
  step: Extract<SignInStep, { name: Name }>;
  goTo: (step: SignInStep) => void;
}

export async function finishCodeSignIn(
  signIn: SignIn,
  purpose: CodePurpose,
  goTo: (step: SignInStep) => void,
): Promise<void> {
  if (signIn.passwordVoided || purpose === 'reset') goTo({ name: 'newPassword', signIn });
  else await enterAccount(signIn);
}
