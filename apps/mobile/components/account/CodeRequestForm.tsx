import { codeRequestInput, signUpInput } from '@hlm/shared';
import type { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestCode } from '../../stores/account/account';
import { Button, ErrorText } from '../kit';
import { EmailField, NameField } from './fields';
import type { StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';

const HEADINGS = {
  signIn: { title: 'Sign in with a code', message: 'We’ll send a 6-digit code to your email.' },
  signUp: {
    title: 'Sign up with a code',
    message: 'We’ll send a 6-digit code to your email. You won’t need a password.',
  },
  reset: {
    title: 'Reset your password',
    message:
      'We’ll send a 6-digit code to your email. Enter it, then choose a new password. Your other devices will be signed out.',
  },
};

const withName = signUpInput.omit({ password: true });

export function CodeRequestForm({ step: { typed, purpose }, goTo }: StepProps<'codeRequest'>) {
  const schema: z.ZodType<{ email: string; displayName?: string }> =
    purpose === 'signUp' ? withName : codeRequestInput;
  const { control, submit, error, isSubmitting, getValues } = useSchemaForm(schema, { ...typed });
  const send = submit(async ({ email, displayName = '' }) =>
    goTo({ name: 'code', purpose, typed: { email, displayName }, ...(await requestCode(email)) }),
  );
  const goBack = () => goTo({ name: 'password', typed: { ...typed, ...getValues() } });
  return (
    <>
      <StepHeading {...HEADINGS[purpose]} />
      {purpose === 'signUp' && <NameField control={control} />}
      <EmailField control={control} onSubmitEditing={send} />
      <ErrorText message={error} />
      <Button label="Send code" busy={isSubmitting} onPress={send} />
      <Button kind="link" label="Back to sign in" onPress={goBack} />
    </>
  );
}
