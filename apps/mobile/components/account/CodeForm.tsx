import { codeSignInInput, Refusal } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { verifyCode } from '../../stores/account/account';
import { askToConfirm } from '../../stores/shell/feedback';
import { Box, Button, ErrorText } from '../kit';
import { CodeField } from './fields';
import { ResendButton } from './ResendButton';
import { finishCodeSignIn, type CodePurpose, type StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';

const schema = codeSignInInput.pick({ code: true });

const VOIDING = {
  title: 'Replace your password?',
  message:
    'This is the first code for this account, and anyone could have signed up with its address. So the code ends the old password and signs out other devices. You then choose a password, which can be the same one.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep it',
};

const WHERE_IT_IS = {
  email: (email: string) => `We sent a 6-digit code to ${email}.`,
  console: (email: string) =>
    `This server sends no email, so the code for ${email} is in the server’s console.`,
  operator: (email: string) =>
    `This server sends no email. Ask whoever runs it to make a sign-in code for ${email}.`,
};

export function CodeForm({ step, purpose, goTo }: StepProps<'code'> & { purpose: CodePurpose }) {
  const { typed } = step;
  const { control, submit, error, isSubmitting, reset } = useSchemaForm(schema, { code: '' });
  async function signIn(code: string, mayVoidPassword: boolean): Promise<void> {
    const input = { ...typed, code, mayVoidPassword, mayCreateAccount: purpose === 'signUp' };
    try {
      await finishCodeSignIn(await verifyCode(input), purpose, goTo);
    } catch (error) {
      const lacking = error instanceof Refusal && error.field;
      if (lacking === 'mayCreateAccount') goTo({ name: 'newAccount', typed, purpose, code });
      else if (lacking !== 'mayVoidPassword') throw error;
      else if (await askToConfirm(VOIDING)) await signIn(code, true);
      else goTo({ name: 'password', typed });
    }
  }
  const verify = submit(({ code }) => signIn(code, purpose === 'reset'));
  return (
    <>
      <StepHeading title="Enter your code" message={WHERE_IT_IS[step.delivery](typed.email)} />
      <CodeField control={control} onSubmitEditing={verify} />
      <ErrorText message={error} />
      <Button label="Continue" busy={isSubmitting} onPress={verify} />
      <Box className="flex-row flex-wrap justify-around">
        <ResendButton step={step} goTo={goTo} onSent={reset} />
        <Button
          kind="link"
          label="Change email"
          onPress={() => goTo({ name: 'codeRequest', typed, purpose })}
        />
      </Box>
    </>
  );
}
