import { signUpInput } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { verifyCode } from '../../stores/account/account';
import { Button, ErrorText } from '../kit';
import { NameField } from './fields';
import { finishCodeSignIn, type StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';

const schema = signUpInput.pick({ displayName: true });

/** The code was right, but its address has no account. */
export function NewAccountForm({ step: { typed, purpose, code }, goTo }: StepProps<'newAccount'>) {
  const { control, submit, error, isSubmitting } = useSchemaForm(schema, {
    displayName: typed.displayName,
  });
  const create = submit(async ({ displayName }) =>
    finishCodeSignIn(await verifyCode({ email: typed.email, code, displayName }), purpose, goTo),
  );
  return (
    <>
      <StepHeading
        title="No account has this address"
        message={`If you already have teams, you signed up with an email other than ${typed.email}. Or you can start a new, empty account.`}
      />
      <Button
        kind="secondary"
        label="Try another email"
        onPress={() => goTo({ name: 'codeRequest', typed, purpose })}
      />
      <NameField control={control} onSubmitEditing={create} />
      <ErrorText message={error} />
      <Button label="Create account" busy={isSubmitting} onPress={create} />
    </>
  );
}
