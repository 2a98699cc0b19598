import { codeSignInInput } from '@hlm/shared';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { enterAccount, requestCode, verifyCode } from '../../stores/account';
import { showToast } from '../../stores/feedback';
import { Box, Button, ErrorText, TextField } from '../kit';
import type { StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';

const schema = codeSignInInput.pick({ code: true });

export function CodeForm({ step: { typed, purpose, delivery }, goTo }: StepProps<'code'>) {
  const { control, submit, error, isSubmitting, reset } = useSchemaForm(schema, { code: '' });
  const { run, isBusy } = useAction();
  const verify = submit(async ({ code }) => {
    const signIn = await verifyCode({ ...typed, code });
    if (signIn.passwordVoided || purpose === 'reset') goTo({ name: 'newPassword', signIn });
    else await enterAccount(signIn);
  });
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
