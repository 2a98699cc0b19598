import { codeSignInInput, Refusal } from '@hlm/shared';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestCode, verifyCode } from '../../stores/account/account';
import { askToConfirm, showToast } from '../../stores/shell/feedback';
import { Box, Button, ErrorText, TextField } from '../kit';
import { finishCodeSignIn, type StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';

const schema = codeSignInInput.pick({ code: true });

const VOIDING = {
  title: 'Replace your password?',
  message:
    'This is the first code for this account, and anyone could have signed up with its address. So the code ends the old password and signs out other devices. You then choose a password, which can be the same one.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep it',
};

export function CodeForm({ step: { typed, purpose, delivery }, goTo }: StepProps<'code'>) {
  const { control, submit, error, isSubmitting, reset } = useSchemaForm(schema, { code: '' });
  const { run, isBusy } = useAction();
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
  const resend = async () => {
    await requestCode(typed.email);
    reset();
    showToast('A new code replaces the last one');
  };
  return (
    <>
      <StepHeading
        title="Enter your code"
        message={
          delivery === 'email'
            ? `We sent a 6-digit code to ${typed.email}.`
            : `This server sends no email, so the code for ${typed.email} is in the server’s console. Ask whoever runs it.`
        }
      />
      <TextField
        control={control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={verify}
      />
      <ErrorText message={error} />
      <Button label="Continue" busy={isSubmitting} onPress={verify} />
      <Box className="flex-row flex-wrap justify-around">
        <Button kind="link" label="Send a new code" busy={isBusy} onPress={() => run(resend)} />
        <Button
          kind="link"
          label="Change email"
          onPress={() => goTo({ name: 'codeRequest', typed, purpose })}
        />
      </Box>
    </>
  );
}
