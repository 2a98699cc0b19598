import { signUpInput, type SignIn } from '@hlm/shared';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { enterAccount, enterWithNewPassword } from '../../stores/account/account';
import { Button, ErrorText } from '../kit';
import { PasswordField } from './fields';
import { StepHeading } from './StepHeading';

const schema = signUpInput.pick({ password: true });

const WHY_VOIDED =
  'The code proved that this address is yours, so the old password no longer works and other devices are signed out. You can choose the same one again.';

export function NewPasswordForm({ signIn }: { signIn: SignIn }) {
  const { control, submit, error, isSubmitting } = useSchemaForm(schema, { password: '' });
  const { run } = useAction();
  const save = submit(({ password }) => enterWithNewPassword(signIn, password));
  return (
    <>
      <StepHeading
        title="Choose a new password"
        message={signIn.passwordVoided ? WHY_VOIDED : 'Saving it signs out your other devices.'}
      />
      <PasswordField control={control} label="New password" isNew onSubmitEditing={save} />
      <ErrorText message={error} />
      <Button label="Save password" busy={isSubmitting} onPress={save} />
      <Button
        kind="link"
        label="Not now"
        disabled={isSubmitting}
        onPress={() => run(() => enterAccount(signIn))}
      />
    </>
  );
}
