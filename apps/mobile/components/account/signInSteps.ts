import type { CodeSent, SignIn } from '@hlm/shared';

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
  | { name: 'newPassword'; signIn: SignIn };

export interface StepProps<Name extends SignInStep['name']> {
  step: Extract<SignInStep, { name: Name }>;
  goTo: (step: SignInStep) => void;
}
