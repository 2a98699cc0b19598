import { codeSignInInput, passwordSignInInput } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signInWithPassword } from '../../stores/account/account';
import { Box, Button, ErrorText } from '../kit';
import { CodeField, PasswordField } from './fields';
import { ResendButton } from './ResendButton';
import type { StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';

const schema = codeSignInInput
  .pick({ code: true })
  .extend({ password: passwordSignInInput.shape.password });

/** A restore may have brought back a password that someone else knows, so it needs a code once. */
export function ConfirmPasswordForm({ step, goTo }: StepProps<'code'>) {
  const { typed, password = '' } = step;
  const { control, submit, error, isSubmitting, setValue } = useSchemaForm(schema, {
    code: '',
    password,
  });
  const enter = submit((values) => signInWithPassword({ email: typed.email, ...values }));
  return (
    <>
      <StepHeading
        title="Confirm that it’s you"
        message={`The server was restored from a backup, so we sent a 6-digit code to ${typed.email}. If you had changed this password, choose a new one instead.`}
      />
      <CodeField control={control} onSubmitEditing={enter} />
      {!password && <PasswordField control={control} onSubmitEditing={enter} />}
      <ErrorText message={error} />
      <Button label="Continue" busy={isSubmitting} onPress={enter} />
      <Button
        kind="secondary"
        label="Choose a new password"
        onPress={() => goTo({ ...step, purpose: 'reset' })}
      />
      <Box className="flex-row flex-wrap justify-around">
        <ResendButton step={step} goTo={goTo} onSent={() => setValue('code', '')} />
        <Button
          kind="link"
          label="Back to sign in"
          onPress={() => goTo({ name: 'password', typed })}
        />
      </Box>
    </>
  );
}
