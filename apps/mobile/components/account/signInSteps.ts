import type { SignIn } from '@hlm/shared';
import { enterAccount } from '../../stores/account/account';
import type { AwaitedCode } from '../../stores/account/awaitedCode';

/** What has been typed so far, carried from step to step. */
export type Typed = AwaitedCode['typed'];

export type CodePurpose = Exclude<AwaitedCode['purpose'], 'confirm'>;

export type SignInStep =
  | { name: 'password'; typed: Typed; isNew?: boolean }
  | { name: 'codeRequest'; typed: Typed; purpose: CodePurpose }
  /** The password is never stored, so after a restart it is asked for again. */
  | ({ name: 'code'; password?: string } & AwaitedCode)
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
